import { carFields } from '@sikka/contract/adFields';
import { readNumber } from '@sikka/contract/numbers';
import { isChoiceField, type StockField } from '@sikka/contract/stock';
import { foldText } from '@sikka/contract/text';
import { DIRHAM_UNIT, KM_UNIT, MILE_UNIT, parseAed, parseKm } from '@sikka/contract/units';
import { readChoice } from '../language/choiceSpellings';

/** An engine size of at least this is in cubic centimetres. */
const MIN_ENGINE_CC = 500;
/** Bounds the cost of the patterns below. Only a description is ever longer. */
const MAX_CELL_LENGTH = 200;

/** Excel writes a checkbox as TRUE or FALSE. */
const BOOLEAN_CHOICES = new Map([
  ['true', 'yes'],
  ['false', 'no'],
]);

// These patterns match the output of `foldText`.
const FOREIGN_CURRENCY = /\p{Sc}|usd|eur|gbp|sar|qar|omr|دولار|ريال|يورو/u;
const ENGINE_UNIT = /\bv(?:6|8|10|12)\b|lit(?:er|re)s?|ltr|turbo|cc|[lt]\b|لتر|سي ?سي/g;
const COUNT_UNIT =
  /^[vwi](?=\d)|-? ?(?:cyl(?:inders?)?|b?hp|seat(?:s|er)?|سلندر|حصان|مقاعد|ركاب)$/g;
const DECIMAL_LITRES = /^\d{1,2}[.٫]\d+$/;

type ParsedCell = { value: string | number } | { errorCode: string };

/** Whether `text` is only a currency or a unit of distance, such as "AED" or "(miles)". */
export function isUnitText(text: string) {
  const unit = foldText(text).replace(/[()[\]]/g, '');
  const patterns = [DIRHAM_UNIT, FOREIGN_CURRENCY, KM_UNIT, MILE_UNIT];
  return patterns.some(pattern => unit.replace(pattern, '') === '');
}

function parseEngineSize(text: string) {
  const digits = text.replace(ENGINE_UNIT, '').trim();
  // `readNumber` would take the dot of 1.598 for a thousands separator.
  if (DECIMAL_LITRES.test(digits)) return Number(digits.replace('٫', '.'));
  const size = readNumber(digits);
  return size && size >= MIN_ENGINE_CC ? Math.round(size / 100) / 10 : size;
}

/** Converts `text` to the input type of the field's schema. Undefined if it cannot be parsed. */
function convertText(field: StockField, text: string, heading: string) {
  if (isChoiceField(field)) return readChoice(field, BOOLEAN_CHOICES.get(foldText(text)) ?? text);
  switch (field) {
    case 'priceAed':
      return parseAed(text);
    case 'mileageKm':
      return parseKm(text, heading);
    case 'engineL':
      return parseEngineSize(foldText(text));
    case 'cylinders':
    case 'powerHp':
    case 'seats':
      return readNumber(foldText(text).replace(COUNT_UNIT, ''));
    default:
      return text;
  }
}

/** Parses a non-blank cell and validates it with the schema that the sell form uses. */
export function parseCell(field: StockField, text: string, heading = ''): ParsedCell {
  if (field !== 'description' && text.length > MAX_CELL_LENGTH) return { errorCode: 'tooLong' };
  if (field === 'priceAed' && FOREIGN_CURRENCY.test(foldText(`${text} ${heading}`))) {
    return { errorCode: 'foreignCurrency' };
  }
  const { data, error } = carFields.shape[field].safeParse(convertText(field, text, heading));
  if (data === undefined || data === null) {
    return { errorCode: error?.issues[0]?.message ?? 'required' };
  }
  return { value: data };
}
