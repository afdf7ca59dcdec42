import type { Make } from '@sikka/contract/catalogue';
import { RARELY_CHANGING } from '../store/api/api';
import { useMakesQuery } from '../store/api/catalogue';

const NONE: Make[] = [];

/**
 * Every make with its models and their generations, the most traded first, beside the state of
 * the request. `makes` is empty until they arrive. `matchNames` searches them.
 */
export function useMakes() {
  const query = useMakesQuery(undefined, RARELY_CHANGING);
  return { ...query, makes: query.data?.items ?? NONE };
}
