import { createHash } from 'node:crypto';
import { foldText } from '@sikka/contract/text';
import { denials } from '../language/everyday';
import { denialPadding } from '../language/negation';
import { commaList } from '../language/phrasebook';
import { createTermMatcher } from '../language/termMatcher';
import { matchTradeTerm, tradeTerms, type TradeTerm } from '../language/tradeTerms';

/** Changes with the glossary's searched terms, so that their filters are indexed again. */
export const TERMS_VERSION = createHash('sha256').update(JSON.stringify(tradeTerms)).digest('hex');

const CLAUSE_SEPARATOR = /[\n,،;؛!|•*+()]|\.(?!\d)| [-–—/] /;
const WORD = /[a-z]+|\d+(?:\.\d+)?|[ء-ي]+/g;

const DISJUNCTIONS = ['or', 'nor', 'او'];
/** In an ad these are usually a figure, or the end of "accident free". */
const WEAK_DENIALS = ['0', 'zero', 'الا'];
/** As in "Sunroof: no". Before other words they deny those instead. */
const FINAL_DENIALS = ['no', 'none', 'nil', 'لا', 'لايوجد', 'بدون'];

const matchFault = createTermMatcher([
  {
    spellings: commaList(
      "not working, not available, not included, does not work, doesn't work, is not working, broken",
      'ما يشتغل, ما تشتغل, لا يعمل, لا تعمل, خربان, معطل, غير متوفر, غير موجود',
    ),
  },
]);

function followsDenial(words: string[], start: number) {
  const previous = words.findLast((word, index) => index < start && !denialPadding.has(word)) ?? '';
  return denials.has(previous) && !WEAK_DENIALS.includes(previous);
}

const precedesDenial = (words: string[], end: number) =>
  !!matchFault(words, end) ||
  (words.length - end <= 2 && FINAL_DENIALS.includes(words.slice(end).join('')));

function findInClause(clause: string) {
  const words = clause.match(WORD) ?? [];
  const terms: TradeTerm[] = [];
  let deniedEnd: number | undefined;
  for (let start = 0; start < words.length;) {
    const match = matchTradeTerm(words, start);
    const end = start + (match?.length ?? 1);
    if (match) {
      const continuesDenial =
        deniedEnd === start - 1 && DISJUNCTIONS.includes(words[start - 1] ?? '');
      if (continuesDenial || followsDenial(words, start) || precedesDenial(words, end))
        deniedEnd = end;
      else terms.push(match.term);
    }
    start = end;
  }
  return terms;
}

/** The trade terms in an ad's text, except those that it denies: "no sunroof", "مب فل ابشن". */
export const findStatedTerms = (text: string) =>
  foldText(text).split(CLAUSE_SEPARATOR).flatMap(findInClause);

/** Separates the trade terms in a buyer's keywords from the rest of the text, which is folded. */
export function extractTerms(text: string) {
  const folded = foldText(text);
  const tokens = [...folded.matchAll(WORD)];
  const words = tokens.map(([word]) => word);
  const terms: TradeTerm[] = [];
  let rest = '';
  let offset = 0;
  tokens.forEach((token, index) => {
    const match = token.index >= offset ? matchTradeTerm(words, index) : undefined;
    const lastToken = match && tokens[index + match.length - 1];
    if (!lastToken) return;
    terms.push(match.term);
    rest += `${folded.slice(offset, token.index)} `;
    offset = lastToken.index + lastToken[0].length;
  });
  return { terms, rest: rest + folded.slice(offset) };
}
