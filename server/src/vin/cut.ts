import Sqlite from 'better-sqlite3';
import { setImmediate as nextTurn } from 'node:timers/promises';

// vPIC's vehicle types 2, 3, 5, 7 and 10 are cars, trucks, buses, SUVs and bare chassis.
const TABLES = `
  CREATE TABLE makes (prefix TEXT, makeName TEXT, PRIMARY KEY (prefix, makeName)) WITHOUT ROWID;
  INSERT OR IGNORE INTO makes
  SELECT Wmi, Make.Name
  FROM Wmi JOIN Wmi_Make link ON WmiId = Wmi.Id JOIN Make ON Make.Id = link.MakeId
  WHERE VehicleTypeId IN (2, 3, 5, 7, 10);

  CREATE TABLE schemes AS
  SELECT Wmi AS prefix, VinSchemaId AS id, YearFrom AS yearFrom, coalesce(YearTo, 9999) AS yearTo
  FROM Wmi JOIN Wmi_VinSchema ON WmiId = Wmi.Id
  WHERE Wmi IN (SELECT prefix FROM makes);
  CREATE INDEX schemesByPrefix ON schemes (prefix, yearFrom, yearTo, id);
  CREATE INDEX schemesById ON schemes (id);

  CREATE TEMP TABLE elements (id INTEGER PRIMARY KEY, field TEXT);
  INSERT INTO elements VALUES
    (28, 'model'), (34, 'series'), (38, 'trim'), (5, 'body'), (11, 'cc'), (13, 'litres'),
    (24, 'fuel'), (66, 'secondFuel');

  CREATE TEMP TABLE names (element INTEGER, id INTEGER, name, makeName, PRIMARY KEY (element, id));
  INSERT OR IGNORE INTO names
  SELECT 28, Model.Id, Model.Name, Make.Name
  FROM Model JOIN Make_Model ON ModelId = Model.Id JOIN Make ON Make.Id = MakeId
  UNION ALL SELECT 5, Id, Name, NULL FROM BodyStyle
  UNION ALL SELECT column1, Id, Name, NULL FROM FuelType, (VALUES (24), (66));

  CREATE TABLE patterns (
    schemeId INTEGER, id INTEGER, shape TEXT, field TEXT, value TEXT, makeName TEXT,
    PRIMARY KEY (schemeId, id)
  ) WITHOUT ROWID;`;

const PATTERNS = `
  INSERT OR IGNORE INTO patterns
  SELECT VinSchemaId, Pattern.Id, replace(Keys, '*', '?') || '*', field,
    trim(coalesce(name, AttributeId)), makeName
  FROM Pattern
  JOIN elements ON elements.id = ElementId
  LEFT JOIN names ON element = ElementId AND names.id = CAST(AttributeId AS INTEGER)
  WHERE Pattern.rowid > ? AND Pattern.rowid <= ? AND VinSchemaId IN (SELECT id FROM schemes)`;

/** Changes whenever the cut would come out differently from the same source. */
export const RECIPE = TABLES + PATTERNS;

const ROWS_PER_TURN = 5000;

/** Copies what decodes cars out of vPIC, a slice at a time so that requests are served meanwhile. */
export async function cutVpic(source: string, target: string) {
  const db = new Sqlite(target);
  try {
    db.prepare('ATTACH ? AS vpic').run(source);
    // Small page caches, since the process would keep the memory of large ones.
    db.pragma('main.cache_size = -2000');
    db.pragma('vpic.cache_size = -2000');
    db.pragma('temp_store = MEMORY');
    db.exec(`BEGIN; ${TABLES}`);

    const copy = db.prepare(PATTERNS);
    const lastRow = db.prepare('SELECT max(rowid) FROM Pattern').pluck().get() as number;
    for (let row = 0; row < lastRow; row += ROWS_PER_TURN) {
      await nextTurn();
      copy.run(row, row + ROWS_PER_TURN);
    }
    db.exec('COMMIT');
  } finally {
    db.close();
  }
}
