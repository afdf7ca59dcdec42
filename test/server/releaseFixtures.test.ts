import { accountEndpoints } from '@sikka/contract/accounts';
import { searchEndpoints } from '@sikka/contract/search';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { publishCar } from '../support/ads';
import { clientOf } from '../support/client';
import { inboxOf } from '../support/inbox';
import { listFixtureVersions, openReleaseFixture } from '../support/releaseFixture';

describe.each(listFixtureVersions())('the data directory of release %s', version => {
  let fixture, server, recording;
  beforeEach(async () => {
    fixture = await openReleaseFixture(version);
    server = fixture.server;
    recording = fixture.readJson('server.json');
  });
  afterEach(() => fixture?.close());

  const createClient = userName => clientOf(server.url, recording.users[userName]);

  test('migrates to a consistent database', () => {
    expect(server.db.column('PRAGMA integrity_check')).toEqual(['ok']);
    expect(server.db.all('PRAGMA foreign_key_check')).toEqual([]);
  });

  test('gives the replies that the release gave', async () => {
    for (const expected of recording.replies) {
      const { userName, path } = expected;
      const response = await createClient(userName).fetch('GET', path);
      expect({ userName, path, body: await response.json() }).toMatchObject(expected);
    }
  });

  test('serves every media file unchanged', async () => {
    const mediaDirectory = join(fixture.directory, 'data/media');
    const expectedContents = readdirSync(mediaDirectory, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .map(entry => readFileSync(join(entry.parentPath, entry.name), 'base64'));

    const files = server.db.all('SELECT * FROM media').map(server.media.present);
    const servedContents = [];
    for (const url of files.flatMap(file => [file.url, file.cardUrl]).filter(Boolean)) {
      const response = await fetch(url);
      servedContents.push(Buffer.from(await response.arrayBuffer()).toString('base64'));
    }

    expect(servedContents.sort()).toEqual(expectedContents.sort());
  });

  test('has ads that a text search finds', async () => {
    const results = await server.guest.call(searchEndpoints.cars, { filters: { text: 'careful' } });
    expect(results.items).toMatchObject([{ modelName: 'Camry', priceAed: 70_000 }]);
  });

  test('has ads that are found by their new price after an edit', async () => {
    const ad = server.db.one("SELECT * FROM ads WHERE kind = 'car' AND status = 'active'");
    await server.jobs.runAll();
    server.ads.update(server.ads.find(ad.id), { priceAed: 31_234 });
    const filters = { priceFrom: 31_234, priceTo: 31_234 };
    const results = await server.guest.call(searchEndpoints.cars, { filters });
    expect(results.items).toMatchObject([{ id: ad.id }]);
  });

  test('has ads that gain their specs from the catalogue', async () => {
    await server.jobs.runAll();
    expect(server.db.column("SELECT DISTINCT seats FROM ads WHERE modelName = 'Camry'")).toEqual([
      5,
    ]);
  });

  test('has sessions that can be refreshed', async () => {
    const { id, refreshToken } = recording.users.buyer;
    const tokens = await server.guest.call(accountEndpoints.refresh, { refreshToken });
    expect(await clientOf(server.url, tokens).call(accountEndpoints.me)).toMatchObject({ id });
  });

  test('has an alert that a new ad fires', async () => {
    const { id } = await publishCar(server.member());
    const [newest] = await inboxOf(server, createClient('buyer'));
    expect(newest).toMatchObject({ kind: 'alert', adId: id });
  });

  test('still bars a barred address', () => {
    expect(() => server.users.findOrCreate(recording.barredEmail)).toThrow('can no longer be used');
  });
});
