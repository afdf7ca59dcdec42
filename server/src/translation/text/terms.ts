import { equipment } from '@sikka/contract/equipment';
import type { TextLanguage } from '@sikka/contract/textLanguage';
import { languageOfSentence } from '@sikka/contract/translation';
import { glossary, type Term } from '../../language/glossary';
import { equipmentTerms } from '../../language/tradeTerms';

const NEGATORS = 'ما|لم|مب|مو|موب|مهب|مش|غير|ليس|ليست|ماهو|ماهي|ماهوب|مهو'.split('|');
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
    if (PRESENT_TENSE_VERB.test(spelling)) {
      // The last two are Levantine and Egyptian.
      return [...forms, `لا ${spelling}`, `ما ب${spelling}`, `ما ب${spelling}ش`];
    }
    // لا خليجي answers a question: "No, it is GCC specs".
    return isStatement(term) ? forms : [...forms, `لا ${spelling}`];
  });
  return { ...term, spellings, [term.standard ? 'standard' : 'en']: term.negated };
}

/** The terms with their spellings in `language`, followed by their negated forms. */
export function listTermsIn(language: TextLanguage) {
  const terms = translationTerms.map(term => ({
    ...term,
    spellings: term.spellings.filter(spelling => languageOfSentence(spelling) === language),
  }));
  return [...terms, ...terms.filter(term => term.negated).map(negateTerm)];
}
