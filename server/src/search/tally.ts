import type { Db } from '../core/db';

// The Filters screen wants a count for every option of every filter, and a GROUP BY for each would
// read the same rows a dozen times. Instead an ad's row lists its options, and a rollup's row holds
// a tally of its ads' options, so one read counts them all. Both are blobs of 32-bit numbers: a
// list has one for each option, and a tally has pairs of option and count.

export const toBlob = (numbers: number[]) => Buffer.from(new Int32Array(numbers).buffer);
const fromBlob = (blob: Buffer) => new Int32Array(blob.buffer, blob.byteOffset, blob.length / 4);

/** The SQL aggregate that joins the blobs of `column` end to end. */
export const concatenateBlobs = (column: string) => `CAST(group_concat(${column}, '') AS BLOB)`;

interface Part {
  numbers: Int32Array;
  step: number;
}

function highestOption(highest: number, { numbers, step }: Part) {
  for (let at = 0; at < numbers.length; at += step)
    if (numbers[at]! > highest) highest = numbers[at]!;
  return highest;
}

function addPart(sum: Int32Array, { numbers, step }: Part) {
  if (step === 1) for (let at = 0; at < numbers.length; at++) sum[numbers[at]!]!++;
  else for (let at = 0; at < numbers.length; at += 2) sum[numbers[at]!]! += numbers[at + 1]!;
  return sum;
}

/** Adds up lists or tallies that SQL has joined end to end. The sum is indexed by option. */
export function sumUp(joined: { blob: Buffer | null; areTallies: boolean }[]) {
  const parts = joined.flatMap(({ blob, areTallies }) =>
    blob ? { numbers: fromBlob(blob), step: areTallies ? 2 : 1 } : [],
  );
  const sum = new Int32Array(parts.reduce(highestOption, 0) + 1);
  return parts.reduce(addPart, sum);
}

type Tally = Map<number, number>;

const add = (tally: Tally, option: number, ads: number) =>
  tally.set(option, (tally.get(option) ?? 0) + ads);

function addPairs(tally: Tally, blob: Buffer) {
  const pairs = fromBlob(blob);
  for (let at = 0; at < pairs.length; at += 2) add(tally, pairs[at]!, pairs[at + 1]!);
  return tally;
}

function pack(tally: Tally) {
  const pairs: number[] = [];
  tally.forEach((ads, option) => ads !== 0 && pairs.push(option, ads));
  return toBlob(pairs);
}

/** Gives SQL `tally_of(options, sign)` and `add_tallies(tally, change)`. */
export function defineTallyFunctions({ connection }: Db) {
  connection.function('tally_of', (options: Buffer, sign: number) =>
    pack(fromBlob(options).reduce((tally, option) => add(tally, option, sign), new Map())),
  );
  connection.function('add_tallies', (tally: Buffer, change: Buffer) =>
    pack([tally, change].reduce(addPairs, new Map())),
  );
}
