/** Arabic writes "and", "in", "for" and "the" as part of the next word. */
const PREFIXES = [/^و(?=...)/, /^و?ب(?=...)/, /^و?(ب?ال|لل)(?=...)/];

/** What a word may be without its prefixes, longest first. A root keeps three letters. */
export const bareFormsOf = (word: string) =>
  PREFIXES.filter(prefix => prefix.test(word)).map(prefix => word.replace(prefix, ''));
