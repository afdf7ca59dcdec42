import { limits } from '@sikka/contract/limits';
import { formatRangeErrors } from '@sikka/contract/specs';
import type { ColumnField, RowIssue } from '@sikka/contract/stock';

const MAX_EXCERPT_LENGTH = 80;

const formatRange = ({ min, max }: { min: number; max: number }) => `is outside ${min} to ${max}`;

/** For API clients. The app has its own localized message for each code. */
const REASONS: Record<string, string> = {
  notANumber: 'is not a single number',
  notWhole: 'is not a whole number',
  notAChoice: 'is not a known option, so the cell is omitted',
  tooLong: 'exceeds the maximum length',
  priceRange: formatRange(limits.priceAed),
  mileageRange: formatRange(limits.mileageKm),
  engineRange: formatRange(limits.engineL),
  ...formatRangeErrors(formatRange),
  yearRange: `is not a four-digit year from ${limits.firstYear} to next year`,
  vinLength: 'does not have 17 characters',
  vinCharacters: 'has a character other than A-Z and 0-9, or has I, O or Q',
  foreignCurrency: 'is not in AED',
  columnsDisagree: 'comes from columns that disagree; unmap one with the `columns` parameter',
  extraCells: 'The row has more cells than there are headings; quote values that hold a separator',
  carUnidentified: 'The row has neither a VIN nor a make and a model',
  rowRepeated: 'The row duplicates line',
  rowsConflict: 'The same car has different values on line',
  vinAmbiguous: "matches more than one of the importer's unsold ads",
  stockNumberAmbiguous: "matches more than one of the importer's unsold ads",
  stockNumberInUse: 'is on an unsold ad of another car, so the row becomes a new draft',
  formulaError: 'is a spreadsheet error',
  statusUnknown: 'is not a known status, so the cell is omitted',
  rowSold: 'The row is marked sold or unavailable, and has no ad',
  draftSold: 'The row is marked sold, but its ad is a draft',
  adSold: "The row's ad has been marked sold",
  adHidden: "A moderator has hidden the row's ad, and it stays hidden",
  carChanged: "The row changes its ad's make or model, which is",
  mileageDecreased: "mileageKm is lower than the ad's",
  priceHalved: "priceAed is at most half of the ad's",
  priceDoubled: "priceAed is at least twice the ad's",
  nameCorrected: 'The make or model was corrected from',
  modelMissing: 'The row names no model',
  vinMissing:
    'The row has no VIN or stock number, so it becomes another draft if it is changed and imported again',
  vinMakeDiffers: 'The VIN fills no blanks, because it decodes to the make',
  modelUnknown: 'is not in the catalogue, and is kept as typed',
  priceImplausible: 'may be in thousands; write the full amount or add "k"',
};

export const truncateText = (text: string) =>
  text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;

export function createCellIssue(code: string, field: ColumnField, text: string): RowIssue {
  const value = truncateText(text);
  return { code, field, value, message: `${field} "${value}" ${REASONS[code] ?? 'is invalid'}.` };
}

export function createRowIssue(code: string, value?: string): RowIssue {
  return { code, value, message: value ? `${REASONS[code]} ${value}.` : `${REASONS[code]}.` };
}
