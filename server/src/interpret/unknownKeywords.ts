import type { Interpretation } from '@sikka/contract/interpret';
import { hasFilters, withFilters } from '@sikka/contract/searchEdits';
import { foldText } from '@sikka/contract/text';
import type { SearchService } from '../search/search';
import { extractTerms } from '../search/statedTerms';

/** Bounds the number of index lookups for one text. */
const MAX_CHECKED_KEYWORDS = 8;

/**
 * Moves the keywords that no ad contains to `ignored`, if the rest of the search then finds ads.
 * Trade terms stay, so that a buyer can set an alert for one.
 */
export function ignoreUnknownKeywords(index: SearchService, interpretation: Interpretation) {
  const { kind, filters, ignored } = interpretation;
  if (!filters.text) return interpretation;
  const keywords = filters.text.split(' ');
  const plainWords = extractTerms(filters.text).rest.split(' ');
  const unknown = [...new Set(keywords)]
    .filter(word => plainWords.includes(foldText(word)))
    .slice(0, MAX_CHECKED_KEYWORDS)
    .filter(text => index.count({ kind, filters: { text } }) === 0);
  if (unknown.length === 0) return interpretation;

  const text = keywords.filter(word => !unknown.includes(word)).join(' ');
  const wider = withFilters(interpretation, { text: text || undefined });
  if (!hasFilters(wider) || index.count(wider) === 0) return interpretation;
  return { ...interpretation, ...wider, ignored: [...ignored, ...unknown] } as Interpretation;
}
