import type { Named } from '@sikka/contract/catalogue';
import type { TextLanguage } from '@sikka/contract/textLanguage';
import type { Direction, Models } from '../translator';
import { capitalize } from './casing';
import { readClauseSource, splitClauses } from './clauses';
import { factPattern } from './facts';
import { countNegations } from './negations';
import { splitSpans } from './spans';
import { createTokenizer } from './tokens';
import { translateSpans } from './translateSpans';

export interface TranslatedClause {
  separator: string;
  source: string;
  /** Undefined if no translation passed the checks. */
  translation?: string;
}

/** In a Gulf question, ولا means "or" unless it continues a negation. */
const normalizeAlternatives = (question: string) =>
  question.replace(/(?<= )ولا(?= (?!لا))/g, (word, index: number) =>
    countNegations(question.slice(0, index)).min > 0 ? word : 'أو',
  );

/** م for ما before a verb. After a figure, it means "p.m." or "AD". */
const ABBREVIATED_NEGATION = /(?<=^|[ء-ي] )م(?= [يت])/g;

function normalizeArabic(sentence: string) {
  const plain = sentence
    .replaceAll('ـ', '')
    .replace(/([ء-ي])\1{2,}/g, '$1')
    .replace(/(?<=\d)[٬،](?=\d{3}(?!\d))/g, ',')
    .replace(/(?<=[ء-ي])(?=\d)|(?<=\d)(?=[ء-ي])/g, ' ')
    .replace(ABBREVIATED_NEGATION, 'ما')
    .replaceAll('٫', '.');
  return /[?؟]$/.test(plain) ? normalizeAlternatives(plain) : plain;
}

const localizePunctuation = (text: string, to: TextLanguage) =>
  text
    .replace(/ *[,،](?= |$)/g, to === 'ar' ? '،' : ',')
    .replace(/ *[?؟]/g, to === 'ar' ? '؟' : '?');

/** A model adds and drops full stops, so a clause ends with the mark that its source has. */
const restoreEnding = (translation: string, source: string) =>
  /[?؟？!！]$/.test(translation)
    ? translation
    : translation.replace(/[.。।,،]+$/, '') +
      (source.match(/[.。।!?؟]$/)?.[0].replace(/[。।]/, '.') ?? '');

async function translateDirectly(
  models: Models,
  sentences: string[],
  direction: Direction,
  names: Named[],
) {
  const tokenize = createTokenizer(direction, names);
  const facts = factPattern(direction.from, names);
  const clausesBySentence = sentences.map(text => splitClauses(tokenize(normalizeArabic(text))));
  const allClauses = clausesBySentence.flat();
  const spans = allClauses.map(({ tokens }) => splitSpans(tokens, facts));
  const outputs = await translateSpans(models, spans, direction);

  return clausesBySentence.map(clauses =>
    clauses.map((clause, index): TranslatedClause => {
      const source = readClauseSource(clause);
      const comma = clause.separator.replace(/^[\s,،;؛]+$/, source ? ', ' : ',');
      const separator = localizePunctuation(comma, direction.to);
      const output = outputs[allClauses.indexOf(clause)];
      if (output === undefined) return { separator, source };
      const text = localizePunctuation(restoreEnding(output, source), direction.to);
      return { separator, source, translation: index === 0 ? capitalize(text) : text };
    }),
  );
}

const joinClauses = (clauses: TranslatedClause[] = []) =>
  clauses.length > 0 && clauses.every(({ translation }) => translation !== undefined)
    ? clauses.map(({ separator, translation }) => separator + translation).join('')
    : undefined;

/** Translates each sentence clause by clause, through English if neither language is English. */
export async function translateSentences(
  models: Models,
  sentences: string[],
  { from, to }: Direction,
  names: Named[],
) {
  if (from === 'en' || to === 'en')
    return translateDirectly(models, sentences, { from, to }, names);

  const english = await translateDirectly(models, sentences, { from, to: 'en' }, names);
  const translated = english.flat().filter(({ translation }) => translation !== undefined);
  const texts = translated.map(({ translation = '' }) => translation);
  const results = await translateDirectly(models, texts, { from: 'en', to }, names);
  return english.map(clauses =>
    clauses.map(clause => ({
      ...clause,
      translation: joinClauses(results[translated.indexOf(clause)]),
    })),
  );
}
