import { catalogueEndpoints, type Make } from '@sikka/contract/catalogue';
import { describeRequest, type Reply } from '@sikka/contract/endpoint';
import type { AnyFilters } from '@sikka/contract/searchEdits';
import { RARELY_CHANGING } from '../store/api/api';
import { catalogueApi, useMakesQuery } from '../store/api/catalogue';
import { useAppSelector } from './store';

const NONE: Make[] = [];
const selectAllMakes = catalogueApi.endpoints.makes.select({});

/**
 * Every make with its models and their generations, the most traded first, beside the state of
 * the request. `makes` is empty until they arrive. `matchNames` searches them.
 */
export function useMakes({ skip = false } = {}) {
  const query = useMakesQuery({}, { ...RARELY_CHANGING, skip });
  return { ...query, makes: query.data?.items ?? NONE };
}

/** Only the makes and models that a search names, so that Home does not load the whole catalogue. */
export function useNamedMakes({ makes, excludedMakes, models, generations }: AnyFilters) {
  const filters = { makes, excludedMakes, models, generations };
  const { url } = describeRequest(catalogueEndpoints.makes, { filters });
  const cached = useAppSelector(
    state => state.cachedPublicData.entries.find(entry => entry.url === url)?.reply,
  ) as Reply<typeof catalogueEndpoints.makes> | undefined;
  const allMakes = useAppSelector(state => selectAllMakes(state).data);
  const hasNames = Object.values(filters).some(Boolean);
  // A cached reply is refreshed once another screen has loaded the catalogue, and not at start-up.
  const shouldFetch = hasNames && (!cached || !!allMakes);
  const { currentData, isError } = useMakesQuery(
    { filters },
    { ...RARELY_CHANGING, skip: !shouldFetch },
  );
  // A search that was made offline has no cached reply, but the whole catalogue may be stored.
  useMakes({ skip: !isError });
  return (allMakes ?? currentData ?? cached)?.items ?? NONE;
}
