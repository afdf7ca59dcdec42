import { carChoiceFilters, type CarFilters } from '@sikka/contract/filters';
import type { Catalogue } from '../../catalogue/catalogue';
import { choiceReaders } from '../choices';
import { adTalk, equipmentNames } from '../../language/everyday';
import { isWholeIn, phraseList, phraseTable } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import { readAll, readFiller, type Reader } from '../reader';
import { readAccidents } from './accidents';
import { readCategory, readMakeCountry } from './categories';
import { nameReaders } from './names';
import { readQuantity, readShortenedYear, readUnused } from './quantities';
import { readArabicTrimName } from './trims';

// Accidents have a reader of their own, which is stricter about denials.
export const carChoices = choiceReaders(
  Object.fromEntries(
    Object.entries(carChoiceFilters).filter(([, topic]) => topic !== 'accidentHistory'),
  ),
);
const colours = choiceReaders({ colors: 'color' });

const towns = phraseTable({
  abuDhabi: ['mussafah, musaffah, madinat zayed, ruwais', 'مصفح, مدينة زايد, الرويس'],
  dubai: ['hatta', 'حتا'],
  sharjah: [
    'khor fakkan, kalba, dhaid, al dhaid, dibba al hisn',
    'خورفكان, كلباء, الذيد, دبا الحصن',
  ],
  ajman: ['masfout', 'مصفوت'],
  ummAlQuwain: ['falaj al mualla', 'فلج المعلا'],
  rasAlKhaimah: ['al rams', 'الرمس'],
  fujairah: ['dibba', 'دبا'],
});

/** A town is listed under its emirate. */
const readTown: Reader<CarFilters> = words => {
  const town = towns.at(words);
  return town && { length: town.length, filters: { cities: town.meanings } };
};

const partsAfterColour = phraseList(
  'interior, inside, leather, seats, roof, rims, wheels, edition, badge',
);
const partsBeforeColour = phraseList(
  'interior, inside',
  'داخل, داخلي, داخلية, جلد, مقاعد, فرش, سقف',
);

/** "Red interior" and "داخل بيج" are not the colour of the car. */
const readColouredPart: Reader<CarFilters> = words => {
  const colour = colours.choiceAt(words);
  const first = colour ?? partsBeforeColour.at(words);
  const rest = words.slice(first?.length);
  const second = first && (colour ? partsAfterColour.at(rest) : colours.choiceAt(rest));
  return second && { length: first.length + second.length };
};

const equipment = phraseList(...equipmentNames);

/** Keeps "smart key" and "automatic climate control" from being read word by word. */
const readAdTalk: Reader<CarFilters> = words =>
  equipment.at(words) ?? adTalk.at(words, isWholeIn(words));

/** Beside a pickup, "4x4" tells the drive and not the body. */
function withoutDriveAsBody(catalogue: Catalogue, filters: CarFilters): CarFilters {
  const { bodyTypes = [], ...others } = filters;
  const { makes = [], models = [] } = filters;
  const named = makes.flatMap(make =>
    models.map(model => catalogue.findModel(make, model)?.bodyType),
  );
  if (![...bodyTypes, ...named].includes('pickup')) return filters;
  const kept = bodyTypes.filter(body => body !== 'suv');
  return kept.length > 0 ? { ...others, bodyTypes: kept } : others;
}

export function readCarSearch(catalogue: Catalogue, words: Word[]) {
  const names = nameReaders(catalogue);
  const filters = readAll<CarFilters>(words, [
    readAccidents,
    ...names.exact,
    readArabicTrimName,
    readMakeCountry,
    readCategory,
    readQuantity,
    readShortenedYear,
    readUnused,
    readColouredPart,
    carChoices.readChoice,
    carChoices.readDeniedChoice,
    readTown,
    readAdTalk,
    readFiller,
    carChoices.readMisspeltChoice,
    names.readMisspeltName,
  ]);
  return withoutDriveAsBody(catalogue, filters);
}
