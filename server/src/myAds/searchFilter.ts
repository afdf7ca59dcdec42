import { isVariantOf, type Named } from '@sikka/contract/catalogue';
import { latestModelYear } from '@sikka/contract/limits';
import { splitWords } from '@sikka/contract/text';
import { choicesOf } from '@sikka/contract/vocabulary';
import { LRUCache } from 'lru-cache';
import { spellingsOf } from '../language/choiceSpellings';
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

/** The names in this seller's ads, with their Arabic forms, for half-typed terms. */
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
      keywords: listKeywords([value, entriesByName.get(value)?.nameAr ?? value]),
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
 * Only a generation or variant needs a column outside the index `ads_for_owner_search`.
 */
export function buildSearchFilter(context: Context, sellerId: string, query: string) {
  const words = splitWords(query);
  const params: Record<string, string | number> = {};
  if (words.length === 0) return { sql: 'TRUE', params };

  function bindParam(value: string | number) {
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
      `instr(upper(replace(stockNumber, '-', '')), ${text})`,
      `instr(number, ${text})`,
      `${text} IN (code, code || number)`,
    ];
    return `(${alternatives.join(' OR ')})`;
  }

  const buildTermsCondition = (texts: string[]) =>
    texts
      .map((text, index) => buildTermCondition({ text, isLast: index === texts.length - 1 }))
      .join(' AND ');

  /** Matches the car that `query` names in any spelling, such as "chevy" or "فكسار 2020". */
  function buildCarCondition() {
    const { make, model, generation, variant, leftover } = context.catalogue.resolveName(query);
    if (!make) return 'FALSE';
    const conditions = [`makeName = ${bindParam(make.name)}`];
    if (model) conditions.push(`modelName = ${bindParam(model.name)}`);
    if (model && variant) {
      const variants = model.variants.filter(each => isVariantOf(each, variant.name));
      const names = bindParam(JSON.stringify(variants.map(each => each.name)));
      conditions.push(`variantName IN (SELECT value FROM json_each(${names}))`);
    }
    if (generation) {
      const { id, yearFrom, yearTo } = generation;
      conditions.push(
        `year BETWEEN ${bindParam(yearFrom)} AND ${bindParam(yearTo ?? latestModelYear())}`,
        `(generationId IS NULL OR generationId = ${bindParam(id)})`,
      );
    }
    return [...conditions, buildTermsCondition(splitWords(leftover))].filter(Boolean).join(' AND ');
  }

  // A VIN may be typed with spaces or hyphens, which split it into terms too short to match.
  const wholeVinCondition = buildVinCondition(words.join(''));
  const alternatives = [buildTermsCondition(words), buildCarCondition(), wholeVinCondition];
  return { sql: `(${alternatives.map(sql => `(${sql})`).join(' OR ')})`, params };
}
