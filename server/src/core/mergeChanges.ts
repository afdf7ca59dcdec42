import { filterFields, isConflict, isSameValue } from '@sikka/contract/merge';
import { Refusal } from './errors';

type Fields = Record<string, unknown>;

export const createConflictError = (fieldNames: string[]) =>
  new Refusal(
    409,
    'editConflict',
    `These fields no longer have their \`baseline\` values: ${fieldNames.join(', ')}.`,
    Object.fromEntries(fieldNames.map(name => [name, 'editConflict'])),
  );

/**
 * Returns the fields of `changes` that differ from `baseline`. Throws if `current` has a third
 * value for one of them. A field that is absent from `baseline` is returned unchecked.
 */
export function mergeChanges<Changes extends Fields>(
  current: Fields,
  changes: Changes,
  baseline: Fields = {},
) {
  const conflicts = Object.keys(changes).filter(
    name =>
      name in baseline &&
      isConflict({ baseline: baseline[name], local: changes[name], remote: current[name] }),
  );
  if (conflicts.length > 0) throw createConflictError(conflicts);
  return filterFields(changes, name => !isSameValue(changes[name], baseline[name]));
}
