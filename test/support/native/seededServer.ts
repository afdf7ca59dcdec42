// Importing this module starts the real server and seeds it.
import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints } from '@sikka/contract/alerts';
import { catalogueEndpoints } from '@sikka/contract/catalogue';
import { chatEndpoints } from '@sikka/contract/chat';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { followEndpoints } from '@sikka/contract/follows';
import { draftCar, publishCar, publishPlate, uploadPhoto } from '../ads';
import { say, startChat } from '../chat';
import { startTestServer } from '../server';
import { leaveReview, newModerator, report } from '../trust';

const COMPARABLE_PRICES = [72_000, 74_000, 76_000, 78_000, 80_000];

export const server = await startTestServer();

const buyer = server.member({ displayName: 'Layla Haddad' });
const seller = server.member({
  displayName: 'Dune Motors',
  sellerType: 'trader',
  phone: '+971501234567',
});
const moderator = newModerator(server);

const camry = { make: 'Toyota', model: 'Camry', year: 2019 };
const trims = (await buyer.call(catalogueEndpoints.trims, camry)).items.slice(0, 2);
const comparables = [];
for (const priceAed of COMPARABLE_PRICES) {
  comparables.push(await publishCar(server.member(), { priceAed }));
}

await buyer.call(followEndpoints.add, { sellerId: seller.id });
await buyer.call(alertEndpoints.create, { kind: 'car', filters: { priceTo: 90_000 } });
const { id } = await publishCar(seller, {
  priceAed: 77_000,
  trimId: trims[0].id,
  description: 'One careful owner',
  showPhone: true,
  mediaKeys: [(await uploadPhoto(seller)).mediaKey, (await uploadPhoto(seller)).mediaKey],
});
await buyer.call(favouriteEndpoints.add, { adId: id });
const car = await seller.call(adEndpoints.update, { id, kind: 'car', priceAed: 75_000 });
const plate = await publishPlate(seller, { number: '12321' });
const draft = await draftCar(seller);

const chat = await startChat(server, buyer, car, 'When can I see it?');
const { mediaKey } = await uploadPhoto(seller, 'chat');
await say(server, seller, chat, { kind: 'photo', mediaKey });
await say(server, seller, chat, { kind: 'location', lat: 25.2, lng: 55.27 });
await say(server, seller, chat, 'Camry جاهزة للمعاينة غدًا');
await leaveReview(server, buyer, car, 5, 'Exactly as described');
await report(buyer, car, { note: 'Asked for a deposit' });
await buyer.call(chatEndpoints.block, { userId: server.member({ displayName: 'Omar Nasser' }).id });
await server.jobs.runAll();

const createSignIn = ({ id: userId, accessToken, refreshToken }) => ({
  account: server.users.toAccount(server.users.get(userId)),
  tokens: { accessToken, refreshToken },
});

export const fixture = {
  url: server.url,
  buyer: createSignIn(buyer),
  seller: createSignIn(seller),
  moderator: createSignIn(moderator),
  car,
  comparables,
  plate,
  draft,
  chat,
  trims,
};
