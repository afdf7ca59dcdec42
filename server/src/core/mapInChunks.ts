import { setImmediate } from 'node:timers/promises';

/** Maps `items` in chunks of `chunkSize`, and yields to the event loop before each chunk. */
export async function mapInChunks<Item, Result>(
  items: Item[],
  chunkSize: number,
  mapChunk: (chunk: Item[]) => Result[] | Promise<Result[]>,
) {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    await setImmediate();
    results.push(...(await mapChunk(items.slice(start, start + chunkSize))));
  }
  return results;
}
