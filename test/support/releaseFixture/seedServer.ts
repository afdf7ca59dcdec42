import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints } from '@sikka/contract/alerts';
import { chatEndpoints } from '@sikka/contract/chat';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { followEndpoints } from '@sikka/contract/follows';
import { historyEndpoints } from '@sikka/contract/history';
import { mediaEndpoints } from '@sikka/contract/media';
import { notificationEndpoints } from '@sikka/contract/notifications';
import { readFileSync } from 'node:fs';
import { importTrims } from '../../../server/src/catalogue/importTrims';
import { draftCar, publishCar, publishPlate, uploadPhoto } from '../ads';
import { say, startChat } from '../chat';
import { leaveReview, newModerator, report } from '../trust';
import { seedDeal } from './seedDeal';

const TOYOTAS = { kind: 'car', filters: { makes: ['Toyota'] } };
const TRIM_SHEET = 'make,model,generation,trim,yearFrom\nFalcon,Dune,I,GT,2024';

async function seedAds(seller) {
  const video = { name: 'car.mp4', bytes: readFileSync('test/fixtures/located.mp4') };
  const uploads = [
    await uploadPhoto(seller),
    await seller.call(mediaEndpoints.upload, { file: video }),
  ];
  return {
    car: await publishCar(seller, {
      description: 'One careful owner. السيارة نظيفة',
      mediaKeys: uploads.map(({ mediaKey }) => mediaKey),
    }),
    pausedCar: await seller.call(adEndpoints.pause, await publishCar(seller, { year: 2017 })),
    newerCar: await publishCar(seller, { year: 2021 }),
    plate: await publishPlate(seller, { number: '777' }),
    soldPlate: await seller.call(adEndpoints.sold, await publishPlate(seller)),
    reportedPlate: await publishPlate(seller),
  };
}

async function seedChat(server, buyer, seller, ad) {
  const chat = await startChat(server, buyer, ad);
  const file = { name: 'service.txt', bytes: 'Serviced at 60,000 km' };
  const upload = await seller.call(mediaEndpoints.upload, { purpose: 'chat', file });
  for (const content of [upload, { kind: 'location', lat: 25.2, lng: 55.27 }, 'Yes, it is']) {
    await say(server, seller, chat, content);
  }
  return chat;
}

/** Stores one of each kind of record. Returns the users, with the paths that read their records. */
export async function seedServer(server) {
  const seller = server.member({ displayName: 'Dune Motors', sellerType: 'trader' });
  const buyer = server.member({ displayName: 'Layla Haddad', phone: '+971501234567' });
  const [moderator, barredUser] = [newModerator(server), server.member()];
  await importTrims(server.db, Buffer.from(TRIM_SHEET));
  await server.catalogue.reloadIfOutdated();

  const { mediaKey: avatarKey } = await uploadPhoto(seller, 'avatar');
  await seller.call(accountEndpoints.update, { avatarKey });
  await seller.call(notificationEndpoints.setSwitches, { follows: false });
  await buyer.call(alertEndpoints.create, TOYOTAS);
  await buyer.call(historyEndpoints.change, { changes: [{ action: 'add', search: TOYOTAS }] });
  await buyer.call(followEndpoints.add, { sellerId: seller.id });
  await buyer.call(chatEndpoints.block, { userId: server.member().id });

  const ads = await seedAds(seller);
  const { car, reportedPlate } = ads;
  const draft = await draftCar(buyer, { mediaKeys: [] });
  await buyer.call(favouriteEndpoints.add, { adId: car.id });
  await seller.call(adEndpoints.update, { id: car.id, priceAed: 70_000 });
  const chat = await seedChat(server, buyer, seller, car);
  await leaveReview(server, buyer, ads.plate, 4, 'Honest seller');

  await report(buyer, reportedPlate, { note: 'Wants a deposit' });
  await moderator.hide(reportedPlate);
  await moderator.hide(barredUser);
  await barredUser.call(accountEndpoints.remove);

  const { trader, paths: traderPaths } = await seedDeal(server);

  const commonPaths = ['/me', '/conversations', '/notifications', '/notifications/settings'];
  const pathsByUser = {
    seller: [
      ...commonPaths,
      ...Object.values(ads).map(({ id }) => `/ads/${id}`),
      ...['/me/ads', '/me/ads/stats', `/ads/${car.id}/stats`, `/ads/${car.id}/price-history`],
    ],
    buyer: [
      ...commonPaths,
      ...['/favourites', '/follows', '/alerts', '/blocks', '/search/history', `/ads/${draft.id}`],
      ...['/cars', '/plates', '/catalogue/trims?make=Falcon', `/conversations/${chat.id}/messages`],
      ...[`/sellers/${seller.id}`, `/sellers/${seller.id}/reviews`],
    ],
    trader: traderPaths,
    moderator: ['/me', `/moderation/cases/ad/${reportedPlate.id}`],
  };
  const users = { seller, buyer, trader, moderator };
  return { users, pathsByUser, barredEmail: barredUser.email, ads, draft, chat };
}
