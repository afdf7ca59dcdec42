import { foldText } from './text';

export const KM_PER_MILE = 1.609344;

export const MULTIPLIERS = new Map([
  ['', 1],
  ['k', 1e3],
  ['thousand', 1e3],
  ['الف', 1e3],
  ['الاف', 1e3],
  ['lakh', 1e5],
  ['m', 1e6],
  ['million', 1e6],
  ['مليون', 1e6],
]);

const GROUPED = /^([1-9]\d{0,2}(?:[,٬،' ]\d{2,3})*[,٬،' ]\d{3})(?:[.٫](\d+))?$/;
const GROUPED_BY_DOTS = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/;
const UNGROUPED = /^(\d+)(?:[.٫](\d+)|,(\d{1,2}))?$/;

/**
 * Reads a number as people type it: "75,000", "75.000", "٧٥٬٠٠٠", "75k", "1,50,000", "2,4".
 * Gives undefined for anything else, so that nothing is guessed.
 */
export function readNumber(typed: string): number | undefined {
  const [, figure = '', unit = ''] = /^(\d(?:.*\d)?) ?(\D*)$/.exec(foldText(typed).trim()) ?? [];
  const multiplier = MULTIPLIERS.get(unit);
  // Before a multiplier a dot is always a decimal point: 1.250m is 1,250,000.
  const forms = unit ? [GROUPED, UNGROUPED] : [GROUPED, GROUPED_BY_DOTS, UNGROUPED];
  const parts = forms.map(form => form.exec(figure)).find(Boolean);
  if (!parts || !multiplier) return undefined;

  const [, whole = '', afterPoint, afterComma] = parts;
  const fraction = afterPoint ?? afterComma ?? '0';
  return Number(`${whole.replace(/\D/g, '')}.${fraction}e${Math.log10(multiplier)}`);
}

export const clamp = (value: number, { min, max }: { min: number; max: number }) =>
  Math.min(max, Math.max(min, value));
