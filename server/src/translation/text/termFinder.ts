import type { Named } from '@sikka/contract/catalogue';
import { foldName } from '@sikka/contract/text';
import { textLanguages, type TextLanguage } from '@sikka/contract/textLanguage';
import { languageOfSentence } from '@sikka/contract/translation';
import { amountAt } from '../../language/amounts';
import { termScopes, type Term } from '../../language/glossary';
import { createTermMatcher } from '../../language/termMatcher';
import type { Word } from '../../language/words';
import { foldDialect, isNoun, isStatement, listTermsIn } from './terms';

type Matcher = ReturnType<typeof createTermMatcher<Term>>;
export type TermMatch = NonNullable<ReturnType<Matcher>>;

/** What precedes the words that are being matched. */
interface Preceding {
  text: string;
  role?: Term['role'];
}

const MAX_TERM_WORDS = 7;
/** Nicknames of a car that are likelier to mean petrol or cruise control. */
const AMBIGUOUS_NICKNAMES = ['بترول', 'كروز'];
const ENDS_WITH_AMOUNT = /(?:\d{3}|\dk)$/i;
const ENDS_WITH_TIME_OR_YEAR =
  /\b(?:(?:at|by|after|before|till) 1?\d[03]0|19[5-9]\d|20[0-3][1-9])$/i;
/** Dialect attaches في and على to the article, as standard Arabic attaches ب. */
const ATTACHED_PREPOSITION = /^[فع](?=ال...)/;
/** "And the" starts a new phrase: تهريب والزيت is "a leak, and the oil", not "an oil leak". */
const CONJUNCTION_WITH_ARTICLE = /^وال.../;

const scopedMatchers = textLanguages.flatMap(language => {
  const terms = listTermsIn(language);
  return [...termScopes, undefined].map(scope => ({
    language,
    scope,
    matchTerm: createTermMatcher<Term>(terms.filter(term => term.scope === scope)),
  }));
});

/** Left in Arabic, a Patrol would come out as "petroleum" and a Cayenne as "entity". */
const toNameTerm = ({ name, nameAr, aliases }: Named): Term => ({
  role: 'word',
  en: name,
  spellings: [nameAr ?? name, ...aliases]
    .filter(
      spelling => languageOfSentence(spelling) === 'ar' && !AMBIGUOUS_NICKNAMES.includes(spelling),
    )
    .map(foldDialect),
});

const startsPhrase = ({ gap, key }: Word) =>
  !/^( *|[/'’-])$/.test(gap) || CONJUNCTION_WITH_ARTICLE.test(key);

/** The folded words up to the start of the next phrase, which no term spans. */
function listKeys(words: Word[]) {
  const candidates = words.slice(0, MAX_TERM_WORDS);
  const end = candidates.findIndex((word, index) => index > 0 && startsPhrase(word));
  return candidates
    .slice(0, end === -1 ? undefined : end)
    .map(({ key }) => foldDialect(foldName(key)).replace(ATTACHED_PREPOSITION, 'ب'));
}

/** A rewrite takes no affix but "and", since a pronoun or a preposition would be lost with it. */
function matchLongest(matchTerm: Matcher, keys: string[]): TermMatch | undefined {
  const match = matchTerm(keys);
  if (!match || match.term.role || (/^و?$/.test(match.prefix) && !match.suffix)) return match;
  return matchLongest(matchTerm, keys.slice(0, match.length - 1));
}

const countAffixLetters = ({ prefix, suffix }: TermMatch) => prefix.length + suffix.length;

/** Finds the glossary's terms, and the Arabic spellings of `names`, in text of one language. */
export function createTermFinder(language: TextLanguage, names: Named[]) {
  const matchers = [
    { scope: undefined, matchTerm: createTermMatcher(names.map(toNameTerm)) },
    ...scopedMatchers.filter(matcher => matcher.language === language),
  ];

  /** Longest first, then the least inflected. */
  function listMatches(words: Word[]) {
    const keys = listKeys(words);
    return matchers
      .filter(({ scope }) => scope !== 'car' || names.length > 0)
      .flatMap(({ matchTerm }) => matchLongest(matchTerm, keys) ?? [])
      .sort((a, b) => b.length - a.length || countAffixLetters(a) - countAffixLetters(b));
  }

  const findNextTerm = (following: Word[]) =>
    following[0]?.gap.trim() ? undefined : listMatches(following)[0]?.term;

  function isInScope({ scope }: Term, preceding: Preceding, following: Word[]) {
    switch (scope) {
      case 'afterNoun':
        return isNoun(preceding);
      case 'afterAmount':
        return (
          ENDS_WITH_AMOUNT.test(preceding.text) && !ENDS_WITH_TIME_OR_YEAR.test(preceding.text)
        );
      case 'beforeFigure':
        return /^\d/.test(following[0]?.key ?? '') || (amountAt(following)?.scale ?? 1) > 1;
      case 'beforeDamage':
        return findNextTerm(following)?.role === 'damage';
      case 'beforeStatement':
        return isStatement(findNextTerm(following));
      case 'atEnd':
        return following[0]?.gap !== ' ';
      default:
        return true;
    }
  }

  /** The term that `words` start with. */
  return (words: Word[], preceding: Preceding) =>
    listMatches(words).find(({ term, length }) => isInScope(term, preceding, words.slice(length)));
}
