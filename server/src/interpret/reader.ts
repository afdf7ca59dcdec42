import { fillers } from '../language/everyday';
import { isWholeIn } from '../language/phrasebook';
import { countUnknownWords, textOf, type Word } from '../language/words';

/** What the next few words mean. With no `filters`, they are kept to search descriptions. */
export interface Reading<Filters> {
  length: number;
  filters?: Filters;
}

export interface SoFar<Filters> {
  filters: Filters;
  /** The words before the ones in hand. */
  earlier: Word[];
}

/** Knows one kind of phrase, and looks for it at the start of `words`. */
export type Reader<Filters> = (
  words: Word[],
  soFar: SoFar<Filters>,
) => Reading<Filters> | undefined;

export function readFiller(words: Word[]) {
  const filler = fillers.at(words, found => !/^[a-z]/.test(found.key) || isWholeIn(words)(found));
  return filler && { length: filler.length, filters: {} };
}

/** Lists grow, and a later bound replaces an earlier one. */
function merged<Filters extends object>(filters: Filters, more: Filters) {
  const result: Record<string, unknown> = { ...(filters as object) };
  for (const [name, value] of Object.entries(more)) {
    const known = result[name];
    if (value === undefined) continue;
    result[name] = Array.isArray(known) ? [...new Set([...known, ...value])] : value;
  }
  return result as Filters;
}

/** Reads from start to end. At each step the longest reading wins, then the earliest reader. */
export function readAll<Filters extends { text?: string }>(
  words: Word[],
  readers: Reader<Filters>[],
): Filters {
  let filters = {} as Filters;
  const leftOver: Word[] = [];
  for (let at = 0; at < words.length;) {
    const rest = words.slice(at);
    const soFar = { filters, earlier: words.slice(0, at) };
    const readings = readers.flatMap(read => read(rest, soFar) ?? []);
    const best: Reading<Filters> = readings.sort((a, b) => b.length - a.length)[0] ?? {
      length: countUnknownWords(rest),
    };
    if (best.filters) filters = merged(filters, best.filters);
    else leftOver.push(...rest.slice(0, best.length));
    at += best.length;
  }
  const text = [filters.text, textOf(leftOver, words)].filter(Boolean).join(' ');
  return text ? { ...filters, text } : filters;
}
