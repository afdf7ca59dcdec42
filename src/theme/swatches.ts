import type { Choice } from '@sikka/contract/vocabulary';

/** Car paints, the same in both themes. */
export const swatches: Record<Exclude<Choice<'color'>, 'other'>, string> = {
  white: '#FFFFFF',
  black: '#111318',
  silver: '#C6CCD4',
  grey: '#6B7280',
  blue: '#1D4FB8',
  red: '#C81E27',
  beige: '#E0D2B6',
  brown: '#6F4630',
  gold: '#C9A24E',
  green: '#1F6B4A',
  orange: '#EE7017',
  yellow: '#F6CB1C',
};
