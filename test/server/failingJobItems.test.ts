import { DAY } from '@sikka/contract/time';
import { pino } from 'pino';
import { onEvent } from '../../server/src/core/events';
import { publishCar, publishPlate } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile({ log: pino({ level: 'silent' }) });
const { db, ads, events, jobs } = server;
const seller = server.member();

function failChangesOf({ id }) {
  events.listen(
    onEvent('adsChanged', ({ changes }) => {
      if (changes.some(({ after }) => after?.id === id)) throw new Error('Listener failed');
    }),
  );
}

test('an ad that cannot be resolved does not block older ads', async () => {
  const olderAd = await publishCar(seller);
  failChangesOf(await publishCar(seller));
  db.run(`UPDATE ads SET makeName = 'Mercedes', modelName = 'G63' WHERE kind = 'car'`);
  db.run('UPDATE ad_resolution SET catalogueRevision = 0');
  await jobs.runAll();
  expect(ads.find(olderAd.id).variantName).toBe('G 63');
});

test('an ad whose check fails does not block later checks', async () => {
  const description = 'Send a deposit to reserve it.';
  const failingSeller = server.member();
  events.listen(
    onEvent('adFlagsChanged', ({ targetId }) => {
      if (ads.find(targetId).sellerId === failingSeller.id) throw new Error('Listener failed');
    }),
  );
  await publishPlate(failingSeller, { description });
  const laterAd = await publishPlate(seller, { description });
  await jobs.runAll();
  expect(db.column('SELECT id FROM flagged_ads')).toEqual([laterAd.id]);
});

test('an unconfirmed ad that cannot be paused does not block later ones', async () => {
  failChangesOf(await publishPlate(seller));
  const laterAd = await publishPlate(seller);
  for (const dayCount of [32, 15]) {
    server.travel(dayCount * DAY);
    await jobs.runAll();
  }
  expect(ads.find(laterAd.id).status).toBe('paused');
});
