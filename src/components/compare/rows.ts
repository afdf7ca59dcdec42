import { UNKNOWN } from '../../i18n/format';

/** How one row of a comparison reads its items. */
export interface RowRule<Item> {
  label: string;
  /** `UNKNOWN` where the item has no value. */
  text(item: Item): string;
  /** Given where more is plainly better. An item without a score cannot be the best. */
  score?(item: Item): number | null | undefined;
  /** Shows a known value as a tick. */
  ticked?: boolean;
}

export interface GridRow {
  label: string;
  ticked?: boolean;
  differs: boolean;
  cells: { text: string; best: boolean }[];
}

export const lowerIsBetter = (value: number | null | undefined) => value && -value;

/** Makes rules for a part of an item, which an item may lack, into rules for the item. */
export const through = <Item, Part>(
  partOf: (item: Item) => Part | null | undefined | false,
  rules: RowRule<Part>[],
): RowRule<Item>[] =>
  rules.map(({ text, score, ...rule }) => ({
    ...rule,
    text(item) {
      const part = partOf(item);
      return part ? text(part) : UNKNOWN;
    },
    score(item) {
      const part = partOf(item);
      return part ? score?.(part) : null;
    },
  }));

/**
 * The rows in which anything is known. A value is the best only if it beats another.
 * Null stands for an item that has gone, which has a column but makes no row differ.
 */
export function rowsOf<Item extends object>(
  items: (Item | null)[],
  rules: RowRule<Item>[],
  mayWin: (item: Item) => boolean = () => true,
): GridRow[] {
  return rules.flatMap(({ text, score, ...row }) => {
    const texts = items.map(item => item && text(item));
    const distinct = [...new Set(texts.filter(Boolean))];
    if (distinct.every(each => each === UNKNOWN)) return [];

    const scores = items.map(item => item && mayWin(item) && score?.(item));
    const rivals = [...new Set(scores.filter(each => typeof each === 'number'))];
    return {
      ...row,
      differs: distinct.length > 1,
      cells: texts.map((each, at) => ({
        text: each || UNKNOWN,
        best: rivals.length > 1 && scores[at] === Math.max(...rivals),
      })),
    };
  });
}
