import { carFields } from '@sikka/contract/adFields';
import { readNumber } from '@sikka/contract/numbers';
import { isChoiceField, type StockField } from '@sikka/contract/stock';
import { foldText, plainDigits } from '@sikka/contract/text';
import { DIRHAM_UNIT, KM_UNIT, MILE_UNIT, parseAed, parseKm } from '@sikka/contract/units';
import { parseChoice } from './parseChoice';

/** An engine size of at least this is in cubic centimetres. */
const MIN_ENGINE_CC = 500;
/** Bounds the cost of the patterns below. Only a description is ever longer. */
const MAX_CELL_LENGTH = 200;

// These patterns match the output of `foldText`.
const FOREIGN_CURRENCY = /\p{Sc}|usd|eur|gbp|sar|qar|omr|دولار|ريال|يورو/u;
const ENGINE_UNIT =
  /lit(?:er|re)s?|ltr|(?:twin|bi)?[ -]?turbo|(?:super)?charged|cc|[lt]\b|لتر|سي ?سي/g;
const COUNT_UNIT =
  /^[vwi](?=\d)|-? ?(?:cyl(?:inders?)?|b?hp|seat(?:s|er)?|سلندر|حصان|مقاعد|ركاب)$/g;
const FORMULA_ERROR = /^#(?:ref|value|div\/0|num|null|name|spill|calc|error)[!?]$|^#{3,}$/;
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
  if (isChoiceField(field)) return parseChoice(field, text);
  switch (field) {
    case 'stockNumber':
      // Some programs write a whole number as "101.0".
      return plainDigits(text).replace(/^(\d+)\.0+$/, '$1');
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
  if (FORMULA_ERROR.test(text.toLowerCase())) return { errorCode: 'formulaError' };
  if (field === 'priceAed' && FOREIGN_CURRENCY.test(foldText(`${text} ${heading}`))) {
    return { errorCode: 'foreignCurrency' };
  }
  const { data, error } = carFields.shape[field].safeParse(convertText(field, text, heading));
  if (data === undefined || data === null) {
    return { errorCode: error?.issues[0]?.message ?? 'required' };
  }
  return { value: data };
}
