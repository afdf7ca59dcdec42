import { foldName } from '@sikka/contract/text';
import type { AdRow } from '../ads/adRow';
import type { Context } from '../feature';

/** Numbers for makes and models, whether the catalogue knows them or a seller typed them. */
export function createNames({ db, catalogue }: Pick<Context, 'db' | 'catalogue'>) {
  /** 0, which no ad has, for a name that was never listed. */
  const find = (make: string, model: string | null) =>
    db.number(
      'SELECT num FROM search_names WHERE makeKey = ? AND modelKey IS ?',
      foldName(make),
      model && foldName(model),
    );

  const register = (make: string, model: string | null) =>
    find(make, model) ||
    db.number(
      'INSERT INTO search_names (makeKey, modelKey, name) VALUES (?, ?, ?) RETURNING num',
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

    findMake: (typed: string) => find(catalogue.findMake(typed)?.name ?? typed, null),
    findModel: find,

    /** Every make's model that goes by this name. */
    findModels: (typed: string) => [
      ...db.column<number>('SELECT num FROM search_names WHERE modelKey = ?', foldName(typed)),
      ...catalogue.makes().flatMap(make => {
        const model = catalogue.findModel(make.name, typed);
        return model && model.name !== typed ? find(make.name, model.name) : [];
      }),
    ],
  };
}
