import { equipment, equipmentKeys } from '@sikka/contract/equipment';
import { listSpellings, listTerms } from './glossary';
import { createTermMatcher } from './termMatcher';

export const equipmentTerms = equipmentKeys.map(key => ({
  topic: 'equipment' as const,
  key,
  spellings: [equipment[key].en, equipment[key].ar, ...listSpellings('equipment', key)],
}));

const phraseTerms = listTerms('phrase').map(({ key, spellings, en = [], ar = [] }) => ({
  topic: 'phrase' as const,
  key,
  spellings: [spellings, en, ar].flat(),
}));

/** The glossary's terms that ads are searched for by meaning, and not word by word. */
export const tradeTerms = [...equipmentTerms, ...phraseTerms];
export type TradeTerm = (typeof tradeTerms)[number];

export const matchTradeTerm = createTermMatcher(tradeTerms);
