import { latestModelYear } from '@sikka/contract/limits';
import { amountAt, type Amount } from './amounts';
import type { Found } from './phrasebook';
import {
  and,
  boundsAfter,
  boundsBefore,
  labels,
  leadingUnits,
  plausibleRanges,
  to,
  units,
  type Bound,
  type Measure,
} from './quantityWords';
import type { Word } from './words';

/** An amount or a range, with what the words around it say of it. */
export interface Quantity {
  length: number;
  first: Amount;
  second?: Amount;
  /** In a range, the number of words before the link. */
  firstLength?: number;
  bound?: Bound;
  /** From a word such as "budget". */
  label?: Measure;
  /** From a word such as "AED". */
  unit?: Measure;
  hasTrailingUnit?: boolean;
}

const FIRST_SEARCHED_YEAR = 1940;

export const isYear = ({ isBare, value }: Amount) =>
  isBare && value >= FIRST_SEARCHED_YEAR && value <= latestModelYear();

/** As prices and distances are written, unlike years and plates: 80k, 45000, 49999. */
export const isRounded = ({ isBare, value }: Amount) => !isBare || [0, 99].includes(value % 100);

const LONGEST_LEAD_IN = 5;

/** Whether `amount` can be of `measure`. A year such as 2019 is no instalment, though 2000 may be. */
function isPlausible(measure: Measure, amount: Amount) {
  const range = plausibleRanges[measure];
  if (!range) return true;
  const { value } = amount;
  return value >= range[0] && value <= range[1] && (!isYear(amount) || value <= 2000);
}

const findPlausible = (found: Found<Measure> | undefined, amount: Amount) =>
  found?.meanings.find(measure => isPlausible(measure, amount));

/** "AED" says less than "per month", in whichever order they come. */
const preferSpecific = (measure?: Measure, other?: Measure) =>
  measure === 'price' && (other === 'monthly' || other === 'downPayment')
    ? other
    : (measure ?? other);

/** An amount and the words that lead up to it: "price under AED 80k". */
function leadingUpAt(words: Word[], room = LONGEST_LEAD_IN): Quantity | undefined {
  const boundWords = boundsBefore.at(words);
  const labelWords = labels.at(words);
  const lead =
    boundWords ?? labelWords ?? units.at(words, found => leadingUnits.includes(found.meanings[0]));
  const rest = lead && room > 0 && leadingUpAt(words.slice(lead.length), room - 1);
  if (!rest) {
    const first = amountAt(words);
    return first && { length: first.length, first };
  }

  const quantity = { ...rest, length: lead.length + rest.length };
  if (boundWords) {
    const [bound] = boundWords.meanings;
    // The "from" of "from 0 to 100" is part of the label.
    const addsNothing =
      bound === 'connector' || (bound === 'about' && rest.bound) || rest.label === 'seconds';
    return addsNothing ? quantity : { ...quantity, bound };
  }
  const measure = findPlausible(lead as Found<Measure>, rest.first);
  if (!measure) return undefined;
  const source = labelWords ? 'label' : 'unit';
  return { ...quantity, [source]: preferSpecific(measure, rest[source]) };
}

/** Whether a unit between two amounts is the second's: "2019 AED 50,000", "price 70k km 90k". */
function isNextAmountsUnit({ first, label, unit }: Quantity, measure: Measure, after: Word[]) {
  const next = leadingUpAt(after);
  if (!next || isYear(next.first) || !['price', 'km', 'miles'].includes(measure)) return false;
  if (isYear(first) && first.value !== 2000) return true;
  if (units.at(after) || units.at(after.slice(next.length))) return false;
  const stated = unit ?? label;
  const isMoney = measure === 'price';
  const isStatedMoney = stated === 'price' || stated === 'monthly';
  return stated ? isStatedMoney !== isMoney : isMoney && !isRounded(first);
}

/** Adds "km" or "AED per month". */
function withUnits(quantity: Quantity, words: Word[]): Quantity {
  const rest = words.slice(quantity.length);
  const found = units.at(rest);
  const measure = findPlausible(found, quantity.second ?? quantity.first);
  if (!found || !measure || isNextAmountsUnit(quantity, measure, rest.slice(found.length))) {
    return quantity;
  }
  const unit = preferSpecific(measure, quantity.unit);
  if (quantity.hasTrailingUnit && quantity.unit !== 'price' && quantity.unit !== unit)
    return quantity;
  return withUnits(
    { ...quantity, length: quantity.length + found.length, unit, hasTrailingUnit: true },
    words,
  );
}

/** Adds the far end of "50-80k" or "between 2015 and 2018", if both ends measure one thing. */
function withRange(quantity: Quantity, words: Word[]): Quantity {
  const { first, bound, unit } = quantity;
  const rest = words.slice(quantity.length);
  const link = to.at(rest) ?? (bound === 'between' ? and.at(rest) : undefined);
  if (!link && bound !== 'between' && !/[-–—~]/.test(rest[0]?.gap ?? '')) return quantity;

  const afterLink = rest.slice(link?.length ?? 0);
  const start = leadingUpAt(afterLink);
  const end = start && withUnits({ label: quantity.label, ...start }, afterLink);
  if (
    !end ||
    end.bound ||
    (unit && end.unit && preferSpecific(unit, end.unit) !== preferSpecific(end.unit, unit))
  )
    return quantity;
  const endsInYear = isYear(end.first) || (isYear(first) && end.first.value < 100);
  const isMonthly = [end.unit, unit, quantity.label].includes('monthly');
  if (isYear(first) !== (endsInYear && !isMonthly) && first.value !== 2000) return quantity;

  const sharesScale = first.scale === 1 && first.value < 1000 && !(isMonthly && first.value >= 100);
  return {
    ...quantity,
    length: quantity.length + (link?.length ?? 0) + end.length,
    first: sharesScale ? { ...end.first, value: first.value * end.first.scale } : first,
    second: end.first,
    firstLength: quantity.length,
    unit: preferSpecific(end.unit, unit),
  };
}

/** Whether a word belongs to the next amount: not in "2018 and above under 80k" or "50k mileage 2019". */
export function leadsOn(words: Word[]) {
  const next = leadingUpAt(words);
  if (!next || (boundsBefore.at(words) && boundsBefore.at(words.slice(1)))) return false;
  return !isYear(next.first) || next.label === 'year' || next.bound === 'atLeast';
}

function findTrailingLabel({ first, unit }: Quantity, words: Word[]) {
  const found = labels.at(words);
  const measure = findPlausible(found, first);
  // A whole year takes its label only before a bound, which leaves "2022 Model Y" its name.
  if (isYear(first))
    return measure === 'year' && boundsAfter.at(words.slice(1)) ? found : undefined;
  // An amount that is plainly a price leaves "سعر جيد" its noun.
  const isRedundant = measure === 'price' && (!!unit || !first.isBare);
  return measure && !isRedundant ? found : undefined;
}

/** Adds "model" or "and above", unless those words lead up to another amount. */
function withAfterthoughts(quantity: Quantity, words: Word[]): Quantity {
  const rest = words.slice(quantity.length);
  const bound = quantity.bound ? undefined : boundsAfter.at(rest);
  const label = quantity.label ? undefined : findTrailingLabel(quantity, rest);
  const suffix = bound ?? label;
  if (!suffix || leadsOn(rest.slice(suffix.length - 1))) return quantity;
  return withAfterthoughts(
    {
      ...quantity,
      length: quantity.length + suffix.length,
      bound: quantity.bound ?? bound?.meanings[0],
      label: quantity.label ?? label?.meanings[0],
    },
    words,
  );
}

export function quantityAt(words: Word[]) {
  const start = leadingUpAt(words);
  const steps = [withUnits, withRange, withAfterthoughts, withUnits];
  return start && steps.reduce((quantity, step) => step(quantity, words), start);
}

/** What the words around a quantity say that it measures. */
export const getStatedMeasure = ({ unit, label }: Quantity) => preferSpecific(unit, label);

/** With no unit, "under 80" and "ماشي ١٢٠" count in thousands. */
export const createThousandsConverter =
  ({ unit }: Quantity) =>
  (value: number) =>
    !unit && value < 1000 ? value * 1000 : value;

/** The ends of a quantity, each put through `convert`. A lone amount is the most that will do. */
export function endsOf({ first, second, bound }: Quantity, convert = (value: number) => value) {
  const [one, other] = [first, second ?? first].map(({ value }) => Math.round(convert(value))) as [
    number,
    number,
  ];
  if (second) return { from: Math.min(one, other), to: Math.max(one, other) };
  return bound === 'atLeast' || bound === 'after' ? { from: one } : { to: one };
}
