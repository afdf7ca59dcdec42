import { foldName } from '@sikka/contract/text';
import { MIN_ROOT_LENGTH, stripPrefixes } from './arabicPrefixes';
import { collectKeyPrefixes } from './phrasebook';

/** Plural, feminine and possessive endings, folded, each with the ending of the base form. */
const SUFFIXES = [
  ...['s', 'ه', 'ها', 'هم', 'ات', 'ين'].map(suffix => ({ suffix, ending: '' })),
  ...['ته', 'تها', 'تهم', 'ات'].map(suffix => ({ suffix, ending: 'ه' })),
];
const ARTICLES = /(?<=^| )ال(?=\S{3})/g;

interface Form {
  /** Folded, and without the affixes. */
  key: string;
  /** What was removed from the first word, such as the "and the" of والفتحة. */
  prefix: string;
  /** What was removed from the last word. */
  suffix: string;
}

/** The forms that `word` may be an inflection of, least altered first. */
export function listForms(word: string) {
  const forms: Form[] = [];
  for (const stem of [word, ...stripPrefixes(word)]) {
    const prefix = word.slice(0, word.length - stem.length);
    if (stem) forms.push({ key: stem, prefix, suffix: '' });
    for (const { suffix, ending } of SUFFIXES) {
      if (stem.length - suffix.length < MIN_ROOT_LENGTH || !stem.endsWith(suffix)) continue;
      forms.push({ key: stem.slice(0, -suffix.length) + ending, prefix, suffix });
    }
  }
  return forms;
}

/**
 * Matches terms in running text, whatever their spaces, letter variants, and the prefixes and
 * suffixes of each word: "وصبغها الوكاله" is صبغ وكالة. The first entry with a spelling wins.
 */
export function createTermMatcher<Entry extends { spellings: string[] }>(entries: Entry[]) {
  const entriesByKey = new Map<string, Entry>();
  for (const normalize of [foldName, (text: string) => foldName(text.replace(ARTICLES, ''))]) {
    for (const entry of entries) {
      const newKeys = entry.spellings.map(normalize).filter(key => !entriesByKey.has(key));
      for (const key of newKeys) entriesByKey.set(key, entry);
    }
  }
  const keyPrefixes = collectKeyPrefixes(entriesByKey.keys());

  /** Uses loops because it runs for each word of each ad, where `flatMap` is much slower. */
  function extendCandidates(candidates: Form[], nextForms: Form[]) {
    const extended: Form[] = [];
    for (const { key, prefix } of candidates) {
      for (const form of nextForms) {
        if (!keyPrefixes.has(key + form.key)) continue;
        extended.push(key ? { ...form, key: key + form.key, prefix } : form);
      }
    }
    return extended;
  }

  /** The longest term at index `start` of `foldedWords`, with its length in words. */
  return function matchTerm(foldedWords: string[], start = 0) {
    let match: (Form & { term: Entry; length: number }) | undefined;
    let candidates: Form[] = [{ key: '', prefix: '', suffix: '' }];
    for (let index = start; index < foldedWords.length && candidates.length > 0; index++) {
      candidates = extendCandidates(candidates, listForms(foldedWords[index] ?? ''));
      const complete = candidates.find(
        ({ key, prefix }) => entriesByKey.has(key) && (!prefix || key.length >= MIN_ROOT_LENGTH),
      );
      const term = complete && entriesByKey.get(complete.key);
      if (term) match = { ...complete, term, length: index - start + 1 };
    }
    return match;
  };
}
