import { readFileSync } from 'node:fs';
import { loadOutbox, saveOutbox } from '../../src/services/storedOutbox';

function createStorage(json) {
  const items = new Map([['sikka.outbox', json]]);
  return {
    getItem: async key => items.get(key),
    setItem: async (key, value) => items.set(key, value),
  };
}

const releaseState = JSON.parse(readFileSync('test/fixtures/releases/0.1.0/phone.json', 'utf8'));
const releaseOutbox = releaseState['sikka.outbox'];

test('the outbox of 0.1.0 opens whole, and is saved with a version', async () => {
  const storage = createStorage(releaseOutbox);

  await saveOutbox(storage, await loadOutbox(storage));

  expect(JSON.parse(await storage.getItem('sikka.outbox'))).toEqual({
    ...JSON.parse(releaseOutbox),
    version: 1,
  });
});

test.each([
  ['corrupt', releaseOutbox.slice(0, -5)],
  ['newer', JSON.stringify({ ...JSON.parse(releaseOutbox), version: 99 })],
])('nothing is sent from a %s outbox', async (_name, json) => {
  expect((await loadOutbox(createStorage(json))).items).toEqual([]);
});
