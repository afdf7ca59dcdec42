import type { Named } from '@sikka/contract/catalogue';
import { formatNumber } from '@sikka/contract/format';
import { MULTIPLIERS } from '@sikka/contract/numbers';
import { amountAt } from '../../language/amounts';
import type { Term } from '../../language/glossary';
import { wordsOf, type Word } from '../../language/words';
import type { Direction } from '../translator';
import { IDENTIFIER } from './facts';
import { createTermFinder, type TermMatch } from './termFinder';
import { isNoun } from './terms';

/** A word, an amount or a glossary term. */
export interface Token {
  /** The spaces and punctuation before it. */
  gap: string;
  /** As the user wrote it. */
  source: string;
  /** With a `role`, fixed wording in the target language. Otherwise the model's input. */
  text: string;
  role?: Term['role'];
  /** The English for a term's Arabic prefix, such as "and in the ". */
  prefix?: string;
  /** The number of source words. */
  length: number;
}

type Replacement = Omit<Token, 'gap' | 'source'>;

const PREPOSITIONS: Record<string, string> = { ب: 'with ', بال: 'in the ', لل: 'for the ' };
const LOOKAHEAD_WORDS = 16;

const joinWords = (words: Word[]) => words.map(({ gap, typed }) => gap + typed).join('');

function inflectNoun(noun: string, suffix: string) {
  const plural = noun.endsWith('s') ? noun : `${noun}s`;
  if (suffix === 'ين') return `two ${plural}`;
  return suffix === 'ات' ? plural : noun;
}

function replaceTerm(match: TermMatch, words: Word[], { to }: Direction): Replacement {
  const { term, length, prefix, suffix } = match;
  const wording = to === 'en' || to === 'ar' ? term[to] : undefined;
  if (!wording) {
    const rewrite = term.standard ?? term.en;
    return { length, text: rewrite ? prefix + rewrite : readSource(words, length) };
  }
  const conjunction = prefix.startsWith('و') ? 'and ' : '';
  if (!isNoun(term)) return { length, role: term.role, prefix: conjunction, text: wording };
  return {
    length,
    // A noun with the article cannot start a compound.
    role: term.role === 'head' && prefix.endsWith('ل') ? 'noun' : term.role,
    prefix: conjunction + (PREPOSITIONS[prefix.replace(/^و/, '')] ?? ''),
    text: inflectNoun(wording, suffix),
  };
}

const readSource = (words: Word[], length: number) =>
  joinWords(words.slice(0, length)).slice(words[0]?.gap.length);

/** Writes "85 ألف" and "عشرة آلاف" in digits. In "176000 ألف", the word only repeats the zeros. */
function replaceArabicAmount(words: Word[]): Replacement | undefined {
  const figure = amountAt(words.slice(0, 1));
  if (figure && figure.value >= 1000 && MULTIPLIERS.get(words[1]?.key ?? '') === 1000) {
    return { length: 2, text: formatNumber(figure.value) };
  }
  const amount = amountAt(words);
  if (!amount || amount.scale === 1 || /[a-z]/i.test(readSource(words, amount.length))) {
    return undefined;
  }
  return { length: amount.length, text: formatNumber(amount.value) };
}

/** Splits sentences into tokens, with dialect rewritten and trade terms in their fixed wording. */
export function createTokenizer(direction: Direction, names: Named[]) {
  const findTerm = createTermFinder(direction.from, names);

  function readToken(words: Word[], earlier: Token[]): Token {
    const gap = words[0]?.gap ?? '';
    const adjacent = /^[ :]*$/.test(gap) ? earlier.slice(-2) : [];
    const match = findTerm(words, {
      text: adjacent.map(token => token.gap + token.text).join(''),
      role: adjacent.at(-1)?.role === 'modifier' ? 'noun' : adjacent.at(-1)?.role,
    });
    const replacement = match
      ? replaceTerm(match, words, direction)
      : (replaceArabicAmount(words) ?? { length: 1, text: readSource(words, 1) });
    return { ...replacement, gap, source: readSource(words, replacement.length) };
  }

  function tokenizeWords(text: string) {
    // `wordsOf` prepends a space to the first gap.
    const words = wordsOf(text).map((word, index) =>
      index === 0 ? { ...word, gap: word.gap.slice(1) } : word,
    );
    const tokens: Token[] = [];
    for (let index = 0; index < words.length;) {
      const token = readToken(words.slice(index, index + LOOKAHEAD_WORDS), tokens);
      tokens.push(token);
      index += token.length;
    }
    const ending = text.slice(joinWords(words).length);
    return ending ? [...tokens, { gap: ending, source: '', text: '', length: 0 }] : tokens;
  }

  return (sentence: string) =>
    sentence
      .split(IDENTIFIER)
      .flatMap((text, index): Token[] =>
        index % 2 === 1 ? [{ gap: '', source: text, text, length: 1 }] : tokenizeWords(text),
      );
}
