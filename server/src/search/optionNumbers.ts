import { filteredColumns, type Market, type Value } from './market';

/** Gives the options of all of a market's columns one numbering, by dealing numbers out in turn. */
export function numberOptions(market: Market) {
  const counted = filteredColumns(market).flatMap(({ name, options }) =>
    options ? { name, ...options } : [],
  );

  return {
    /** The options that one row of the narrow table has. */
    of: (row: Record<string, number>) =>
      counted.flatMap(({ name, of }, turn) =>
        of(row[name] ?? 0).map(option => option * counted.length + turn),
      ),

    /** One column's counts out of a sum, by label. An option with no ads is left out. */
    read(sum: Int32Array, column: string) {
      const turn = counted.findIndex(({ name }) => name === column);
      const adsWith = (option: number) => sum[option * counted.length + turn] ?? 0;
      const present = [];
      for (let option = 0; option * counted.length < sum.length; option++) {
        if (adsWith(option) > 0) present.push(option);
      }

      const labels = counted[turn]?.labels(present) ?? [];
      // No prototype, since a seller may call a make "constructor".
      const counts = Object.create(null) as Record<Value, number>;
      present.forEach((option, at) => {
        // Two makes may each have a model of one name.
        const label = labels[at] ?? option;
        counts[label] = (counts[label] ?? 0) + adsWith(option);
      });
      return counts;
    },
  };
}
