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

/** The rows in which anything is known. A value is the best only if it beats another. */
export function rowsOf<Item>(
  items: Item[],
  rules: RowRule<Item>[],
  mayWin: (item: Item) => boolean = () => true,
): GridRow[] {
  return rules.flatMap(({ text, score, ...row }) => {
    const values = items.map(item => ({ text: text(item), score: mayWin(item) && score?.(item) }));
    if (values.every(value => value.text === UNKNOWN)) return [];
    const scores = values.map(value => value.score).filter(value => typeof value === 'number');
    const isContest = new Set(scores).size > 1;
    return {
      ...row,
      differs: new Set(values.map(value => value.text)).size > 1,
      cells: values.map(value => ({
        text: value.text,
        best: isContest && value.score === Math.max(...scores),
      })),
    };
  });
}
