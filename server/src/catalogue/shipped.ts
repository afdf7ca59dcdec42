import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import type { Db } from '../core/db';
import { shippedPath } from '../shippedPath';

const rowsOf = (file: string) =>
  Papa.parse(readFileSync(shippedPath(`data/catalogue/${file}`), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;

export const loadShippedCatalogue = (db: Db) =>
  db.transaction(() => {
    for (const make of rowsOf('makes.csv')) {
      db.run(
        `INSERT INTO makes (name, nameAr, aliases) VALUES (:make, nullif(:nameAr, ''), :aliases)
         ON CONFLICT DO UPDATE SET nameAr = excluded.nameAr, aliases = excluded.aliases`,
        make,
      );
    }
    for (const model of rowsOf('models.csv')) {
      db.run(
        `INSERT INTO models (makeName, name, nameAr, aliases, bodyType)
         VALUES (:make, :model, nullif(:nameAr, ''), :aliases, nullif(:bodyType, ''))
         ON CONFLICT DO UPDATE
         SET nameAr = excluded.nameAr, aliases = excluded.aliases, bodyType = excluded.bodyType`,
        model,
      );
    }
  });
