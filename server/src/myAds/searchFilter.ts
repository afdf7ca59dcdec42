import { spellingsOf } from '@sikka/contract/choiceAliases';
import type { Named } from '@sikka/contract/catalogue';
import { foldText } from '@sikka/contract/text';
import { choicesOf } from '@sikka/contract/vocabulary';
import { LRUCache } from 'lru-cache';
import type { Context } from '../feature';

/** A shorter term occurs inside too many names to be matched as a substring. */
const MIN_SUBSTRING_LENGTH = 3;
const MIN_VIN_SUBSTRING_LENGTH = 4;

interface Term {
  text: string;
  /** The last term may be incomplete, because the user is still typing it. */
  isLast: boolean;
}

/** The keywords by which a user may search for each stored value of a column. */
type ColumnKeywords = { value: string; keywords: string[] }[];

const splitWords = (text: string): string[] => foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * Maps "CR-V" to `['crv', 'cr', 'v']`, for each line of its key. Cached, because every keystroke
 * compares the same names.
 */
const keywordCache = new LRUCache<string, string[]>({
  max: 20_000,
  memoMethod: spellings =>
    spellings
      .split('\n')
      .map(splitWords)
      .flatMap(words => [words.join(''), ...words]),
});

const listKeywords = (spellings: string[]) => keywordCache.memo(spellings.join('\n'));

function matchesKeyword({ text, isLast }: Term, keyword: string) {
  if (text.length >= MIN_SUBSTRING_LENGTH) return keyword.includes(text);
  return isLast ? keyword.startsWith(text) : keyword === text;
}

const findMatchingValues = (columnKeywords: ColumnKeywords, term: Term) =>
  columnKeywords
    .filter(({ keywords }) => keywords.some(keyword => matchesKeyword(term, keyword)))
    .map(({ value }) => value);

const listSpellings = (name: string, entry: Named | undefined) =>
  entry ? [name, entry.nameAr ?? name, ...entry.aliases] : [name];

/** The names in this seller's ads, with their Arabic forms and aliases from the catalogue. */
function readKeywordsByColumn({ db, catalogue }: Context, sellerId: string) {
  const names = db.one<Record<'makes' | 'models' | 'trims', string>>(
    `SELECT json_group_array(DISTINCT makeName) AS makes,
       json_group_array(DISTINCT modelName) AS models, json_group_array(DISTINCT trimName) AS trims
     FROM ads INDEXED BY ads_for_owner_search WHERE sellerId = ?`,
    sellerId,
  );
  const mapToKeywords = (namesJson: string, entries: Named[]): ColumnKeywords => {
    const entriesByName = new Map(entries.map(entry => [entry.name, entry]));
    const values = (JSON.parse(namesJson) as (string | null)[]).filter(name => name !== null);
    return values.map(value => ({
      value,
      keywords: listKeywords(listSpellings(value, entriesByName.get(value))),
    }));
  };
  const makes = catalogue.makes();
  const models = makes.flatMap(make => make.models);
  return {
    makeName: mapToKeywords(names.makes, makes),
    modelName: mapToKeywords(names.models, models),
    trimName: mapToKeywords(names.trims, []),
    emirate: choicesOf('emirate').map(value => ({
      value,
      keywords: listKeywords(spellingsOf('emirate', value)),
    })),
  };
}

/**
 * An SQL condition, with its named parameters, for the ads that match every term of `query`.
 * It names only columns of the index `ads_for_owner_search`.
 */
export function buildSearchFilter(context: Context, sellerId: string, query: string) {
  const words = splitWords(query);
  const params: Record<string, string> = {};
  if (words.length === 0) return { sql: 'TRUE', params };

  function bindParam(value: string) {
    const name = `search${Object.keys(params).length}`;
    params[name] = value;
    return `:${name}`;
  }

  const buildVinCondition = (text: string) =>
    text.length >= MIN_VIN_SUBSTRING_LENGTH
      ? `instr(vin, ${bindParam(text.toUpperCase())})`
      : 'FALSE';

  const keywordsByColumn = Object.entries(readKeywordsByColumn(context, sellerId));

  function buildTermCondition(term: Term) {
    const text = bindParam(term.text.toUpperCase());
    const alternatives = [
      ...keywordsByColumn.map(([column, keywords]) => {
        const values = findMatchingValues(keywords, term);
        if (values.length === 0) return 'FALSE';
        return `${column} IN (SELECT value FROM json_each(${bindParam(JSON.stringify(values))}))`;
      }),
      term.text.length >= MIN_SUBSTRING_LENGTH ? `instr(year, ${text}) = 1` : 'FALSE',
      buildVinCondition(term.text),
      `instr(number, ${text})`,
      `${text} IN (code, code || number)`,
    ];
    return `(${alternatives.join(' OR ')})`;
  }

  const termConditions = words.map((text, index) =>
    buildTermCondition({ text, isLast: index === words.length - 1 }),
  );
  // A VIN may be typed with spaces or hyphens, which split it into terms too short to match.
  const wholeVinCondition = buildVinCondition(words.join(''));
  return { sql: `((${termConditions.join(' AND ')}) OR ${wholeVinCondition})`, params };
}
