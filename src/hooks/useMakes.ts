import type { Make } from '@sikka/contract/catalogue';
import { RARELY_CHANGING } from '../store/api/api';
import { useMakesQuery } from '../store/api/catalogue';
import { selectCachedMakes } from '../store/offlineCache';
import { useAppSelector } from './store';

const NONE: Make[] = [];

/**
 * Every make with its models and their generations, the most traded first, beside the state of
 * the request. `makes` is empty until they arrive. `matchNames` searches them.
 */
export function useMakes() {
  const query = useMakesQuery(undefined, RARELY_CHANGING);
  return { ...query, makes: query.data?.items ?? NONE };
}

/** The makes as they were last downloaded, so that naming a search costs no download at start-up. */
export function useCachedMakes() {
  const cachedMakes = useAppSelector(selectCachedMakes);
  useMakesQuery(undefined, { ...RARELY_CHANGING, skip: !!cachedMakes });
  return cachedMakes ?? NONE;
}
