import { foldName } from '@sikka/contract/text';
import type { AdRow } from '../ads/adRow';
import type { Context } from '../feature';

// Sums of options are arrays indexed by these numbers, so they are kept small.
const LOWEST_FREE_NUMBER =
  'SELECT min(num) + 1 FROM search_names WHERE num + 1 NOT IN (SELECT num FROM search_names)';

export const forgetUnusedNames = ({ db }: Pick<Context, 'db'>) =>
  db.run(
    `DELETE FROM search_names
     WHERE NOT EXISTS (SELECT 1 FROM search_car WHERE make = search_names.num)
       AND NOT EXISTS (SELECT 1 FROM search_car WHERE model = search_names.num)`,
  );

/** Numbers for makes and models, whether the catalogue knows them or a seller typed them. */
export function createNames({ db, catalogue }: Pick<Context, 'db' | 'catalogue'>) {
  /** 0, which no ad has, for a name that is not listed. */
  const find = (make: string, model: string | null) =>
    db.number(
      'SELECT num FROM search_names WHERE makeKey = ? AND modelKey IS ?',
      foldName(make),
      model && foldName(model),
    );

  const register = (make: string, model: string | null) =>
    find(make, model) ||
    db.number(
      `INSERT INTO search_names VALUES ((${LOWEST_FREE_NUMBER}), ?, ?, ?) RETURNING num`,
      foldName(make),
      model && foldName(model),
      model ?? make,
    );

  return {
    makeOf: (ad: AdRow) => register(ad.makeName ?? '', null),
    modelOf: (ad: AdRow) => register(ad.makeName ?? '', ad.modelName ?? ''),
    options: {
      of: (num: number) => [num],
      labels: (nums: number[]) =>
        db.column<string>(
          'SELECT name FROM json_each(?) CROSS JOIN search_names ON num = value',
          JSON.stringify(nums),
        ),
    },

    /** The name as typed counts too, for ads listed before the catalogue learnt it. */
    findMakes: (typed: string) =>
      [...new Set([typed, catalogue.findMake(typed)?.name ?? typed])].map(make => find(make, null)),
    findModel: find,

    /** Every make's model that goes by this name. */
    findModels: (typed: string) => [
      ...db.column<number>('SELECT num FROM search_names WHERE modelKey = ?', foldName(typed)),
      ...catalogue.findModels(typed).map(model => find(model.makeName, model.name)),
    ],
  };
}
