import { z } from 'zod';

// The three-way merge that the server applies to a save, and the app to a reloaded record.

// Not the field's own schema, because a stored value may predate a stricter rule.
const storedValue = z.union([z.string(), z.number(), z.boolean(), z.null(), z.array(z.string())]);

/** The schema of a request's `baseline`, for a record with these fields. */
export const createBaselineSchema = <Name extends string>(names: readonly Name[]) =>
  z
    .strictObject(
      Object.fromEntries(names.map(name => [name, storedValue])) as Record<
        Name,
        typeof storedValue
      >,
    )
    .partial();

export const isSameValue = (first: unknown, second: unknown) =>
  JSON.stringify(first) === JSON.stringify(second);

export const filterFields = <Fields extends object>(
  fields: Fields,
  predicate: (name: keyof Fields & string) => boolean,
) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name]) => predicate(name as keyof Fields & string)),
  ) as Partial<Fields>;

export const getChangedFields = <Fields extends object>(
  fields: Fields,
  baseline: Partial<Record<keyof Fields, unknown>> = {},
) => filterFields(fields, name => !isSameValue(fields[name], baseline[name]));

/** A common ancestor and the two versions that were derived from it. */
interface Versions<Value> {
  baseline: Value;
  local: Value;
  remote: Value;
}

/** Whether both sides changed the value, to different results. */
export const isConflict = ({ baseline, local, remote }: Versions<unknown>) =>
  !isSameValue(local, baseline) && !isSameValue(remote, baseline) && !isSameValue(local, remote);

/** Each version's order of the keys that all three have. */
function getSharedOrders({ baseline, local, remote }: Versions<string[]>): Versions<string[]> {
  const isShared = (key: string) => [baseline, local, remote].every(keys => keys.includes(key));
  return {
    baseline: baseline.filter(isShared),
    local: local.filter(isShared),
    remote: remote.filter(isShared),
  };
}

/** Whether both sides reordered a list, to different results. Additions and removals never conflict. */
export const isOrderConflict = (lists: Versions<string[]>) => isConflict(getSharedOrders(lists));

/** Applies both sides' additions and removals. The order is `remote`'s, unless `local` changed it. */
export function mergeLists(lists: Versions<string[]>) {
  const { baseline, local, remote } = lists;
  const orders = getSharedOrders(lists);
  const [primary, secondary] = isSameValue(orders.local, orders.baseline)
    ? [remote, local]
    : [local, remote];

  const merged = primary.filter(key => secondary.includes(key) || !baseline.includes(key));
  secondary.forEach((key, index) => {
    if (baseline.includes(key) || merged.includes(key)) return;
    const successor = secondary.slice(index + 1).find(next => merged.includes(next));
    merged.splice(successor ? merged.indexOf(successor) : merged.length, 0, key);
  });
  return merged;
}
