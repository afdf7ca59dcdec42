import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { DAY } from '@sikka/contract/time';
import sharp from 'sharp';
import { onEvent } from '../../server/src/core/events';
import { findPaymentRequest } from '../../server/src/moderation/checks/paymentRequest';
import { aPlate, publishCar, publishPlate } from '../support/ads';
import { attachPhotos, createDistinctPhoto } from '../support/photos';
import { createCarMarket } from '../support/prices';
import { openReleaseFixture } from '../support/releaseFixture';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();
const moderator = newModerator(server);

const publishWithPhoto = async (photo, seller = server.member()) =>
  publishCar(seller, await attachPhotos(seller, photo));

async function listFlags(target) {
  await server.jobs.runAll();
  return (await moderator.caseOf(target)).reports;
}

async function hideAndDelete(seller, ad) {
  await server.jobs.runAll();
  await moderator.hide(ad, 'Fraud');
  await seller.call(adEndpoints.remove, { id: ad.id });
}

describe('a photo', () => {
  test.each([
    ['resized', image => image.resize(200)],
    ['recompressed', image => image.jpeg({ quality: 20 })],
    ['brightened', image => image.modulate({ brightness: 1.2 })],
    ['mirrored', image => image.flop()],
  ])('%s from another seller’s ad is flagged, with both photos', async (_, edit) => {
    const photo = await createDistinctPhoto();
    const original = await publishWithPhoto(photo);
    const copy = await publishWithPhoto(await edit(sharp(photo)).toBuffer());

    const url = expect.stringContaining(copy.media[0].mediaKey);
    const earlierUrl = expect.stringContaining(original.media[0].mediaKey);
    expect(await listFlags(copy)).toMatchObject([
      {
        reason: 'copiedPhoto',
        twin: { ad: { id: original.id } },
        evidence: { photos: [{ url, earlierUrl }] },
      },
    ]);
  });

  test('that an edit adds is checked', async () => {
    const photo = await createDistinctPhoto();
    const seller = server.member();
    const ad = await publishCar(seller);
    await publishWithPhoto(photo);
    await server.jobs.runAll();
    await seller.call(adEndpoints.update, { id: ad.id, ...(await attachPhotos(seller, photo)) });
    expect(await listFlags(ad)).toMatchObject([{ reason: 'copiedPhoto' }]);
  });

  test('that its seller uses twice is not flagged', async () => {
    const [photo, seller] = [await createDistinctPhoto(), server.member()];
    await publishWithPhoto(photo, seller);
    expect(await listFlags(await publishWithPhoto(photo, seller))).toEqual([]);
  });

  test('that four sellers share leaves no case', async () => {
    const photo = await createDistinctPhoto();
    const ads = [];
    for (let count = 0; count < 4; count++) ads.push(await publishWithPhoto(photo));
    for (const ad of ads) expect(await listFlags(ad)).toEqual([]);
  });

  test('that is blank matches nothing', async () => {
    await publishCar(server.member());
    expect(await listFlags(await publishCar(server.member()))).toEqual([]);
  });
});

describe('a hidden ad', () => {
  test('that is deleted and published again is flagged by its photo and VIN', async () => {
    const [photo, seller] = [await createDistinctPhoto(), server.member()];
    const hiddenAd = await publishWithPhoto(photo, seller);
    await hideAndDelete(seller, hiddenAd);

    const ad = await publishCar(seller, {
      vin: hiddenAd.vin,
      ...(await attachPhotos(seller, photo)),
    });

    const hiddenItem = { adTitle: '2019 Toyota Camry', reason: 'Fraud', matches: ['photo', 'vin'] };
    expect(await listFlags(ad)).toMatchObject([
      { reason: 'hiddenMatch', evidence: { hiddenItem } },
    ]);
  });

  test.each([
    ['plate', { number: '4141' }, { number: '4141' }],
    ['phone', { description: 'Call 050 123 9876' }, { description: 'واتساب +٩٧١٥٠١٢٣٩٨٧٦' }],
  ])('is recognised by its %s after its account is deleted', async (kind, hiddenFields, fields) => {
    const seller = server.member();
    await moderator.hide(await publishPlate(seller, hiddenFields));
    await seller.call(accountEndpoints.remove);

    const [flag] = await listFlags(await publishPlate(server.member(), fields));
    expect(flag.evidence.hiddenItem.matches).toEqual([kind]);
  });

  test('does not implicate the seller whom it copied', async () => {
    const [photo, victim, thief] = [await createDistinctPhoto(), server.member(), server.member()];
    const original = await publishWithPhoto(photo, victim);
    const copy = await publishCar(thief, {
      vin: original.vin,
      ...(await attachPhotos(thief, photo)),
    });
    await hideAndDelete(thief, copy);
    await victim.call(adEndpoints.update, { id: original.id, priceAed: 70_000 });
    expect(await listFlags(original)).toEqual([]);
  });

  test('does not implicate its seller’s phone number in their other ads', async () => {
    const seller = server.member({ phone: '+971501110001' });
    await moderator.hide(await publishPlate(seller, { showPhone: true }));
    expect(await listFlags(await publishPlate(seller, { showPhone: true }))).toEqual([]);
  });

  test('is forgotten when it is restored', async () => {
    const ad = await publishPlate(server.member());
    await moderator.hide(ad);
    await moderator.restore(ad);
    expect(await listFlags(ad)).toEqual([]);
  });
});

test('a hidden user’s phone number is flagged on another account', async () => {
  const hiddenUser = server.member({ phone: '+971501110002' });
  await moderator.hide(hiddenUser);
  const ad = await publishPlate(server.member({ phone: '+971501110002' }));
  expect(await listFlags(ad)).toMatchObject([
    { reason: 'hiddenMatch', twinUser: { id: hiddenUser.id } },
  ]);
});

test('a plate that 0.1.0 hid is recognised', async () => {
  const { server: upgraded, close } = await openReleaseFixture('0.1.0');
  try {
    await upgraded.jobs.runAll();
    const ad = await publishPlate(upgraded.member(), { number: '20006' });
    await upgraded.jobs.runAll();
    expect((await newModerator(upgraded).caseOf(ad)).reasons).toEqual(['hiddenMatch']);
  } finally {
    await close();
  }
});

test('a photo in the hashing backlog is indexed', async () => {
  const photo = await createDistinctPhoto();
  const original = await publishWithPhoto(photo);
  await server.jobs.runAll();
  server.db.run('DELETE FROM photo_hashes WHERE adId = ?', original.id);
  server.db.run('INSERT INTO hashing_backlog (targetId) VALUES (?)', original.id);
  await server.jobs.runAll();
  expect(await listFlags(await publishWithPhoto(photo))).toMatchObject([{ reason: 'copiedPhoto' }]);
});

describe('a description', () => {
  const description = 'Clean plate. Send a deposit to hold it.';

  test.each([
    'A deposit holds it and my driver brings it.',
    'Transfer AED 1,000 in advance',
    'Booking fee required before viewing',
    'IBAN AE07 0331 2345 6789 0123 456',
    'Account no. 1012345678901',
    'للحجز حول عربون ٥٠٠ درهم',
    'رقم الحساب ١٠١٢٣٤٥٦٧٨٩٠١',
  ])('asks for money in "%s"', sentence => {
    expect(findPaymentRequest(`Clean car.\n${sentence}`)).toBe(sentence);
  });

  test.each([
    'No deposit needed',
    'We never ask for a deposit',
    'Pay a 20% deposit and AED 1,200 monthly',
    'Documents for finance: passport, IBAN letter',
    'Follow our account or call 0501234567',
    'بدون عربون، المعاينة في الشارقة',
  ])('does not ask for money in "%s"', sentence => {
    expect(findPaymentRequest(sentence)).toBeUndefined();
  });

  test('that asks for money is flagged with its sentence', async () => {
    expect(await listFlags(await publishPlate(server.member(), { description }))).toMatchObject([
      {
        reason: 'paymentRequest',
        reporter: null,
        evidence: { excerpt: 'Send a deposit to hold it.' },
      },
    ]);
  });

  test('that a moderator has cleared is not flagged in the seller’s next ad', async () => {
    const seller = server.member();
    const ad = await publishPlate(seller, { description });
    await server.jobs.runAll();
    await moderator.dismiss(ad);
    expect(await listFlags(await publishPlate(seller, { description }))).toEqual([]);
  });
});

describe('the name of a checked trader', () => {
  beforeAll(() => {
    const trader = server.member({ displayName: 'Falcon Motors', sellerType: 'trader' });
    server.users.setLicenceExpiry(server.users.get(trader.id), server.now() + 100 * DAY);
  });

  test.each(['falcon motors', 'Fa1con M0tors L.L.C.', 'Falcоn Motor Official'])(
    'is copied by "%s"',
    async displayName => {
      expect(await listFlags(server.member({ displayName }))).toMatchObject([
        { reason: 'impersonation', twinUser: { displayName: 'Falcon Motors' } },
      ]);
    },
  );

  test('is not copied by a name that shares one word', async () => {
    expect(await listFlags(server.member({ displayName: 'Falcon Plates' }))).toEqual([]);
  });
});

test('an ad is in flagged_ads while its automatic case is open', async () => {
  const { number } = await publishPlate(server.member());
  const flaggedStates = [];
  server.events.listen(
    onEvent('adFlagsChanged', ({ targetId }) => {
      const ad = server.ads.find(targetId);
      if (ad?.number !== number) return;
      flaggedStates.push(
        server.db.number('SELECT count(*) FROM flagged_ads WHERE num = ?', ad.num),
      );
    }),
  );
  await moderator.dismiss(await publishPlate(server.member(), { number }));
  expect(flaggedStates).toEqual([1, 0]);
});

test.each([
  ['a new account are flagged', 0, ['cheapAds']],
  ['an older account are not flagged', 7 * DAY, []],
])('three unusually cheap ads of %s', async (_, accountAgeMs, expectedReasons) => {
  const seller = server.member();
  server.travel(accountAgeMs);
  const { addCar } = await createCarMarket(server);
  for (let count = 0; count < 3; count++) await addCar({ priceAed: 9000 }, seller);
  await server.jobs.runAll();
  expect((await listFlags(seller)).map(flag => flag.reason)).toEqual(expectedReasons);
});

test('a deleted hidden ad’s hashes are erased after a year', async () => {
  const seller = server.member();
  const ad = await publishWithPhoto(await createDistinctPhoto(), seller);
  await hideAndDelete(seller, ad);
  server.travel(365 * DAY);
  await server.jobs.runAll();
  expect(server.db.all('SELECT * FROM photo_hashes WHERE adId = ?', ad.id)).toEqual([]);
  expect(server.db.all('SELECT * FROM hidden_identifiers')).toEqual([]);
});

test.each([
  ['hides', '61001', false],
  ['shows', '61002', true],
])('a hidden plate is recognised when its copy %s the code', async (_, number, hideCode) => {
  const seller = server.member();
  await hideAndDelete(seller, await publishPlate(seller, { number, hideCode }));
  const copy = await publishPlate(seller, { number, hideCode: !hideCode });
  expect(await listFlags(copy)).toMatchObject([{ reason: 'hiddenMatch' }]);
});

test('a hidden user cannot implicate another seller’s phone number', async () => {
  const phone = '+971509990001';
  const hiddenUser = server.member();
  await moderator.hide(hiddenUser);
  await hiddenUser.call(accountEndpoints.update, { phone });
  expect(await listFlags(await publishPlate(server.member({ phone })))).toEqual([]);
});

test('one seller has at most 50 open automatic cases for one reason', async () => {
  const { db, ads, jobs } = server;
  const seller = server.member();
  db.transaction(() => {
    for (let amount = 100; amount < 160; amount++) {
      const description = `Send a deposit of ${amount} to reserve it.`;
      ads.act(ads.create(seller.id, aPlate({ description })), 'publish');
    }
  });
  await jobs.runAll();
  expect(db.number('SELECT count(*) FROM cases WHERE ownerId = ?', seller.id)).toBe(50);
});
