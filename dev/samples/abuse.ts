import { adEndpoints } from '@sikka/contract/ads';
import { moderationEndpoints } from '@sikka/contract/moderation';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { DAY, HOUR } from '@sikka/contract/time';
import assert from 'node:assert/strict';
import sharp from 'sharp';
import type { UserRow } from '../../server/src/accounts/userRow';
import type { AdRow } from '../../server/src/ads/adRow';
import { getMediaPath } from '../../server/src/media/files';
import { indexPhotos } from '../../server/src/moderation/checks/photoIndex';
import { playChat } from './chats';
import type { Market, SampleServer } from './types';

const REVIEWER_NAMES = ['Ali K', 'Sam', 'John D', 'Mo', 'Ahmed 77', 'Car Fan'];
const FRAUDULENT_PLATE = { kind: 'plate', emirate: 'dubai', code: 'Q', number: '5050' } as const;

const signUp = ({ users }: SampleServer, mailbox: string, displayName: string) =>
  users.update(users.findOrCreate(`${mailbox}@sikka.example`).id, {
    displayName,
    acceptTerms: true,
  });

async function publishFraudulentPlate({ call }: SampleServer, seller: UserRow) {
  const { id } = await call(seller, adEndpoints.create, { ...FRAUDULENT_PLATE, priceAed: 9000 });
  return call(seller, adEndpoints.publish, { id });
}

/** A seller who chatted with the buyer's login, was hidden, and came back under another name. */
async function loadReturningSeller(server: SampleServer, { logins }: Market) {
  server.backdate(5 * DAY);
  const seller = signUp(server, 'vip', 'VIP Plates');
  await playChat(server, logins.buyer, await publishFraudulentPlate(server, seller), {
    age: 4 * DAY,
    lines: [
      ['buyer', 'Can we do the transfer on Saturday?'],
      ['seller', 'I am abroad. Send the money by Western Union and my agent will bring the plate.'],
    ],
  });
  server.backdate(3 * DAY);
  await server.call(logins.moderator, moderationEndpoints.hide, {
    targetType: 'user',
    targetId: seller.id,
    reason: 'We found signs of fraud.',
  });
  server.backdate(2 * DAY);
  await publishFraudulentPlate(server, signUp(server, 'royal', 'Royal Numbers'));
}

/** An account with a lookalike of a checked trader's name, and a mirrored copy of their photo. */
async function loadImpostor(server: SampleServer, car: AdRow) {
  const { call, db, media, settings } = server;
  db.run('DELETE FROM photo_hashes WHERE adId = ?', car.id);
  await indexPhotos(server, car.id);
  server.backdate(0);
  const impostor = signUp(server, 'impostor', 'Dune M0tors LLC');
  const { data, info } = await sharp(getMediaPath(settings.dataDir, car.coverKey ?? '', 'card'))
    .flop()
    .toBuffer({ resolveWithObject: true });
  const { key } = await media.keep(impostor.id, 'ad', {
    kind: 'photo',
    contentType: 'image/webp',
    full: data,
    card: data,
    width: info.width,
    height: info.height,
    tint: car.coverTint,
  });

  server.backdate(DAY);
  const { makeName, modelName, year, mileageKm, bodyType, fuel, transmission, color, city } = car;
  const { id } = await call(impostor, adEndpoints.create, {
    ...{ kind: 'car', vin: 'JTMHV05J604123456', priceAed: 15_000, mediaKeys: [key] },
    ...{ makeName, modelName, year, mileageKm, bodyType, fuel, transmission, color, city },
  });
  await call(impostor, adEndpoints.publish, { id });
}

async function loadReviewBurst(server: SampleServer, ad: AdRow) {
  for (const [index, name] of REVIEWER_NAMES.entries()) {
    server.backdate(3 * HOUR);
    const author = signUp(server, `reviewer${index}`, name);
    await playChat(server, author, ad, { age: 2 * HOUR, lines: [['buyer', '.']] });
    server.backdate(HOUR);
    await server.call(author, reviewEndpoints.create, { id: ad.sellerId, stars: 1 });
  }
}

/** Gives the automatic checks something to find. */
export async function loadAbuse(server: SampleServer, market: Market) {
  const findCar = (seller: UserRow) =>
    market.ads.find(
      ad => ad.sellerId === seller.id && ad.kind === 'car' && ad.status === 'active',
    ) ?? assert.fail(`${seller.email} has no active car`);

  await loadReturningSeller(server, market);
  await loadImpostor(server, findCar(market.logins.trader));
  await loadReviewBurst(server, findCar(server.users.findOrCreate('dhow@sikka.example')));
  server.backdate(0);
}
