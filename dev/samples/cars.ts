import type { CarFields } from '@sikka/contract/adFields';
import type { Choice } from '@sikka/contract/vocabulary';
import { checkDigitOf } from '../../server/src/vin/structure';
import { otherModels, popularModels, type CarModel } from './carModels';
import { ranges, type Look } from './pictures/looks';
import { askingPrice } from './prices';
import { seeded, type Random } from './random';

/** Ages and prices are as of this year, so the samples are the same whenever they are loaded. */
const PRICED_IN = 2027;

const VIN_YEARS_FROM_2010 = 'ABCDEFGHJKLMNPRSTV';

const yearlyLossByMake: Record<string, number> = {
  Toyota: 0.065,
  Lexus: 0.075,
  Porsche: 0.07,
  Nissan: 0.1,
  Ferrari: 0.04,
  Lamborghini: 0.05,
};
const USUAL_YEARLY_LOSS = 0.115;
const USUAL_KM_A_YEAR = 18_000;

/** Asking price over worth, for the first few popular cars: one too good to be true, bargains, hopefuls. */
const ODD_ASKS = [0.4, 0.85, 0.86, 0.87, 0.84, 0.88, 0.86, 0.87, 1.18, 1.22, 1.25, 1.2, 1.19];

/** The newest ads, which fill the home screen. */
const SHOP_WINDOW: [model: string, color: Choice<'color'>][] = [
  ['Land Cruiser', 'white'],
  ['X5', 'blue'],
  ['G-Class', 'green'],
  ['Mustang', 'orange'],
  ['E-Class', 'black'],
  ['911', 'yellow'],
  ['Range Rover', 'gold'],
  ['Camry', 'red'],
  ['Patrol', 'black'],
  ['Hilux', 'white'],
];

function fuelOf(trim: string, engineL: number | null): Choice<'fuel'> {
  if (engineL === null) return 'electric';
  if (trim.includes('Hybrid')) return 'hybrid';
  return trim.includes('Diesel') ? 'diesel' : 'petrol';
}

function history(age: number, vinPrefix: string, random: Random) {
  const builtInNorthAmerica = /^[1-5]/.test(vinPrefix);
  const imported = age > 2 && random.chance(builtInNorthAmerica ? 0.4 : 0.08);
  const origins = { J: 'japanese', K: 'korean', L: 'chinese', W: 'european' } as const;
  const origin = builtInNorthAmerica
    ? random.pick(['american', 'american', 'canadian'] as const)
    : Object.entries(origins).find(([letter]) => vinPrefix.startsWith(letter))?.[1];
  return {
    regionalSpecs: (imported && origin) || 'gcc',
    accidentHistory: random.chance(imported ? 0.4 : 0.1) ? 'minor' : 'none',
    serviceHistory: imported || random.chance(age * 0.04) ? 'partial' : 'full',
    warranty: !imported && age <= random.integer(2, 5) ? 'yes' : 'no',
  } satisfies Partial<CarFields>;
}

function generateVin(prefix: string, year: number, random: Random) {
  const plantAndSerial = `${random.integer(1, 9)}${random.integer(100_000, 999_999)}`;
  const vin = `${prefix}_${VIN_YEARS_FROM_2010[year - 2010]}${plantAndSerial}`;
  return vin.replace('_', checkDigitOf(vin));
}

function sampleCar(
  model: CarModel,
  random: Random,
  { askOverWorth = 1, color }: { askOverWorth?: number; color?: Choice<'color'> },
) {
  const [, makeName, modelName, trimName, shape, engineL, years, thousandsWhenNew, vinPrefix] =
    model;
  const year = random.integer(...years);
  const age = PRICED_IN - year;
  const usualKm = age * USUAL_KM_A_YEAR * Math.min(1, 300 / thousandsWhenNew);
  const mileageKm = Math.round((usualKm * random.between(0.55, 1.4)) / 500) * 500;
  const past = history(age, vinPrefix, random);
  const worth = [
    thousandsWhenNew * 950,
    (1 - (yearlyLossByMake[makeName] ?? USUAL_YEARLY_LOSS)) ** age,
    Math.exp((usualKm - mileageKm) / 400_000),
    past.regionalSpecs === 'gcc' ? 1 : 0.82,
    past.accidentHistory === 'none' ? 1 : 0.95,
    random.between(0.96, 1.04),
  ].reduce((product, factor) => product * factor);
  const look: Look = { shape, color: color ?? random.pick(ranges[shape].colors) };
  const fields = {
    vin: generateVin(vinPrefix, year, random),
    makeName,
    modelName,
    trimName,
    year,
    mileageKm,
    engineL,
    bodyType: ranges[shape].bodyType,
    fuel: fuelOf(trimName, engineL),
    transmission: /Manual|LC76|L200/.test(modelName + trimName) ? 'manual' : 'automatic',
    color: look.color,
    priceAed: askingPrice(worth * askOverWorth),
    ...past,
  } satisfies Partial<CarFields>;
  return { fields, look };
}

const onePerAd = (models: CarModel[]) =>
  models.flatMap(model => Array<CarModel>(model[0]).fill(model));

/** Newest first. */
export function sampleCars() {
  const random = seeded('cars');
  const stock = [...random.shuffled(onePerAd(popularModels)), ...onePerAd(otherModels)].map(
    (model, index) => sampleCar(model, random, { askOverWorth: ODD_ASKS[index] }),
  );
  const newest = SHOP_WINDOW.flatMap(([name, color]) => {
    const model = [...popularModels, ...otherModels].find(([, , modelName]) => modelName === name);
    return model ? sampleCar(model, random, { color }) : [];
  });
  return [...newest, ...random.shuffled(stock)];
}
