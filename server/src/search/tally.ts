import type { Db } from '../core/db';

// The Filters screen wants a count for every option of every filter, and a GROUP BY for each would
// read the same rows a dozen times. Instead an ad's row lists its options, and a rollup's row holds
// a tally of its ads' options, so one read counts them all. Both are blobs of 32-bit numbers: a
// list has one for each option, and a tally has pairs of option and count.

export const toBlob = (numbers: number[]) => Buffer.from(new Int32Array(numbers).buffer);
const fromBlob = (blob: Buffer) => new Int32Array(blob.buffer, blob.byteOffset, blob.length / 4);

/** Adds up lists or tallies that SQL has joined end to end. The sum is indexed by option. */
export function sumUp(joined: { blob: Buffer | null; areTallies: boolean }[]) {
  let sum = new Int32Array();
  for (const { blob, areTallies } of joined) {
    if (!blob) continue;
    const numbers = fromBlob(blob);
    for (let at = 0; at < numbers.length;) {
      const option = numbers[at++]!;
      if (option >= sum.length) {
        const smaller = sum;
        sum = new Int32Array(2 * option + 1);
        sum.set(smaller);
      }
      sum[option]! += areTallies ? numbers[at++]! : 1;
    }
  }
  return sum;
}

type Tally = Map<number, number>;

const add = (tally: Tally, option: number, ads: number) =>
  tally.set(option, (tally.get(option) ?? 0) + ads);

function addPairs(tally: Tally, blob: Buffer, sign: number) {
  const pairs = fromBlob(blob);
  for (let at = 0; at < pairs.length; at += 2) add(tally, pairs[at]!, sign * pairs[at + 1]!);
  return tally;
}

function pack(tally: Tally) {
  const pairs: number[] = [];
  tally.forEach((ads, option) => ads > 0 && pairs.push(option, ads));
  return toBlob(pairs);
}

/** Gives SQL `tally_of(options)`, an aggregate, and `add_tallies(tally, change, sign)`. */
export function defineTallyFunctions({ connection }: Db) {
  connection.aggregate('tally_of', {
    start: (): Tally => new Map(),
    step: (tally, list: unknown) =>
      fromBlob(list as Buffer).forEach(option => add(tally, option, 1)),
    result: pack,
  });
  connection.function('add_tallies', (tally: Buffer, change: Buffer, sign: number) =>
    pack(addPairs(addPairs(new Map(), tally, 1), change, sign)),
  );
}
