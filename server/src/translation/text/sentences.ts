import type { TextLanguage } from '@sikka/contract/textLanguage';
import type { Models } from '../translator';
import { capitalize } from './casing';
import type { PreparedClause, SentenceBatch } from './prepareClauses';
import { translateSpans } from './translateSpans';

/** The two CPU-heavy stages of a translation. */
export interface Stages {
  prepareClauses(batch: SentenceBatch): PreparedClause[][] | Promise<PreparedClause[][]>;
  models: Models;
}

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
    .replace(/(?<!\S)[&و] (?=[ء-ي])/g, 'و')
    .replace(/ *[?؟]/g, to === 'ar' ? '؟' : '?');

/** A model adds and drops full stops, so a clause ends with the mark that its source has. */
const restoreEnding = (translation: string, source: string) =>
  /[?؟？!！]$/.test(translation)
    ? translation
    : translation.replace(/[.。।,،]+$/, '') +
      (source.match(/[.。।!?؟]$/)?.[0].replace(/[。।]/, '.') ?? '');

async function translateDirectly({ prepareClauses, models }: Stages, batch: SentenceBatch) {
  const { direction } = batch;
  const clausesBySentence = await prepareClauses(batch);
  const allClauses = clausesBySentence.flat();
  const spans = allClauses.map(clause => clause.spans);
  const outputs = await translateSpans(models, spans, direction);

  return clausesBySentence.map(clauses =>
    clauses.map((clause, index): TranslatedClause => {
      const { source } = clause;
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
export async function translateSentences(stages: Stages, batch: SentenceBatch) {
  const { from, to } = batch.direction;
  if (from === 'en' || to === 'en') return translateDirectly(stages, batch);

  const english = await translateDirectly(stages, { ...batch, direction: { from, to: 'en' } });
  const translated = english.flat().filter(({ translation }) => translation !== undefined);
  const results = await translateDirectly(stages, {
    ...batch,
    sentences: translated.map(({ translation = '' }) => translation),
    direction: { from: 'en', to },
  });
  return english.map(clauses =>
    clauses.map(clause => ({
      ...clause,
      translation: joinClauses(results[translated.indexOf(clause)]),
    })),
  );
}
