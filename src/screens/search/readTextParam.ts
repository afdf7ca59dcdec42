import { SEARCH_TEXT_LENGTH } from '@sikka/contract/filters';

/** A link can repeat a parameter, which then arrives as an array, or make it any length. */
export const readTextParam = (value: unknown) =>
  typeof value === 'string' ? value.slice(0, SEARCH_TEXT_LENGTH) : '';
