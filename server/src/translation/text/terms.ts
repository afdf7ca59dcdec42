import { equipment } from '@sikka/contract/equipment';
import type { TextLanguage } from '@sikka/contract/textLanguage';
import { languageOfSentence } from '@sikka/contract/translation';
import { glossary, type Term } from '../../language/glossary';
import { equipmentTerms } from '../../language/tradeTerms';

const NEGATORS = 'ما|ما قد|ما عاد|لم|مب|مو|مش|غير|ليس|ليست|ماهو|ماهي'.split('|');
/** Regional forms of the negator مو. */
const NEGATOR_VARIANTS = /(?<=(?:^| )و?)(?:موب|مهب|مه[وي]ب?|ماه[وي]ب)(?!\S)/g;
const PRESENT_TENSE_VERB = /^[يتا]/;

const lowercaseLabel = (label: string) =>
  /^[A-Z][^A-Z]*$/.test(label) ? label.toLowerCase() : label;

// Search's one-word spellings are too loose to translate by: "camera" finds a rear camera.
const equipmentNouns = equipmentTerms.map(({ key, spellings }): Term => ({
  role: 'noun',
  en: lowercaseLabel(equipment[key].en),
  ar: equipment[key].ar,
  spellings: spellings.filter(spelling => spelling.includes(' ')),
}));

const glossaryTerms = glossary.filter(term => term.role ?? term.standard);
const searchPhrases = glossaryTerms
  .filter(term => term.topic)
  .map(term => ({ ...term, spellings: [term.spellings, term.en ?? [], term.ar ?? []].flat() }));

/** In order of precedence: translation's own terms, then those that it shares with search. */
export const translationTerms = [
  ...glossaryTerms.filter(term => !term.topic),
  ...searchPhrases,
  ...equipmentNouns,
];

export const isStatement = (term?: Pick<Term, 'role'>) =>
  term?.role === 'statement' || term?.role === 'predicate';

export const isNoun = (term?: Pick<Term, 'role'>) =>
  term?.role === 'noun' || term?.role === 'head' || term?.role === 'damage';

function negateTerm(term: Term): Term {
  const spellings = term.spellings.flatMap(spelling => {
    const forms = NEGATORS.map(negator => `${negator} ${spelling}`);
    if (spelling.startsWith('تم ')) return [...forms, `لم ي${spelling}`];
    if (PRESENT_TENSE_VERB.test(spelling)) {
      // The last two are Levantine and Egyptian.
      return [...forms, `لا ${spelling}`, `ما ب${spelling}`, `ما ب${spelling}ش`];
    }
    // لا خليجي answers a question: "No, it is GCC specs".
    return isStatement(term) ? forms : [...forms, `لا ${spelling}`];
  });
  return { ...term, spellings, [term.standard ? 'standard' : 'en']: term.negated };
}

/** A term of its own, because لا is often attached to the noun that it denies. */
const denyDamage = ({ spellings, scope, en }: Term): Term => ({
  role: 'statement',
  scope,
  en: `no ${en}`,
  spellings: spellings.map(spelling => `لا ${spelling}`),
});

/** Applied to both the glossary's spellings and the text, before they are matched. */
export const foldDialect = (text: string) =>
  text
    .replace(NEGATOR_VARIANTS, 'مو')
    // Gulf writers interchange these letters, and double the vowel of a long word for emphasis.
    .replaceAll('ظ', 'ض')
    .replace(/\S{5,}/g, word => word.replace(/(?<=.)([وي])\1/g, '$1'))
    // Matching ignores spaces, so ما فيه الا ("it only has") would equal ما فيها لا ("it has no").
    .replace(/(?<!\S)الا(?!\S)/g, 'سوي');

/** Before another noun, ة is pronounced ت, and often written so. */
const listSpellingVariants = (spelling: string) => [
  ...new Set([spelling, spelling.replaceAll('ة ', 'ت ')].map(foldDialect)),
];

/** The terms with their spellings in `language`, followed by their negated forms. */
export function listTermsIn(language: TextLanguage) {
  const terms = translationTerms.map(term => ({
    ...term,
    spellings: term.spellings
      .filter(spelling => languageOfSentence(spelling) === language)
      .flatMap(listSpellingVariants),
  }));
  const negated = terms.filter(term => term.negated).map(negateTerm);
  const denied = terms.filter(term => language === 'ar' && term.role === 'damage').map(denyDamage);
  return [...terms, ...negated, ...denied];
}
