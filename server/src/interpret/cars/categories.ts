import { phraseTable } from '../../language/phrasebook';
import { createPhraseReader } from '../reader';
import type { CarDraft } from './draft';

// Phrases that name a class of cars. As keywords they would match few descriptions.

const LOW_MILEAGE_KM = 60_000;

const draftsByCategory = {
  family: { defaults: [{ bodyTypes: ['suv', 'van', 'wagon'] }] },
  sports: { defaults: [{ bodyTypes: ['coupe', 'convertible'] }] },
  small: { defaults: [{ bodyTypes: ['hatchback'] }] },
  lowMileage: { defaults: [{ mileageMax: LOW_MILEAGE_KM }] },
  fourByFour: { is4x4: true },
  offRoad: { defaults: [{ drives: ['all'] }] },
  twoWheelDrive: { drives: ['front', 'rear'] },
  twoSeats: { seatCounts: [2] },
  fairPrice: { priceRatings: ['good', 'fair'] },
} satisfies Record<string, CarDraft>;

const categories = phraseTable<keyof typeof draftsByCategory>({
  family: ['family, family car, family cars', 'عائلية, عائلي, للعائلة'],
  sports: ['sports car, sports cars, sport car, sport cars, sporty', 'رياضية'],
  small: ['small car, small cars', 'سيارة صغيرة, سيارات صغيرة, موتر صغير'],
  lowMileage: [
    'low mileage, low milage, low millage, low miles, low km, low kms, less km, less kms, less driven',
    'ممشى قليل, ممشاها قليل, ممشاه قليل, قليلة الممشى, قليل الممشى, عداد قليل, ماشي قليل',
  ],
  fourByFour: ['4x4, 4×4, 4*4, 4 by 4, four by four', 'دفع رباعي, فورويل'],
  offRoad: ['off road, off roader, off roading, for desert, dune bashing', 'للبر, للتطعيس, للطعوس'],
  twoWheelDrive: ['2WD, 4x2, two wheel drive, 2 wheel drive', 'دفع ثنائي'],
  twoSeats: ['مقعدان, مقعدين, راكبين'],
  fairPrice: [
    'fair price, fair deal, fairly priced, reasonable price, not overpriced',
    'سعر عادل, سعر معقول, سعر مناسب',
  ],
});

/** "Family car", "ممشى قليل", "4x4". */
export const readCategory = createPhraseReader(
  categories,
  (name): CarDraft => draftsByCategory[name],
);
