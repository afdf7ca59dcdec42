import { isNoun, isStatement } from './terms';
import type { Token } from './tokens';

/** The unit that is translated, checked and, if the check fails, shown as written. */
interface Clause {
  /** The punctuation before it. Only spaces where the writer ran two clauses together. */
  separator: string;
  tokens: Token[];
}

const SEPARATOR = /(\s*(?:[,،;؛…]|\.{2,})+\s*| [-–/]+ )/;
/** Arabic words that tie a statement to the rest of its sentence. Most have three letters or fewer. */
const CONNECTIVE = /^و?(?:.{1,3}|.*(?:ها|نه)|باستثناء|ليست|بدون|لمدة.*|بسبب|[يت]كون|كانت)$/;
const SUBJECT = /^و?(?:السيارة|سيارة|السعر|الباقي)$/;

/** Arabic puts an adjective or a qualifying noun after its noun, and English puts it before. */
function mergeNounPhrases(tokens: Token[]) {
  const merged: Token[] = [];
  tokens.forEach((token, index) => {
    const noun = merged.at(-1);
    const isModifier =
      token.role === 'modifier' && (!token.prefix || tokens[index - 1]?.role === 'modifier');
    const isQualifier =
      noun?.role === 'head' && token.role === 'noun' && !token.prefix && token.gap === ' ';
    if (noun && isNoun(noun) && (isModifier || isQualifier)) {
      noun.source += token.gap + token.source;
      noun.text = `${token.text} ${token.prefix ?? ''}${noun.text}`;
      if (noun.role === 'head') noun.role = 'noun';
    } else {
      merged.push({ ...token });
    }
  });
  return merged;
}

const isArabicContentWord = ({ text }: Token) => /^[ء-ي]/.test(text) && !CONNECTIVE.test(text);
const isFigure = ({ text }: Token) => /^\d|^(km|AED)$/.test(text);

/** Whether an unpunctuated list, as most ads are, has a boundary between two tokens. */
function isRunOnBoundary(previous: Token, next: Token) {
  if (!/^ +$/.test(next.gap)) return false;
  const introducesPart = next.prefix === 'and ' && next.role === 'noun';
  if (introducesPart) return isStatement(previous) || previous.role === 'damage';
  if (isStatement(previous)) return next.role ? !next.prefix : isArabicContentWord(next);
  if (next.prefix) return false;
  if (next.role === 'statement' || next.role === 'opener') {
    if (SUBJECT.test(previous.text)) return false;
    return isNoun(previous) || isFigure(previous) || isArabicContentWord(previous);
  }
  // A part followed by damage is one phrase: "bonnet respray".
  return isNoun(previous) && isNoun(next) && (next.role !== 'damage' || previous.role === 'damage');
}

/** Cuts a sentence at its commas, and where the glossary's terms show that one is missing. */
export function splitClauses(tokens: Token[]) {
  let clause: Clause = { separator: '', tokens: [] };
  const clauses = [clause];
  for (const token of mergeNounPhrases(tokens)) {
    const previous = clause.tokens.at(-1);
    const isDecimalComma = token.gap === ',' && previous && isFigure(previous) && isFigure(token);
    const [before = '', separator, ...after] =
      previous && isRunOnBoundary(previous, token) ? ['', token.gap] : token.gap.split(SEPARATOR);
    if (!separator || isDecimalComma) {
      clause.tokens.push(token);
      continue;
    }
    clause.tokens.push({ gap: before, source: '', text: '', length: 0 });
    clause = { separator, tokens: [{ ...token, gap: after.join('') }] };
    clauses.push(clause);
  }
  return clauses;
}

export const readClauseSource = ({ tokens }: Clause) =>
  tokens.map(({ gap, source }) => gap + source).join('');
