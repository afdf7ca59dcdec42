import type { CarFields } from '@sikka/contract/adFields';
import type { Language } from '@sikka/contract/vocabulary';
import type { Seller } from './people';
import { phrases } from './phrases';
import type { Random } from './random';

type Subject = keyof typeof phrases;

const LUXURY_FROM_AED = 130_000;

const paragraph = (subjects: (Subject | false)[], language: Language, random: Random) =>
  subjects.flatMap(subject => (subject ? random.pick(phrases[subject])[language] : [])).join(' ');

/** Says only what agrees with the ad's fields. */
export function describeCar(car: Partial<CarFields>, seller: Seller, random: Random) {
  const history: (Subject | false)[] = [
    `${seller.sellerType}Opening`,
    car.regionalSpecs === 'gcc' ? random.chance(0.7) && 'gcc' : 'imported',
    car.accidentHistory === 'none' ? random.chance(0.8) && 'unmarked' : 'repaired',
    car.serviceHistory === 'full' && 'serviced',
    car.warranty === 'yes' && 'warranty',
  ];
  const offer: (Subject | false)[] = [
    random.chance(0.8) &&
      (Number(car.priceAed) >= LUXURY_FROM_AED ? 'luxuryEquipment' : 'everydayEquipment'),
    random.chance(0.5) && 'upkeep',
    `${seller.sellerType}Closing`,
  ];
  return [history, offer]
    .map(subjects => paragraph(subjects, seller.writesIn, random))
    .join('\n\n');
}

export const describePlate = (seller: Seller, random: Random) =>
  paragraph([random.chance(0.8) && 'plateOpening', 'plateClosing'], seller.writesIn, random);
