import type { Named } from '@sikka/contract/catalogue';
import type { TextLanguage } from '@sikka/contract/textLanguage';
import { setImmediate } from 'node:timers/promises';
import type { Direction, Models } from '../translator';
import { capitalize } from './casing';
import { readSource, splitClauses } from './clauses';
import { factPattern } from './facts';
import { glossProse } from './glosses';
import { loadLexicon } from './lexicon';
import { normalizeArabic } from './normalizeArabic';
import {
  extendDenials,
  linkDamageToParts,
  mergeEnglishAdjectives,
  mergeNounPhrases,
} from './phrases';
import { splitSpans } from './spans';
import { createTokenizer } from './tokens';
import { translateSpans } from './translateSpans';

export interface TranslatedClause {
  separator: string;
  source: string;
  /** Undefined if no translation passed the checks. */
  translation?: string;
}

const localizePunctuation = (text: string, to: TextLanguage) =>
  text
    // An opener such as "its faults:" has a colon of its own.
    .replace(/: *:/g, ':')
    .replace(/ *[,،](?= |$)/g, to === 'ar' ? '،' : ',')
    .replace(/ *[?؟]/g, to === 'ar' ? '؟' : '?');

/** A model adds and drops full stops, so a clause ends with the mark that its source has. */
const restoreEnding = (translation: string, source: string) =>
  /[?؟？!！]$/.test(translation)
    ? translation
    : translation.replace(/[.。।,،]+$/, '') +
      (source.match(/[.。।!?؟]$/)?.[0].replace(/[。।]/, '.') ?? '');

/** Cuts each sentence into clauses, and each clause into what the model must and must not change. */
async function prepareClauses(sentences: string[], direction: Direction, names: Named[]) {
  const lexicon = await loadLexicon(direction.from);
  const tokenize = createTokenizer(lexicon, direction, names);
  const facts = factPattern(direction.from, names);

  const prepareArabic = (sentence: string) =>
    splitClauses(extendDenials(mergeNounPhrases(tokenize(normalizeArabic(sentence, lexicon))))).map(
      clause => ({
        ...clause,
        spans: splitSpans(glossProse(linkDamageToParts(clause.tokens), lexicon), facts),
      }),
    );
  const prepareOther = (sentence: string) =>
    splitClauses(mergeEnglishAdjectives(tokenize(sentence))).map(clause => ({
      ...clause,
      spans: splitSpans(clause.tokens, facts),
    }));

  const clausesBySentence = [];
  for (const sentence of sentences) {
    // A long ad would otherwise block other requests.
    await setImmediate();
    clausesBySentence.push((direction.from === 'ar' ? prepareArabic : prepareOther)(sentence));
  }
  return clausesBySentence;
}

async function translateDirectly(
  models: Models,
  sentences: string[],
  direction: Direction,
  names: Named[],
) {
  const clausesBySentence = await prepareClauses(sentences, direction, names);
  const allClauses = clausesBySentence.flat();
  const spans = allClauses.map(clause => clause.spans);
  const outputs = await translateSpans(models, spans, direction);

  return clausesBySentence.map(clauses =>
    clauses.map((clause, index): TranslatedClause => {
      const source = readSource(clause.tokens);
      const comma = clause.separator.replace(/^[\s,،;؛]+$/, source ? ', ' : ',');
      const separator = localizePunctuation(comma, direction.to);
      const position = allClauses.indexOf(clause);
      const output = outputs[position];
      if (output === undefined) {
        const followsTranslation = outputs[position - 1] !== undefined;
        return { separator: followsTranslation ? separator : clause.separator, source };
      }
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
