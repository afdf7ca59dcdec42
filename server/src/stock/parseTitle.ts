import { limits } from '@sikka/contract/limits';
import { plainDigits } from '@sikka/contract/text';
import type { Catalogue } from '../catalogue/catalogue';
import { isEveryday } from '../language/everyday';
import { listTerms } from '../language/glossary';

export type TitleParts = Partial<Record<'year' | 'makeName' | 'modelName' | 'trimName', string>> & {
  /** True if the title is an ad's headline, of which only catalogue names were kept. */
  isHeadline?: boolean;
};

/** A title with more unknown words than this is a headline, not a name with a trim. */
const MAX_TRIM_WORDS = 3;
const MAX_TITLE_LENGTH = 200;

const conditionSpellings = listTerms('condition').flatMap(term => term.spellings);
const CONDITION_PREFIX = new RegExp(`^(?:${conditionSpellings.join('|')})\\s+`, 'i');

export const isYearText = (text: string) => /^(19|20)\d\d$/.test(plainDigits(text));

const splitWords = (text: string) => text.split(/\s+/).filter(Boolean);
const omitYears = (text: string) => splitWords(text).filter(word => !isYearText(word));

/** True for a text such as "Audi S3/RS3". */
export function namesTwoModels(catalogue: Catalogue, text: string) {
  const options = { correctsSpelling: false };
  const { model, leftover } = catalogue.resolveName(text, options);
  if (!model || !leftover) return false;
  const otherCar = catalogue.resolveName(`${model.makeName} ${leftover}`, options);
  // A trim such as VXR implies a model only when it stands alone.
  const isTrim = otherCar.variant?.kind === 'distinctive';
  return !!otherCar.model && otherCar.model !== model && !isTrim;
}

/** Splits "Used Nissan Patrol 2020" or "نيسان باترول 2020". Unknown names are kept as typed. */
export function parseTitle(
  catalogue: Catalogue,
  title: string,
  { isHeadline, correctsSpelling }: { isHeadline: boolean; correctsSpelling: boolean },
): TitleParts {
  const text = title.slice(0, MAX_TITLE_LENGTH).replace(CONDITION_PREFIX, '');
  const car = catalogue.resolveName(text, { correctsSpelling });
  const { make, model, variant } = car;
  // The year is looked for outside the model's name, so that a Peugeot 2008 keeps its name.
  const [firstYear, otherYear] = new Set(splitWords(car.trimText).filter(isYearText));
  const year = otherYear ? undefined : firstYear;
  const otherText = omitYears(car.trimText).join(' ');
  const unknownWords = omitYears(car.leftover);
  const names = car.isAmbiguous ? {} : { makeName: make?.name, modelName: model?.name };

  if (isHeadline || unknownWords.length > MAX_TRIM_WORDS || otherText.length > limits.nameLength) {
    if (namesTwoModels(catalogue, text))
      return { makeName: names.makeName, year, isHeadline: true };
    return { ...names, year, trimName: variant?.name, isHeadline: true };
  }

  // An unknown first word is the make, so that an unlisted make's X5 is not read as a BMW.
  const [firstWord = '', ...laterWords] = omitYears(text);
  const isMakeUnlisted =
    firstWord === unknownWords[0] &&
    !isEveryday(firstWord.toLowerCase()) &&
    !laterWords.some(word => make && catalogue.findMake(word) === make);
  if (isMakeUnlisted && year && laterWords.length > 0) {
    return { year, makeName: firstWord, modelName: laterWords.join(' ') };
  }

  if (!names.makeName) return { year };
  return { ...names, year, [model ? 'trimName' : 'modelName']: otherText };
}
