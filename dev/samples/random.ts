import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof seeded>;

/** Chance that repeats itself, so that every clone gets the same samples. */
export function seeded(seed: string) {
  let draws = 0;
  const fraction = () =>
    createHash('sha256').update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (low: number, high: number) => low + fraction() * (high - low);
  const integer = (low: number, high: number) => Math.floor(between(low, high + 1));
  return {
    between,
    integer,
    chance: (probability: number) => fraction() < probability,
    pick: <T>(items: readonly T[]) => items[integer(0, items.length - 1)] as T,
    shuffled: <T>(items: readonly T[]) =>
      items
        .map(item => ({ item, place: fraction() }))
        .sort((a, b) => a.place - b.place)
        .map(({ item }) => item),
  };
}
