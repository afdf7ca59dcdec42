import type { Term } from '../../language/glossary';
import { listForms } from '../../language/termMatcher';
import { foldDialect } from './foldDialect';
import { countNegations } from './negations';
import { hasFormIn, type Speller } from './spelling';

const MIN_JOINED_WORD_LENGTH = 4;
/**
 * The last negator is the Egyptian circumfix, as in مبتسخنش. Two-letter words are listed, since any
 * two letters end too many names and loanwords: لارج is "large", not لا رج.
 */
const ATTACHED_NEGATOR =
  /^(و?(?:ما|لا|(?:مو|مب|مش|غير)(?=[^ار]...)|لم(?=[يت])|م(?=.{4,}ش$)))(.{3,}|رش|بخ|فك|في|به|بي|شي|قد)$/;
/**
 * A negator and its verb may share one alef: لاقبل is لا اقبل, and مانصبغ is ما انصبغ. A second alef
 * marks a verbal noun, before which ل is "for", as in لاعادة.
 */
const SHARED_ALEF = /^(و?(?:م|ل(?!ا.{1,4}ا.)))(ا.{3,})$/;
/** With other verbs, ل is "in order to" and مت starts a participle. */
const OFTEN_NEGATED_VERB = '[يت](?:وجد|قبل|حتاج|شكو|شتكي|عاني|خلو|سخن|نقص|هرب|دخن)';
/** Before the present tense, a negator may lose its alef: ميسخن, ليوجد. */
const DROPPED_ALEF = new RegExp(`^(و?(?:م(?=ب?ي|تشتغل)|[لم](?=${OFTEN_NEGATED_VERB})))(.{4,})$`);
/** Short words that are often typed with no space beside them. */
const ATTACHED_WORD = /^و?(?:فيه|رش|صبغ|قير|جير|شرط|علي|باب|زيت|فحص|فل)$/;

/** Each pair of neighbouring words in a spelling, joined, with the index of its space. */
function indexWordPairs(terms: Term[]) {
  const spaceIndexes = new Map<string, number>();
  for (const spelling of terms.flatMap(({ spellings }) => spellings)) {
    const words = spelling.split(' ');
    words
      .slice(0, -1)
      .forEach((word, index) => spaceIndexes.set(word + words[index + 1], word.length));
  }
  return spaceIndexes;
}

const listFirstWords = (terms: Term[]) =>
  new Set(terms.flatMap(({ spellings }) => spellings.map(spelling => spelling.replace(/ .*/, ''))));

/** Restores the space in ماينتع or بدونحوادث, where both words are among those of `terms`. */
export function createWordSeparator(terms: Term[], { knownWords, isKnown, findSpelling }: Speller) {
  const spaceIndexes = indexWordPairs(terms.filter(({ role }) => role !== 'name'));
  const negatableWords = listFirstWords(
    terms.filter(term => term.negated ?? term.role === 'damage'),
  );
  const verbs = listFirstWords(terms.filter(term => term.negated));

  const isLongWord = (word: string) =>
    listForms(word).some(
      ({ key, suffix }) =>
        !suffix &&
        knownWords.has(key) &&
        key.replace(/^و?(?:ال)?/, '').length >= MIN_JOINED_WORD_LENGTH,
    );

  const isWordPair = (first: string, second: string) =>
    ATTACHED_WORD.test(first)
      ? isLongWord(second)
      : isLongWord(first) && (isLongWord(second) || ATTACHED_WORD.test(second));

  function findSpaceIndex(word: string) {
    const conjunctionLength = word.startsWith('و') && !spaceIndexes.has(word) ? 1 : 0;
    const pairIndex = spaceIndexes.get(word.slice(conjunctionLength));
    if (pairIndex) return conjunctionLength + pairIndex;
    if (findSpelling(word)) return -1;
    return [...word].findIndex((_, index) => isWordPair(word.slice(0, index), word.slice(index)));
  }

  function restoreNegatorAlef(typed: string) {
    const sharedAlef = countNegations(typed).min > 0 ? SHARED_ALEF.exec(typed) : null;
    const [, negator, verb = ''] = sharedAlef ?? DROPPED_ALEF.exec(typed) ?? [];
    return negator && hasFormIn(verbs, foldDialect(verb)) ? `${negator}ا ${verb}` : undefined;
  }

  return function separateWords(typed: string) {
    const word = foldDialect(typed);
    if (isKnown(word)) return typed;

    const [, negator, rest = ''] = ATTACHED_NEGATOR.exec(typed) ?? [];
    // لاصلاح is "to repair", not a negation.
    const hasPreposition = isKnown(word.replace(/^و?ل(?!ا[يت])/, ''));
    if (
      negator &&
      !hasPreposition &&
      hasFormIn(negatableWords, findSpelling(foldDialect(rest)) ?? '')
    ) {
      return `${negator.replace(/^و?م$/, '$&ا')} ${rest}`;
    }
    const index = findSpaceIndex(word);
    if (index === -1) return restoreNegatorAlef(typed) ?? typed;
    return `${typed.slice(0, index)} ${typed.slice(index)}`;
  };
}
