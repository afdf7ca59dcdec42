import { latestModelYear } from '@sikka/contract/limits';
import { amountAt, type Amount } from './amounts';
import {
  and,
  boundsAfter,
  boundsBefore,
  labels,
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
  bound?: Bound;
  /** From a word such as "budget". */
  label?: Measure;
  /** From a word such as "AED". */
  unit?: Measure;
}

const FIRST_SEARCHED_YEAR = 1940;

export const isYear = ({ isBare, value }: Amount) =>
  isBare && value >= FIRST_SEARCHED_YEAR && value <= latestModelYear();

/** As prices and distances are written, unlike years and plates: 80k, 45000, 49999. */
export const isRounded = ({ isBare, value }: Amount) => !isBare || [0, 99].includes(value % 100);

const LONGEST_LEAD_IN = 3;

/** An amount and the words that lead up to it: "price under AED 80k". */
function leadingUpAt(words: Word[], room = LONGEST_LEAD_IN): Quantity | undefined {
  const first = amountAt(words);
  if (first) return { length: first.length, first };

  const [bound, label, unit] = [boundsBefore.at(words), labels.at(words), units.at(words)];
  const lead = bound ?? label ?? unit;
  const rest = lead && room > 0 && leadingUpAt(words.slice(lead.length), room - 1);
  if (!rest) return undefined;
  return {
    first: rest.first,
    length: lead.length + rest.length,
    bound: bound?.meanings[0] === 'about' ? rest.bound : (bound?.meanings[0] ?? rest.bound),
    label: label?.meanings[0] ?? rest.label,
    unit: unit?.meanings[0] ?? rest.unit,
  };
}

/** Whether a unit between two amounts is the second's: "2019 AED 50,000", "price 70k km 90k". */
function isNextAmountsUnit({ first, label, unit }: Quantity, measure: Measure, after: Word[]) {
  const next = leadingUpAt(after);
  if (!next || isYear(next.first) || measure === 'instalment') return false;
  if (isYear(first)) return true;
  const stated = unit ?? label;
  const isMoney = measure === 'price';
  return stated ? (stated === 'price') !== isMoney : isMoney && !isRounded(first);
}

/** Adds "km" or "AED per month". */
function withUnits(quantity: Quantity, words: Word[]): Quantity {
  const rest = words.slice(quantity.length);
  const unit = units.at(rest);
  if (!unit || isNextAmountsUnit(quantity, unit.meanings[0], rest.slice(unit.length)))
    return quantity;
  const length = quantity.length + unit.length;
  return withUnits({ ...quantity, length, unit: unit.meanings[0] }, words);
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
  if (!end || end.bound || (unit && end.unit && unit !== end.unit)) return quantity;
  const endsInYear = isYear(end.first) || (isYear(first) && end.first.value < 100);
  if (isYear(first) !== endsInYear && first.value !== 2000) return quantity;

  const sharesScale = first.scale === 1 && first.value < 1000;
  return {
    ...quantity,
    length: quantity.length + (link?.length ?? 0) + end.length,
    first: sharesScale ? { ...end.first, value: first.value * end.first.scale } : first,
    second: end.first,
    unit: end.unit ?? unit,
  };
}

/** Whether a word belongs to the next amount: not in "2018 and above under 80k" or "50k mileage 2019". */
function leadsOn(words: Word[]) {
  const next = leadingUpAt(words);
  if (!next || (boundsBefore.at(words) && boundsBefore.at(words.slice(1)))) return false;
  return !isYear(next.first) || next.label === 'year' || next.bound === 'atLeast';
}

/** Adds "model" or "and above", unless those words lead up to another amount. */
function withAfterthoughts(quantity: Quantity, words: Word[]): Quantity {
  const rest = words.slice(quantity.length);
  const bound = quantity.bound ? undefined : boundsAfter.at(rest);
  // A whole year needs no label, which leaves "2022 Model Y" its name.
  const label = quantity.label || isYear(quantity.first) ? undefined : labels.at(rest);
  const found = bound ?? label;
  if (!found || leadsOn(rest.slice(found.length - 1))) return quantity;
  return withAfterthoughts(
    {
      ...quantity,
      length: quantity.length + found.length,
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

/** The ends of a quantity, each put through `convert`. A lone amount is the most that will do. */
export function endsOf({ first, second, bound }: Quantity, convert = (value: number) => value) {
  const [one, other] = [first, second ?? first].map(({ value }) => Math.round(convert(value))) as [
    number,
    number,
  ];
  if (second) return { from: Math.min(one, other), to: Math.max(one, other) };
  return bound === 'atLeast' || bound === 'after' ? { from: one } : { to: one };
}
