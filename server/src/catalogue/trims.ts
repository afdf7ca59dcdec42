import {
  coversYear,
  type catalogueEndpoints,
  type Generation,
  type Make,
  type Trim,
} from '@sikka/contract/catalogue';
import { equipmentKeys } from '@sikka/contract/equipment';
import type { z } from 'zod';
import type { Db } from '../core/db';
import { pageOf } from '../http/paging';
import { estimateAcceleration } from './estimateAcceleration';
import type { MakeTree } from './makeTree';
import { specColumns } from './saveTrims';

type TrimQuery = z.output<typeof catalogueEndpoints.trims.query>;
type DerivedField = 'generation' | 'accel0to100sEstimate' | `${'make' | 'model'}Name${'' | 'Ar'}`;
type TrimRow = Omit<Trim, DerivedField | 'equipment'> & {
  num: number;
  generationId: string;
  equipment: string | null;
};

const SELECT_TRIMS = `SELECT num, id, generationId, name, ${specColumns.join()} FROM trims`;
const IN_GENERATIONS = 'generationId IN (SELECT value FROM json_each(:ids))';

interface NameLookup extends Pick<MakeTree, 'findMake' | 'findModel'> {
  makes(): Make[];
  findGeneration(id: string): Generation | undefined;
}

export type Trims = ReturnType<typeof createTrims>;

export function createTrims({ db, catalogue }: { db: Db; catalogue: NameLookup }) {
  function present({ num: _num, generationId, equipment, ...specs }: TrimRow): Trim[] {
    const generation = catalogue.findGeneration(generationId);
    if (!generation) return [];
    const { makeName, modelName } = generation;
    const listed = new Set(equipment?.split('|'));
    return [
      {
        accel0to100sEstimate: specs.accel0to100s ? null : estimateAcceleration(specs),
        makeName,
        modelName,
        makeNameAr: catalogue.findMake(makeName)?.nameAr ?? null,
        modelNameAr: catalogue.findModel(makeName, modelName)?.nameAr ?? null,
        generation,
        equipment: equipmentKeys.filter(key => listed.has(key)),
        ...specs,
      },
    ];
  }

  const generationsFor = ({ make, model, year }: TrimQuery) =>
    (make ? [catalogue.findMake(make) ?? []].flat() : catalogue.makes())
      .flatMap(each => (model ? (catalogue.findModel(each.name, model) ?? []) : each.models))
      .flatMap(each => each.generations)
      .filter(generation => !year || coversYear(generation, year));

  return {
    find: (id: string) => db.all<TrimRow>(`${SELECT_TRIMS} WHERE id = ?`, id).flatMap(present)[0],

    listByGeneration: ({ id }: Generation) =>
      db.all<TrimRow>(`${SELECT_TRIMS} WHERE generationId = ? ORDER BY num`, id).flatMap(present),

    /** In the order of the sheets, which run from the base trim up. */
    list(query: TrimQuery) {
      const ids = JSON.stringify(generationsFor(query).map(generation => generation.id));
      return pageOf(query, {
        total: db.number(`SELECT count(*) FROM trims WHERE ${IN_GENERATIONS}`, { ids }),
        rows: window =>
          db.all<TrimRow>(
            `${SELECT_TRIMS} WHERE ${IN_GENERATIONS}
             AND -num < :after ORDER BY num LIMIT :limit OFFSET :offset`,
            { ids, ...window },
          ),
        keyOf: row => -row.num,
        present: rows => rows.flatMap(present),
      });
    },
  };
}
