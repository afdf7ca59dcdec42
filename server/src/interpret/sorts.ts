import { phraseTable } from '../language/phrasebook';
import { createPhraseReader } from './reader';

const sharedPhrases = {
  priceAsc: [
    'cheapest, cheapest first, cheap, affordable, least expensive, not expensive, lowest price',
    'lowest priced, lowest price first, low price, low budget, best price, low to high',
    'ارخص, ارخص شي, رخيص, رخيصة, اقل سعر, اقل سعرا, مب غالي, مو غالي',
  ],
  priceDesc: [
    'most expensive, most expensive first, priciest, highest price, highest priced, high to low',
    'اغلى, اعلى سعر, اعلى سعرا',
  ],
  newest: [
    'newest first, latest first, most recent, recent, newest ads, latest ads, new ads, new listings',
    'newest listings, latest listings, newly listed, just listed, recently listed, recently added',
    'احدث الاعلانات, اخر الاعلانات, اجدد الاعلانات, احدث اعلانات, اعلانات جديدة',
  ],
};
const NEWEST = ['newest, latest', 'احدث, اجدد'];

export const readCarSort = createPhraseReader(
  phraseTable({
    ...sharedPhrases,
    mileageAsc: [
      'lowest mileage, lowest mileage first, lowest milage, lowest km, lowest kms, least mileage',
      'least km, least kms, least driven',
      'اقل ممشى, اقل عداد',
    ],
    yearDesc: [
      ...NEWEST,
      'new model, latest model, newest model',
      'اخر موديل, موديل حديث, موديل جديد',
    ],
  }),
  sort => ({ sort }),
);

export const readPlateSort = createPhraseReader(
  phraseTable({
    ...sharedPhrases,
    newest: [...sharedPhrases.newest, ...NEWEST],
    digitsAsc: ['shortest, short, fewest digits, least digits', 'اقصر, قصير, اقل خانات'],
  }),
  sort => ({ sort }),
);
