import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints, ALERTS_PER_USER } from '@sikka/contract/alerts';
import { followEndpoints } from '@sikka/contract/follows';
import { DAY, HOUR, MINUTE } from '@sikka/contract/time';
import { importTrims } from '../../server/src/catalogue/importTrims';
import { publishCar, publishPlate } from '../support/ads';
import { inboxOf } from '../support/inbox';
import { serverForFile } from '../support/server';

let time = Date.parse('2027-03-01T12:00+04:00');
const server = await serverForFile({ now: () => time });
const seller = server.member();
const CHEAP_TOYOTAS = { kind: 'car', filters: { makes: ['Toyota'], priceTo: 80_000 } };

function wait(ms) {
  time += ms;
  server.travel(0);
}

async function watcher(search = CHEAP_TOYOTAS, profile = {}) {
  const user = server.member(profile);
  const alert = await user.call(alertEndpoints.create, search);
  const inbox = () => inboxOf(server, user);
  return { user, alert, inbox, toldOf: async () => (await inbox()).map(each => each.adId) };
}

test("a match is told in its reader's language, and opens the ad", async () => {
  const english = await watcher();
  const arabic = await watcher(CHEAP_TOYOTAS, { language: 'ar' });
  await publishCar(seller, { priceAed: 80_001 });
  await publishCar(seller, { makeName: 'Nissan', modelName: 'Altima' });
  await publishPlate(seller);
  const { id } = await publishCar(seller);

  expect(await english.inbox()).toMatchObject([
    {
      title: 'New match: Toyota · up to AED 80,000',
      body: '2019 Toyota Camry · AED 75,000',
      link: `sikka://ad/${id}`,
      adId: id,
    },
  ]);
  expect(await arabic.inbox()).toMatchObject([{ body: 'تويوتا كامري 2019 · 75,000 درهم' }]);
});

test('an alert for one seller names them', async () => {
  const trader = server.member({ displayName: 'Oasis Motors' });
  const { inbox } = await watcher({ kind: 'plate', filters: { sellerId: trader.id } });
  await publishPlate(trader);
  expect(await inbox()).toMatchObject([{ title: 'New match: From Oasis Motors' }]);
});

test('a price change, or a pause and resume, sends nothing again', async () => {
  const { user, inbox } = await watcher();
  await user.call(followEndpoints.add, { sellerId: seller.id });
  const { id } = await publishCar(seller);
  const first = await inbox();
  expect(first.map(each => each.kind)).toEqual(['follow', 'alert']);

  await seller.call(adEndpoints.update, { id, priceAed: 70_000 });
  await seller.call(adEndpoints.pause, { id });
  await seller.call(adEndpoints.resume, { id });
  expect((await inbox()).map(each => each.id)).toEqual(first.map(each => each.id));
});

test('an ad whose price falls into an alert fires it only when it next becomes active', async () => {
  const { toldOf } = await watcher();
  const { id } = await publishCar(seller, { priceAed: 90_000 });
  expect(await toldOf()).toEqual([]);
  await seller.call(adEndpoints.update, { id, priceAed: 79_000 });
  expect(await toldOf()).toEqual([]);
  await seller.call(adEndpoints.pause, { id });
  await seller.call(adEndpoints.resume, { id });
  expect(await toldOf()).toEqual([id]);
});

test('nobody is told of their own ad', async () => {
  const { user, toldOf } = await watcher();
  await publishCar(user);
  expect(await toldOf()).toEqual([]);
});

test('an alert that is off or deleted is silent, and saving it again switches it on', async () => {
  const { user, alert, toldOf } = await watcher();
  await user.call(alertEndpoints.update, { id: alert.id, active: false });
  await publishCar(seller);
  expect(await toldOf()).toEqual([]);

  const filters = { priceTo: '٨٠٬٠٠٠', makes: ['TOYOTA'], cities: [] };
  expect(await user.call(alertEndpoints.create, { kind: 'car', filters })).toEqual(alert);
  const { id } = await publishCar(seller);
  expect(await toldOf()).toEqual([id]);

  await user.call(alertEndpoints.remove, { id: alert.id });
  await publishCar(seller);
  expect(await toldOf()).toEqual([id]);
});

test('an alert for a generation follows an import that extends its years', async () => {
  const importGeneration = yearTo =>
    importTrims(
      server.db,
      Buffer.from(`Make,Model,Generation,Year from,Year to,Trim\nSahra,Dune,D1,2020,${yearTo},SE`),
    );
  await importGeneration(2022);
  await server.jobs.runAll();
  const generations = server.db.column(`SELECT id FROM generations WHERE makeName = 'Sahra'`);
  const { toldOf } = await watcher({ kind: 'car', filters: { generations } });

  await importGeneration(2024);
  await server.jobs.runAll();
  const { id } = await publishCar(seller, { makeName: 'Sahra', modelName: 'Dune', year: 2024 });
  expect(await toldOf()).toEqual([id]);
});

test('alerts on both sides of the first query’s range of 10,000 are matched', async () => {
  // The first alert creates the table's row in sqlite_sequence.
  await watcher();
  server.db.run(`UPDATE sqlite_sequence SET seq = 9999 WHERE name = 'alerts'`);
  const [lastInRange, firstInNextRange] = [await watcher(), await watcher()];
  const { id } = await publishCar(seller);
  expect([await lastInRange.toldOf(), await firstInNextRange.toldOf()]).toEqual([[id], [id]]);
});

test("the eleventh match waits for the next morning's summary, which drops what has gone", async () => {
  const search = { kind: 'plate', filters: { emirates: ['ajman'] } };
  const { inbox } = await watcher(search);
  const publish = async () => (await publishPlate(seller, { emirate: 'ajman' })).id;
  const ids = [];
  while (ids.length < 13) ids.push(await publish());
  expect((await inbox()).map(each => each.adId)).toEqual(ids.slice(0, 10).reverse());

  wait(12 * HOUR - MINUTE);
  const lastOfTheDay = await publish();
  expect(await inbox()).toHaveLength(10);
  wait(MINUTE);
  const afterMidnight = await publish();
  expect((await inbox())[0].adId).toBe(afterMidnight);

  await seller.call(adEndpoints.sold, { id: ids[10] });
  await seller.call(adEndpoints.remove, { id: ids[11] });
  wait(9 * HOUR - MINUTE);
  expect(await inbox()).toHaveLength(11);
  wait(MINUTE);
  const [summary] = await inbox();
  expect(summary).toMatchObject({ title: '2 more matches for your alert', body: 'Ajman' });
  expect(JSON.parse(new URL(summary.link).searchParams.get('search'))).toEqual(search);

  wait(DAY);
  expect(await inbox()).toHaveLength(12);
  server.ads.act(server.ads.find(ids[12]), 'hide', 'Scam');
  expect((await inbox())[0].title).toBe('1 more match for your alert');
  await seller.call(adEndpoints.remove, { id: lastOfTheDay });
  expect(await inbox()).toHaveLength(11);
});

test("another user's alert is absent, a wrong filter is named, and the limit holds", async () => {
  const { user, alert } = await watcher();
  for (const endpoint of [alertEndpoints.update, alertEndpoints.remove]) {
    expect((await seller.refusal(endpoint, { id: alert.id, active: false })).status).toBe(404);
  }
  const wrong = await user.refusal(alertEndpoints.create, {
    kind: 'plate',
    filters: { makes: [] },
  });
  expect(wrong.fields).toEqual({ 'filters.makes': 'unknownField' });

  const upTo = priceTo => ({ kind: 'car', filters: { priceTo } });
  for (let made = 1; made < ALERTS_PER_USER; made++)
    await user.call(alertEndpoints.create, upTo(made));
  expect((await user.refusal(alertEndpoints.create, upTo(0))).code).toBe('tooManyAlerts');
  expect((await user.call(alertEndpoints.list)).total).toBe(ALERTS_PER_USER);
});
