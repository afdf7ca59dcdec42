import { priceEndpoints } from '@sikka/contract/prices';
import { api, calls } from './api';

const getAdTags = (_reply: unknown, _error: unknown, { id }: { id: string }) =>
  [{ type: 'Ad', id }] as const;

export const {
  usePriceGuideQuery,
  usePriceEstimateQuery,
  usePriceHistoryQuery,
  useValuationQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    priceGuide: build.query({ ...calls(priceEndpoints.guide), providesTags: getAdTags }),
    priceEstimate: build.query(calls(priceEndpoints.estimate)),
    valuation: build.query(calls(priceEndpoints.valuation)),
    priceHistory: build.query({ ...calls(priceEndpoints.history), providesTags: getAdTags }),
  }),
});
