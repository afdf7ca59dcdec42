import type { CarFilters } from '@sikka/contract/filters';
import { commaList, phraseList, phraseTable } from '../../language/phrasebook';
import type { Reader } from '../reader';

// Phrases that name a class of cars. As keywords they would match few descriptions.

const LOW_MILEAGE_KM = 60_000;

const filtersByCategory = {
  family: { bodyTypes: ['suv', 'van', 'wagon'] },
  sports: { bodyTypes: ['coupe', 'convertible'] },
  small: { bodyTypes: ['hatchback'] },
  lowMileage: { mileageMax: LOW_MILEAGE_KM },
} satisfies Record<string, CarFilters>;

const categories = phraseTable<keyof typeof filtersByCategory>({
  family: ['family car, family cars', 'سيارة عائلية, سيارات عائلية, موتر عائلي'],
  sports: ['sports car, sports cars, sport car, sport cars', 'سيارة رياضية, سيارات رياضية'],
  small: ['small car, small cars', 'سيارة صغيرة, سيارات صغيرة, موتر صغير'],
  lowMileage: [
    'low mileage, low milage, low km, low kms, less driven',
    'ممشى قليل, ممشاها قليل, قليلة الممشى, قليل الممشى, عداد قليل',
  ],
});

/** "Family car", "ممشى قليل". An explicit mileage earlier in the text takes precedence. */
export const readCategory: Reader<CarFilters> = (words, { filters }) => {
  const match = categories.at(words);
  if (!match) return undefined;
  const [category] = match.meanings;
  const isOverridden = category === 'lowMileage' && filters.mileageMax !== undefined;
  return { length: match.length, filters: isOverridden ? {} : filtersByCategory[category] };
};

/** The most traded makes of each country, in the catalogue's spelling. */
const makesByCountry = {
  japan: 'Toyota, Nissan, Lexus, Mitsubishi, Honda, Infiniti, Mazda, Suzuki, Subaru, Isuzu',
  germany: 'Mercedes-Benz, BMW, Porsche, Audi, Volkswagen, Opel',
  korea: 'Hyundai, Kia, Genesis, SsangYong',
  usa: 'Ford, Chevrolet, Jeep, Dodge, GMC, Tesla, Cadillac, Lincoln, Ram, Chrysler',
  china: 'MG, Jetour, Geely, Changan, Chery, BYD, Haval, GAC, Tank, Hongqi, Exeed, BAIC',
};

const nationalities = phraseTable<keyof typeof makesByCountry>({
  japan: ['japanese', 'يابانية'],
  germany: ['german', 'المانية'],
  korea: ['korean', 'كورية'],
  usa: ['american', 'امريكية'],
  china: ['chinese', 'صينية'],
});

const englishCarNouns = phraseList('car, cars, brand, brands, make, makes');
const arabicCarNouns = phraseList('سيارة, سيارات, مواتر, ماركة, ماركات');

/** "German cars" and "سيارات صينية" mean makes. Without the noun, a nationality means specs. */
export const readMakeCountry: Reader<CarFilters> = words => {
  const isArabicOrder = !!arabicCarNouns.at(words);
  if (!isArabicOrder && !englishCarNouns.at(words.slice(1))) return undefined;
  const nationality = nationalities.at(isArabicOrder ? words.slice(1) : words);
  if (!nationality) return undefined;
  return { length: 2, filters: { makes: commaList(makesByCountry[nationality.meanings[0]]) } };
};
