import { skipToken } from '@reduxjs/toolkit/query';
import { SECOND } from '@sikka/contract/time';
import type { VinLookup } from '@sikka/contract/vin';
import { useOnline } from '../../../hooks/store';
import { vinApi } from '../../../store/api/vin';

const RETRY_INTERVAL_MS = 3 * SECOND;

export const EMPTY_LOOKUP: VinLookup = {};

const hasRequiredSpecs = ({ makeName, modelName, year, bodyType, fuel }: VinLookup) =>
  [makeName, modelName, year, bodyType, fuel].every(Boolean);

/** Looks up `vin`, and retries until the server answers. */
export function useVinLookup(vin: string | undefined) {
  const isOnline = useOnline();
  const input = vin ? { vin } : skipToken;
  const { currentData: lookup, error } = vinApi.endpoints.vinLookup.useQueryState(input);
  const hasFailed = !lookup && !!error;
  vinApi.endpoints.vinLookup.useQuerySubscription(input, {
    pollingInterval: hasFailed && isOnline ? RETRY_INTERVAL_MS : 0,
  });

  if (!vin) return undefined;
  if (!lookup) return { lookup: EMPTY_LOOKUP, status: hasFailed ? 'failed' : 'pending' } as const;
  return { lookup, status: hasRequiredSpecs(lookup) ? 'complete' : 'partial' } as const;
}
