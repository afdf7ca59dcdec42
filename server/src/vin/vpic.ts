import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { shippedPath } from '../shippedPath';

export const VPIC_PATH = shippedPath('generated/vpic.db');

/** One thing that a maker has told NHTSA about VINs of some shape. */
export interface Fact {
  field: 'model' | 'series' | 'trim' | 'body' | 'cc' | 'litres' | 'fuel' | 'secondFuel';
  value: string;
  /** Set for a model. */
  makeName: string | null;
}

export const valuesOf = (facts: Fact[], field: Fact['field']) =>
  facts.filter(fact => fact.field === field).map(fact => fact.value);

/** The one value that all sources give. A blank is better than a guess between them. */
export const agreed = <Value>(values: Value[]) =>
  new Set(values).size === 1 ? values[0] : undefined;

/** Small makers share prefixes that end in 9, and go on in positions 12 to 14. */
const prefixOf = (vin: string) => vin.slice(0, 3) + (vin[2] === '9' ? vin.slice(11, 14) : '');

export type Vpic = ReturnType<typeof openVpic>;

export function openVpic() {
  if (!existsSync(VPIC_PATH)) {
    throw new Error(`${VPIC_PATH} does not exist. Run "npm run build -w server" to create it.`);
  }
  const db = new Sqlite(VPIC_PATH, { readonly: true });
  const makes = db.prepare<[string], string>('SELECT makeName FROM makes WHERE prefix = ?').pluck();
  const facts = db.prepare<[string, number, string], Fact>(
    `SELECT field, value, makeName FROM schemes JOIN patterns ON schemeId = schemes.id
     WHERE prefix = ? AND ? BETWEEN yearFrom AND yearTo AND ? GLOB shape`,
  );
  return {
    makes: (vin: string) => makes.all(prefixOf(vin)),
    facts: (vin: string, year: number) =>
      facts.all(prefixOf(vin), year, `${vin.slice(3, 8)}|${vin.slice(9)}`),
    close: () => db.close(),
  };
}
