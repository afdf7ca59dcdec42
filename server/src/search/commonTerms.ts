import type { AdKind } from '@sikka/contract/adFields';
import type { Db } from '../core/db';
import type { Condition } from './market';

// Joining the text index to the narrow table costs a lookup per match, which is slow for a term that
// many ads contain. Each of the most common terms therefore has a bit in the narrow row itself.

export const TERM_MASK_COLUMNS = ['termMask0', 'termMask1', 'termMask2'];
/** A JavaScript number holds integers of up to 53 bits. */
const BITS_PER_MASK = 53;

const locateBit = (rank: number) => ({
  maskIndex: Math.floor(rank / BITS_PER_MASK),
  bit: 2 ** (rank % BITS_PER_MASK),
});

/** The terms that get a bit, most frequent first. `sample` has each ad's distinct terms. */
export function selectCommonTerms(sample: string[][]) {
  const adCounts = new Map<string, number>();
  for (const term of sample.flat()) adCounts.set(term, (adCounts.get(term) ?? 0) + 1);
  return [...adCounts]
    .sort(([, a], [, b]) => b - a)
    .slice(0, TERM_MASK_COLUMNS.length * BITS_PER_MASK)
    .map(([term]) => term);
}

/** The values of `TERM_MASK_COLUMNS` for an ad with these distinct `terms`. */
export function computeTermMasks(terms: string[], rankByTerm: Map<string, number>) {
  const masks = TERM_MASK_COLUMNS.map(() => 0);
  for (const term of terms) {
    const rank = rankByTerm.get(term);
    if (rank === undefined) continue;
    const { maskIndex, bit } = locateBit(rank);
    masks[maskIndex]! += bit;
  }
  return masks;
}

export type TermMatcher = (terms: string[]) => Condition;

/** Creates the function that builds the condition "the ad contains any of `terms`". */
export function createTermMatcher(db: Db, kind: AdKind): TermMatcher {
  function matchTerm(term: string) {
    const [rank] = db.column<number>(
      'SELECT rank FROM search_common_terms WHERE kind = ? AND term = ?',
      [kind, term],
    );
    if (rank === undefined) {
      const sql = `(SELECT instr(terms, ?) FROM search_${kind}_terms WHERE ad = num)`;
      return { sql, param: ` ${term} `, needsLookup: true };
    }
    const { maskIndex, bit } = locateBit(rank);
    return { sql: `${TERM_MASK_COLUMNS[maskIndex]} & ?`, param: bit, needsLookup: false };
  }

  return terms => {
    const tests = terms.map(matchTerm);
    return {
      sql: `(${tests.map(test => test.sql).join(' OR ')})`,
      params: tests.map(test => test.param),
      terms,
      needsLookup: tests.some(test => test.needsLookup),
    };
  };
}
