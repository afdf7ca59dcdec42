import { adEndpoints, type Ad } from '@sikka/contract/ads';
import { catalogueEndpoints, type Trim } from '@sikka/contract/catalogue';
import type { Services } from '../../services';
import { hasCode, type RequestError } from '../../services/requestError';
import { api } from './api';

/** By id. Null for what has gone. */
type Latest<Item> = Record<string, Item | null>;
type Http = Services['http'];

export type ComparedAd = Ad & { trim: Trim | null };

const unlessGone = <Item>(request: Promise<Item>) =>
  request.catch(error => (hasCode(error, 'notFound') ? null : Promise.reject(error)));

const fetchTrim = (http: Http, id: string) => http.call(catalogueEndpoints.trim, { id });

async function fetchAd(http: Http, id: string): Promise<ComparedAd> {
  const ad = await http.call(adEndpoints.get, { id });
  const trimId = ad.kind === 'car' && ad.trimId;
  return { ...ad, trim: trimId ? await unlessGone(fetchTrim(http, trimId)) : null };
}

const eachBy =
  <Item>(fetchOne: (http: Http, id: string) => Promise<Item>) =>
  (ids: string[], { extra }: { extra: unknown }) =>
    Promise.all(
      ids.map(async id => [id, await unlessGone(fetchOne((extra as Services).http, id))] as const),
    ).then(
      entries => ({ data: Object.fromEntries(entries) }),
      (error: RequestError) => ({ error }),
    );

export const { useComparedAdsQuery, useComparedTrimsQuery } = api.injectEndpoints({
  endpoints: build => ({
    comparedAds: build.query<Latest<ComparedAd>, string[]>({
      queryFn: eachBy(fetchAd),
      providesTags: ['AdList'],
    }),
    comparedTrims: build.query<Latest<Trim>, string[]>({ queryFn: eachBy(fetchTrim) }),
  }),
});
