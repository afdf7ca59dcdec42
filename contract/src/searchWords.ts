import type { Generation, Make, Model, Named } from './catalogue';
import { equipment } from './equipment';
import { carChoiceFilters, type Search } from './filters';
import { formatAed, formatKm, formatNumber } from './format';
import { NO_CODE } from './plates';
import {
  chosenModels,
  listVariants,
  modelsWithin,
  toggled,
  withoutFilters,
  type AnyFilters,
  type FilterName,
  type FilterValue,
  type ListFilter,
} from './searchEdits';
import { MAX_SEAT_COUNT } from './specFilters';
import { labelOf, type Choice, type Language, type Topic } from './vocabulary';

/** Every filter that picks from the vocabulary, with its topic. */
export const choiceFilters = {
  ...carChoiceFilters,
  drives: 'drive',
  priceRatings: 'priceRating',
  licences: 'licence',
  emirates: 'emirate',
  plateTypes: 'plateType',
  patterns: 'platePattern',
} as const;

// Each _ stands for a value. The marks around an Arabic number keep 12?21 in its own order.
const phrases = {
  car: { en: 'All cars', ar: 'كل السيارات' },
  plate: { en: 'All plates', ar: 'كل اللوحات' },
  priceFrom: { en: 'from _', ar: 'من _' },
  priceTo: { en: 'up to _', ar: 'حتى _' },
  priceRange: { en: 'AED _ to _', ar: 'من _ إلى _ درهم' },
  yearFrom: { en: '_ or newer', ar: 'موديل _ فأحدث' },
  yearTo: { en: '_ or older', ar: 'موديل _ فأقدم' },
  yearRange: { en: '_ to _', ar: 'من _ إلى _' },
  mileageMax: { en: 'up to _', ar: 'حتى _' },
  monthlyMax: { en: 'up to _ a month', ar: 'حتى _ شهريًا' },
  powerFrom: { en: 'from _', ar: 'من _' },
  powerTo: { en: 'up to _', ar: 'حتى _' },
  powerRange: { en: '_ to _ hp', ar: 'من _ إلى _ حصان' },
  power: { en: '_ hp', ar: '_ حصان' },
  accelerationMax: { en: '0–100 within _ s', ar: 'التسارع إلى 100 خلال _ ث' },
  excludedMakes: { en: 'not _', ar: 'باستثناء _' },
  manyExcludedMakes: { en: 'not _ or _ more', ar: 'باستثناء _ و_ غيرهما' },
  // Arabic has one term for the SUV body, the drive and the equipment, so these say which it is.
  drives: { en: '_', ar: 'نظام _' },
  equipment: { en: '_', ar: 'مع _' },
  unnamedGeneration: { en: 'one generation', ar: 'جيل محدد' },
  sellerId: { en: 'from one seller', ar: 'من بائع محدد' },
  namedSeller: { en: 'from _', ar: 'من _' },
  plateTypes: { en: '_ plates', ar: 'لوحات _' },
  codes: { en: 'code _', ar: 'الرمز _' },
  noCode: { en: 'no code', ar: 'بدون رمز' },
  number: { en: 'number _', ar: 'الرقم \u2066_\u2069' },
  contains: { en: 'contains _', ar: 'يحتوي على _' },
  startsWith: { en: 'starts with _', ar: 'يبدأ بـ _' },
  endsWith: { en: 'ends with _', ar: 'ينتهي بـ _' },
  text: { en: '“_”', ar: '«_»' },
};

const COMMA = { en: ', ', ar: '، ' };
/** More excluded makes than this, as in "no Chinese cars", are a single part. */
const MAX_EXCLUDED_MAKE_PARTS = 3;
const DIGIT_COUNTS_AR = ['أحادي', 'ثنائي', 'ثلاثي', 'رباعي', 'خماسي'];

export const digitCountLabel = (count: number, language: Language) =>
  (language === 'ar' && DIGIT_COUNTS_AR[count - 1]) || (count > 1 ? `${count} digits` : '1 digit');

export function formatSeatCount(count: number, language: Language) {
  const isOpenEnded = count === MAX_SEAT_COUNT;
  if (language === 'en') return count === 1 ? '1 seat' : `${count}${isOpenEnded ? '+' : ''} seats`;
  return ['مقعد واحد', 'مقعدان'][count - 1] ?? `${count} مقاعد${isOpenEnded ? ' فأكثر' : ''}`;
}

export const formatCylinderCount = (count: number, language: Language) =>
  language === 'ar' ? `${count} سلندر` : `${count} cylinder${count === 1 ? '' : 's'}`;

export const generationLabel = ({ name, yearFrom, yearTo }: Generation) =>
  `${name} (${yearFrom}${yearTo ? `–${yearTo}` : '+'})`;

/** Names such as iX, i8 and e-tron keep their small letter. */
const capitalised = (words: string) =>
  words.replace(/^[a-z](?=[a-z])/, first => first.toUpperCase());

/** A name that the catalogue lacks stays as it was typed. */
const nameAmong = (entries: Named[], name: string, language: Language) =>
  (language === 'ar' && entries.find(entry => entry.name === name)?.nameAr) || name;

interface SearchPart {
  filter: FilterName;
  /** As it reads inside a line. */
  words: string;
  /** As it reads alone. */
  label: string;
  /** The search with this part removed. */
  without(): Search;
}

/** A search in words, one part for each thing that can be taken out of it. */
export function searchParts(
  search: Search,
  language: Language,
  catalogue: Make[],
  sellerName?: string,
): SearchPart[] {
  const filters: AnyFilters = search.filters;
  const models = filters.models || filters.generations ? modelsWithin(filters, catalogue) : [];

  const say = (phrase: keyof typeof phrases, ...values: FilterValue[]) =>
    phrases[phrase][language].replace(/_/g, () => String(values.shift()));

  const part = (filter: FilterName, words: string, without: () => Search) => [
    { filter, words, label: capitalised(words), without },
  ];

  function each<Name extends ListFilter>(
    name: Name,
    word: (value: NonNullable<AnyFilters[Name]>[number]) => string,
  ) {
    return [...new Set(filters[name] as Parameters<typeof word>[0][] | undefined)].flatMap(value =>
      part(name, word(value), () => toggled(search, name, value, catalogue)),
    );
  }

  const choices = (name: keyof typeof choiceFilters) =>
    each(name, (value: Choice<Topic>) => labelOf<Topic>(choiceFilters[name], value, language));

  function single<Name extends Exclude<FilterName & keyof typeof phrases, ListFilter>>(
    name: Name,
    word: (value: NonNullable<AnyFilters[Name]>) => string = String,
  ) {
    const value = filters[name];
    if (value === undefined || value === '') return [];
    return part(name, say(name, word(value)), () => withoutFilters(search, [name]));
  }

  function range(of: 'price' | 'year' | 'power', alone: (bound: number) => string, paired = alone) {
    const [low, high] = [`${of}From`, `${of}To`] as const;
    const { [low]: from, [high]: to } = filters;
    if (from === undefined || to === undefined) {
      return [...single(low, alone), ...single(high, alone)];
    }
    const words = from === to ? alone(from) : say(`${of}Range`, paired(from), paired(to));
    return part(low, words, () => withoutFilters(search, [low, high]));
  }

  function generation(id: string) {
    const found = models.flatMap(model => model.generations).find(entry => entry.id === id);
    if (!found) return say('unnamedGeneration');
    const model = filters.models?.length ? '' : `${nameAmong(models, found.modelName, language)} `;
    return model + generationLabel(found);
  }

  function describeExcludedMakes(): SearchPart[] {
    const formatMake = (name: string) => nameAmong(catalogue, name, language);
    const names = (filters.excludedMakes ?? []).map(formatMake);
    if (names.length <= MAX_EXCLUDED_MAKE_PARTS) {
      return each('excludedMakes', name => say('excludedMakes', formatMake(name)));
    }
    const firstNames = names.slice(0, 2).join(COMMA[language]);
    return [
      {
        filter: 'excludedMakes',
        words: say('excludedMakes', names.join(COMMA[language])),
        label: capitalised(say('manyExcludedMakes', firstNames, names.length - 2)),
        without: () => withoutFilters(search, ['excludedMakes']),
      },
    ];
  }

  return [
    filters.sellerId && sellerName
      ? part('sellerId', say('namedSeller', sellerName), () => withoutFilters(search, ['sellerId']))
      : single('sellerId'),
    each('makes', name => nameAmong(catalogue, name, language)),
    each('models', name => nameAmong(models, name, language)),
    each('generations', generation),
    each('variants', name => nameAmong(listVariants(filters, catalogue), name, language)),
    describeExcludedMakes(),
    choices('emirates'),
    each('plateTypes', type => say('plateTypes', labelOf('plateType', type, language))),
    each('codes', code => (code === NO_CODE ? say('noCode') : say('codes', code))),
    ...(['number', 'contains', 'startsWith', 'endsWith'] as const).map(name => single(name)),
    each('digitCounts', count => digitCountLabel(count, language)),
    choices('patterns'),
    single('text'),
    range('year', String),
    range('price', price => formatAed(price, language), formatNumber),
    single('monthlyMax', payment => formatAed(payment, language)),
    choices('priceRatings'),
    single('mileageMax', mileage => formatKm(mileage, language)),
    ...(Object.keys(carChoiceFilters) as (keyof typeof carChoiceFilters)[]).map(choices),
    choices('licences'),
    each('seatCounts', count => formatSeatCount(count, language)),
    each('cylinderCounts', count => formatCylinderCount(count, language)),
    each('drives', drive => say('drives', labelOf('drive', drive, language))),
    range('power', power => say('power', formatNumber(power)), formatNumber),
    single('accelerationMax'),
    each('equipment', key => say('equipment', equipment[key][language])),
  ].flat();
}

/** "Patrol Safari, Patrol Nismo" or "G 63". Just the model when none of its variants is chosen. */
function formatModel(model: Model, variantNames: string[], language: Language) {
  const localize = ({ name, nameAr }: Named) => (language === 'ar' && nameAr) || name;
  const names = model.variants
    .filter(({ name }) => variantNames.includes(name))
    .map(variant =>
      (variant.kind === 'badge' ? [variant] : [model, variant]).map(localize).join(' '),
    );
  return names.join(COMMA[language]) || localize(model);
}

/** "BMW X5, X6": the makes, models and variants sought. Empty where the search names none. */
export function searchSubject(search: Search, language: Language, catalogue: Make[]) {
  const { makes = [], models = [], variants = [] }: AnyFilters = search.filters;
  const makeName = (name: string) => nameAmong(catalogue, name, language);
  if (!models.length) return makes.map(makeName).join(COMMA[language]);

  const known = chosenModels(search.filters, catalogue);
  const makeOf = (name?: string) =>
    makes.length > 1 ? known.find(model => model.name === name)?.makeName : makes[0];
  const narrowedMakes = models.map(makeOf);
  const wholeMakes = narrowedMakes.includes(undefined)
    ? []
    : makes.filter(
        make => !narrowedMakes.includes(make) && !known.some(each => each.makeName === make),
      );
  return models
    .map((name, at) => {
      const make = makeOf(name);
      const entry = known.find(each => each.name === name);
      const model = entry ? formatModel(entry, variants, language) : name;
      const isSaid = at > 0 && make === makeOf(models[at - 1]);
      return make && !isSaid ? `${makeName(make)} ${model}` : model;
    })
    .concat(wholeMakes.map(makeName))
    .join(COMMA[language]);
}

/** "BMW X5 · up to AED 120,000". */
export function searchLine(
  search: Search,
  language: Language,
  catalogue: Make[],
  sellerName?: string,
) {
  const byFilter = new Map<FilterName, string[]>();
  const variantsInSubject = listVariants(search.filters, catalogue);
  for (const { filter, words } of searchParts(search, language, catalogue, sellerName)) {
    if (filter === 'makes' || filter === 'models') continue;
    const isInSubject = variantsInSubject.some(({ name, nameAr }) =>
      [name, nameAr].includes(words),
    );
    if (filter === 'variants' && isInSubject) continue;
    byFilter.set(filter, [...(byFilter.get(filter) ?? []), words]);
  }
  const groups = [...byFilter.values()].map(words => words.join(COMMA[language]));
  const line = [searchSubject(search, language, catalogue), ...groups].filter(Boolean).join(' · ');
  return capitalised(line) || phrases[search.kind][language];
}
