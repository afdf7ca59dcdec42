/** Arabic writes "and", "in", "for" and "the" as part of the next word. */
const PREFIXES = ['و', 'ب', 'وب', 'ال', 'لل', 'وال', 'ولل', 'بال', 'وبال'];

export const MIN_ROOT_LENGTH = 3;

/** What remains of `word` after each prefix that it may have, longest first. */
export const stripPrefixes = (word: string) =>
  'وبال'.includes(word.charAt(0))
    ? PREFIXES.filter(prefix => word.startsWith(prefix)).map(prefix => word.slice(prefix.length))
    : [];

/** The results of `stripPrefixes` that are long enough to be a word. */
export const bareFormsOf = (word: string) =>
  stripPrefixes(word).filter(form => form.length >= MIN_ROOT_LENGTH);
