import { readdirSync, readFileSync } from 'node:fs';
import { equipment } from '@sikka/contract/equipment';
import { foldName } from '@sikka/contract/text';
import { vocabulary } from '@sikka/contract/vocabulary';
import Papa from 'papaparse';

const folder = new URL('../../server/data/catalogue/', import.meta.url);
const parse = file =>
  Papa.parse(readFileSync(new URL(file, folder), 'utf8'), {
    delimiter: ',',
    header: true,
    skipEmptyLines: true,
  });

const trimFiles = readdirSync(new URL('trims', folder)).map(name => `trims/${name}`);
const makes = parse('makes.csv').data;
const models = parse('models.csv').data;
const trims = trimFiles.flatMap(file => parse(file).data);

const modelOf = row => `${row.make} ${row.model}`;
const generationOf = row => `${modelOf(row)} ${row.generation}`;
const trimOf = row => `${generationOf(row)} ${row.trim}`;
const itemsOf = cell => (cell ? cell.split('|') : []);
const repeatsIn = values => values.filter((value, index) => values.indexOf(value) !== index);
const spellingsOf = (name, row) =>
  [name, row.nameAr, ...itemsOf(row.aliases)].filter(Boolean).map(foldName);
const trimsWhere = isWrong => trims.filter(isWrong).map(trimOf);
const listModelsWhere = predicate => [...new Set(trims.filter(predicate).map(row => row.model))];
const outside = (value, min, max) => !(Number(value) >= min && Number(value) <= max);

const generations = new Map(trims.map(row => [generationOf(row), row]));

describe('the files', () => {
  test('have as many cells in each row as in the header', () => {
    const files = ['makes.csv', 'models.csv', ...trimFiles];
    expect(files.filter(file => parse(file).errors.length > 0)).toEqual([]);
  });

  test('keep the trims of a make in the file named after it', () => {
    const holdsAnotherMake = file =>
      parse(file).data.some(row => foldName(`trims/${row.make}.csv`) !== foldName(file));
    expect(trimFiles.filter(holdsAnotherMake)).toEqual([]);
  });

  test('cover the market', () => {
    expect(makes.length).toBeGreaterThanOrEqual(70);
    expect(models.length).toBeGreaterThanOrEqual(750);
    expect(new Set(trims.map(modelOf)).size).toBeGreaterThanOrEqual(800);
    expect(trims.length).toBeGreaterThanOrEqual(2500);
  });
});

describe('makes and models', () => {
  test('every make has an Arabic name', () => {
    expect(makes.filter(row => !/\p{Script=Arabic}/u.test(row.nameAr))).toEqual([]);
  });

  test('every make has models, and every model a listed make', () => {
    expect(new Set(models.map(row => row.make))).toEqual(new Set(makes.map(row => row.make)));
  });

  test('no spelling means two makes', () => {
    expect(repeatsIn(makes.flatMap(row => spellingsOf(row.make, row)))).toEqual([]);
  });

  test('no spelling means two models of one make', () => {
    const spellings = models.flatMap(row =>
      spellingsOf(row.model, row).map(spelling => `${row.make}: ${spelling}`),
    );
    expect(repeatsIn(spellings)).toEqual([]);
  });

  test('a usual body is one that the app can label', () => {
    expect(models.filter(row => row.bodyType && !vocabulary.bodyType[row.bodyType])).toEqual([]);
  });
});

describe('generations', () => {
  test('run forwards through believable years', () => {
    const isWrong = ({ yearFrom, yearTo }) =>
      outside(yearFrom, 1980, 2040) || (yearTo && outside(yearTo, Number(yearFrom), 2040));
    expect(trimsWhere(isWrong)).toEqual([]);
  });

  test('have the same years on each of their trims', () => {
    const yearsOf = row => `${row.yearFrom}-${row.yearTo}`;
    const differs = row => yearsOf(row) !== yearsOf(generations.get(generationOf(row)));
    expect(trimsWhere(differs)).toEqual([]);
  });

  test('share only a changeover year, apart from those that the Gulf sold side by side', () => {
    const all = [...generations.values()];
    const startsDuring = (newer, older) =>
      newer !== older &&
      modelOf(newer) === modelOf(older) &&
      Number(newer.yearFrom) >= Number(older.yearFrom) &&
      Number(newer.yearFrom) < Number(older.yearTo || Infinity);
    const overlaps = all.flatMap(older =>
      all
        .filter(newer => startsDuring(newer, older))
        .map(newer => `${generationOf(older)} and ${newer.generation}`),
    );
    expect(overlaps).toEqual(['Nissan Patrol Y61 and Y62', 'Nissan Sunny N17 and N18']);
  });
});

describe('trims', () => {
  test('belong to a listed model', () => {
    const listed = new Set(models.map(modelOf));
    expect(trimsWhere(row => !listed.has(modelOf(row)))).toEqual([]);
  });

  test('are named, and listed once', () => {
    expect(trimsWhere(row => !row.generation || !row.trim)).toEqual([]);
    expect(repeatsIn(trims.map(row => foldName(trimOf(row))))).toEqual([]);
  });

  test.each(['bodyType', 'fuel', 'transmission'])('have a %s that the app can label', topic => {
    expect(trimsWhere(row => !vocabulary[topic][row[topic]])).toEqual([]);
  });

  test('use every equipment key and no other, none of them twice', () => {
    const used = new Set(trims.flatMap(row => itemsOf(row.equipment)));
    expect(used).toEqual(new Set(Object.keys(equipment)));
    expect(trimsWhere(row => repeatsIn(itemsOf(row.equipment)).length > 0)).toEqual([]);
  });

  test.each([
    ['engineL', 0.6, 8.4],
    ['cylinders', 2, 16],
    ['powerHp', 50, 1600],
    ['accel0to100s', 1.9, 25],
    ['widthMm', 1450, 2250],
    ['seats', 2, 9],
    ['torqueNm', 80, 1800],
    ['kerbWeightKg', 750, 4200],
    ['batteryKwh', 3, 130],
    ['rangeKm', 20, 850],
  ])('have %s blank or between %d and %d', (column, min, max) => {
    expect(trimsWhere(row => row[column] && outside(row[column], min, max))).toEqual([]);
  });

  test.each([
    ['lengthMm', 2600, 6500, ['Sprinter', 'Rosa', 'Coaster']],
    [
      'heightMm',
      1100,
      2400,
      ['Transit', 'Sprinter', 'Rosa', 'Boxer', 'ProMaster', 'Master', 'Coaster'],
    ],
    ['wheelbaseMm', 1800, 4200, ['Sprinter']],
  ])('have %s blank or between %d and %d, except large vans', (column, min, max, exceptions) => {
    expect(listModelsWhere(row => row[column] && outside(row[column], min, max))).toEqual(
      exceptions,
    );
  });

  test.each([
    ['wheelbaseMm', 'lengthMm', 0.5, 0.72, []],
    ['widthMm', 'lengthMm', 0.3, 0.5, ['Sprinter', 'Rosa', 'Fortwo', 'Coaster']],
    [
      'engineL',
      'cylinders',
      0.25,
      0.85,
      ['Corvette', 'F-250', 'N-Series', 'Rosa', 'Canter', '2500', 'Coaster'],
    ],
    [
      'powerHp',
      'engineL',
      35,
      350,
      [
        'Leopard 5',
        'Leopard 8',
        'Caprice',
        'H-100',
        'G700',
        'Land Cruiser',
        'Land Cruiser 70',
        'Coaster',
        'U8',
        '9X',
      ],
    ],
    ['torqueNm', 'powerHp', 0.8, 3.2, []],
    ['kerbWeightKg', 'lengthMm', 0.2, 0.75, []],
    ['rangeKm', 'batteryKwh', 2, 11, []],
  ])('keep %s in proportion to %s, with known exceptions', (part, whole, min, max, exceptions) => {
    const isWrong = row => row[part] && row[whole] && outside(row[part] / row[whole], min, max);
    expect(listModelsWhere(isWrong)).toEqual(exceptions);
  });

  test('reach 100 km/h in a time that their power allows', () => {
    // Power times time follows a car's mass: about 1,100 for a city car, 3,000 for the heaviest SUVs.
    const isWrong = ({ powerHp, accel0to100s }) =>
      powerHp && accel0to100s && outside(powerHp * accel0to100s, 900, 3300);
    expect(listModelsWhere(isWrong)).toEqual(['Chiron', 'Leopard 8', 'G700', 'U8', '9X']);
  });

  test('have a blank drive or one that the app can label', () => {
    expect(trimsWhere(row => row.drive && !vocabulary.drive[row.drive])).toEqual([]);
  });

  test('list fourWheelDrive exactly when drive is "all"', () => {
    const isListed = row => itemsOf(row.equipment).includes('fourWheelDrive');
    expect(trimsWhere(row => isListed(row) !== (row.drive === 'all'))).toEqual([]);
  });

  test('have a battery or range only when electric or hybrid', () => {
    const hasTractionBattery = row => ['electric', 'hybrid'].includes(row.fuel);
    expect(trimsWhere(row => (row.batteryKwh || row.rangeKm) && !hasTractionBattery(row))).toEqual(
      [],
    );
  });

  test('have no engine or manual gearbox when electric', () => {
    const hasEngineParts = row => row.engineL || row.cylinders || row.transmission === 'manual';
    expect(trimsWhere(row => row.fuel === 'electric' && hasEngineParts(row))).toEqual([]);
  });
});
