import type { Choice } from '@sikka/contract/vocabulary';

/** One paint where it faces the lamps, the camera and the floor. */
export type Paint = { light: string; base: string; dark: string };

export const paints: Record<Choice<'color'>, Paint> = {
  white: { light: '#ffffff', base: '#e9edf1', dark: '#8793a3' },
  black: { light: '#9aa7bb', base: '#1c2029', dark: '#030406' },
  silver: { light: '#ffffff', base: '#b7c0cc', dark: '#394352' },
  grey: { light: '#c3cad4', base: '#646c78', dark: '#20242c' },
  blue: { light: '#8fc0ff', base: '#1a52b4', dark: '#07173f' },
  red: { light: '#ff9488', base: '#c5141f', dark: '#45040b' },
  beige: { light: '#fff8e8', base: '#d3c2a2', dark: '#71614a' },
  brown: { light: '#cfa283', base: '#68422d', dark: '#20110a' },
  gold: { light: '#fff6d9', base: '#c9a56a', dark: '#46300f' },
  green: { light: '#8fc9ab', base: '#1d5a43', dark: '#061d15' },
  orange: { light: '#ffc78c', base: '#ec6a13', dark: '#762503' },
  yellow: { light: '#fff6b8', base: '#f5c316', dark: '#8c5f03' },
  other: { light: '#c7a3ec', base: '#562c88', dark: '#1a0a31' },
};
