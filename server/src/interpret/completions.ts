import type { CarFilters, PlateFilters, Search } from '@sikka/contract/filters';
import { hasFilters, searchKey, withoutFilters } from '@sikka/contract/searchEdits';
import type { Catalogue } from '../catalogue/catalogue';
import { quantityAt } from '../language/quantities';
import { keyOf, wordsOf, type Word } from '../language/words';
import { readCarSearch } from './cars';
import { splitQuery, toValidSearch } from './interpret';
import { readPlateSearch } from './plates';
import type { Step } from './reader';
import { listCarPhrases, listPlatePhrases } from './wordCompletions';

/** How many of the last words may be the start of one phrase, as in "range rover sp". */
const UNFINISHED_LENGTHS = [3, 2, 1];
/** A longer text was pasted, so its last word is whole. */
const MAX_COMPLETED_WORDS = 26;
/** Each completion parses the last phrase again, so a longer phrase gets fewer of them. */
const MAX_REPARSED_WORDS = 48;
const MODELS_OF_A_MAKE = 16;

/** The 20 of "under 20" does not start a Peugeot, nor the k of "120k" the word Korean. */
function endsInQuantity(words: Word[], keywords = '') {
  const lastWord = words.at(-1);
  if (!lastWord || keywords.endsWith(lastWord.typed)) return false;
  const endings = UNFINISHED_LENGTHS.map(length => words.slice(-length));
  return (
    /\d/.test(lastWord.key) ||
    endings.some(ending => ending.length > 1 && quantityAt(ending)?.length === ending.length)
  );
}

/** The searches for `words`, with the last of them finished in each way that they could be. */
function completeLastWords(catalogue: Catalogue, { kind, filters }: Search, words: Word[]) {
  if (words.length > MAX_COMPLETED_WORDS || endsInQuantity(words, filters.text)) return [];
  const parse = (query: Word[], settledSteps?: Step<{}>[]) =>
    kind === 'car'
      ? readCarSearch(catalogue, query, settledSteps)
      : readPlateSearch(query, settledSteps);
  const { steps } = parse(words);

  for (const cut of new Set(UNFINISHED_LENGTHS.map(length => Math.max(0, words.length - length)))) {
    const [opening, start] = [words.slice(0, cut), keyOf(words.slice(cut))];
    const settledSteps = steps.filter(step => step.end < cut);
    const phrases =
      kind === 'car'
        ? listCarPhrases(catalogue, parse(opening, settledSteps).filters, start)
        : listPlatePhrases(start);
    if (phrases.length === 0) continue;
    const reparsedLength = words.length - (settledSteps.at(-1)?.end ?? 0);
    return phrases
      .slice(0, Math.floor(MAX_REPARSED_WORDS / reparsedLength))
      .map(phrase => parse([...opening, ...wordsOf(phrase)], settledSteps))
      .map(result => toValidSearch(kind, result.filters).search);
  }
  return [];
}

function withEachModel(catalogue: Catalogue, filters: CarFilters): Search[] {
  const make = filters.models ? undefined : catalogue.findMake(filters.makes?.join() ?? '');
  return (make?.models ?? [])
    .slice(0, MODELS_OF_A_MAKE)
    .map(({ name }) => ({ kind: 'car', filters: { ...filters, models: [name] } }));
}

const withLongerNumbers = ({ number = '', ...others }: PlateFilters): Search[] =>
  (/^\d{1,4}$/.test(number) ? ['startsWith', 'endsWith', 'contains'] : []).map(position => ({
    kind: 'plate',
    filters: { ...others, [position]: number },
  }));

/** What the text asks for as it stands, then what it may be on its way to, likeliest first. */
export function completionsOf(catalogue: Catalogue, asTyped: Search, text: string) {
  const finished = completeLastWords(catalogue, asTyped, splitQuery(text));
  const { kind, filters } = (asTyped.filters.text && finished[0]) || asTyped;
  const next = kind === 'car' ? withEachModel(catalogue, filters) : withLongerNumbers(filters);
  // Keywords that match no description would otherwise leave nothing to suggest.
  const withoutKeywords = finished.some(each => searchKey(each) !== searchKey(asTyped))
    ? []
    : [withoutFilters(asTyped, ['text'])];
  const all = [asTyped, ...finished, ...withoutKeywords, ...next].filter(hasFilters);
  return [...new Map(all.map(search => [searchKey(search), search])).values()];
}
