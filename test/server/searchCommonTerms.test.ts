import { searchEndpoints } from '@sikka/contract/search';
import { rmSync } from 'node:fs';
import { publishCar } from '../support/ads';
import { scratchFolder, startTestServer } from '../support/server';

const env = { DATA_DIR: scratchFolder() };
let server = await startTestServer({ env });
afterAll(async () => {
  await server.stop();
  rmSync(env.DATA_DIR, { recursive: true });
});

async function restartServer() {
  await server.stop();
  server = await startTestServer({ env });
}

/** Publishes an ad and rebuilds the tables, which makes every word of a small market common. */
async function publishWithCommonTerms(description) {
  const { id } = await publishCar(server.member(), { description });
  server.db.run('DELETE FROM search_layouts');
  await restartServer();
  return id;
}

async function deleteAd(id) {
  server.ads.remove(server.ads.find(id));
  await server.chores.runAll();
}

test('a common term is deleted with the last ad that contains it', async () => {
  const readCommonTerms = () => server.db.column('SELECT term FROM search_common_terms');
  const id = await publishWithCommonTerms('xylophonist');
  expect(readCommonTerms()).toContain('xylophonist');
  await deleteAd(id);
  expect(readCommonTerms()).not.toContain('xylophonist');
});

test('a common term keeps its bit after another term is deleted', async () => {
  const id = await publishWithCommonTerms('winch');
  await publishWithCommonTerms('sunroof');
  await deleteAd(id);
  await restartServer();
  await publishCar(server.member(), { description: 'sunroof' });

  const { items } = await server.guest.call(searchEndpoints.cars, { filters: { text: 'sunroof' } });
  expect(items).toHaveLength(2);
});
