import { choicesOf } from '@sikka/contract/vocabulary';
import { popularModels } from '../samples/carModels';
import { seeded } from '../samples/random';

/** A trader's stock for tests and benchmarks. The same `seed` gives the same cars. */
export function generateCars(carCount: number, seed: string) {
  const random = seeded(seed);
  const firstSerial = random.integer(10_000_000, 90_000_000);
  return Array.from({ length: carCount }, (_, index) => {
    const [, makeName, modelName, trimName, , engineL, years, , vinPrefix] =
      random.pick(popularModels);
    return {
      vin: `${vinPrefix}0${firstSerial + index}`,
      stockNumber: `S-${firstSerial + index}`,
      makeName,
      modelName,
      trimName,
      year: random.integer(...years),
      priceAed: random.integer(40, 600) * 500,
      mileageKm: random.integer(0, 250) * 1000,
      bodyType: random.pick(choicesOf('bodyType')),
      fuel: random.pick(['petrol', 'diesel', 'hybrid'] as const),
      transmission: random.pick(choicesOf('transmission')),
      engineL: engineL ?? 2,
      color: random.pick(choicesOf('color')),
      cylinders: random.pick([4, 6, 8]),
      powerHp: random.integer(100, 600),
      seats: random.pick([2, 5, 7]),
      drive: random.pick(choicesOf('drive')),
      city: random.pick(choicesOf('city')),
      regionalSpecs: random.pick(choicesOf('regionalSpecs')),
      accidentHistory: random.pick(choicesOf('accidentHistory')),
      serviceHistory: random.pick(choicesOf('serviceHistory')),
      warranty: random.pick(choicesOf('warranty')),
      description: random.pick([
        'One owner, 19" wheels; new tyres.',
        'Agency maintained.\nTwo keys.',
        'مالك واحد، صبغ الوكالة',
      ]),
    };
  });
}
