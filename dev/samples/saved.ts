import { alertEndpoints } from '@sikka/contract/alerts';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import type { Search } from '@sikka/contract/filters';
import { followEndpoints } from '@sikka/contract/follows';
import { MINUTE } from '@sikka/contract/time';
import { askingPrice } from './prices';
import type { Market, SampleServer } from './types';

const ALERTS: Search[] = [
  { kind: 'plate', filters: { emirates: ['dubai'], digitCounts: [3] } },
  {
    kind: 'car',
    filters: { makes: ['Nissan'], models: ['Patrol'], yearFrom: 2020, regionalSpecs: ['gcc'] },
  },
  { kind: 'car', filters: { makes: ['Toyota'], priceTo: 80_000 } },
];

/** Gives the buyer favourites, alerts and followed sellers, then makes news for each to bring. */
export async function loadSaved(server: SampleServer, market: Market) {
  const { ads, jobs, call, backdate } = server;
  const { buyer, seller, trader } = market.logins;
  const onSale = market.ads
    .flatMap(({ id }) => ads.find(id) ?? [])
    .filter(ad => ad.status === 'active');
  const cars = onSale.filter(ad => ad.kind === 'car');
  const favourites = [...onSale.filter(ad => ad.kind === 'plate').slice(0, 1), ...cars.slice(1, 4)];

  backdate(10 * MINUTE);
  for (const { id } of favourites) await call(buyer, favouriteEndpoints.add, { adId: id });
  for (const { id } of [seller, trader]) await call(buyer, followEndpoints.add, { sellerId: id });
  for (const search of ALERTS) await call(buyer, alertEndpoints.create, search);

  async function minutesAgo(minutes: number, happen: () => unknown) {
    backdate(minutes * MINUTE);
    happen();
    await jobs.runAll();
  }

  const plate = {
    kind: 'plate',
    emirate: 'dubai',
    code: 'R',
    number: '4884',
    priceAed: 68_000,
  } as const;
  const liked = favourites.at(-1);
  const toyota = cars.find(ad => ad.makeName === 'Toyota' && Number(ad.priceAed) <= 80_000);
  await minutesAgo(9, () => ads.act(ads.create(trader.id, plate), 'publish'));
  await minutesAgo(
    6,
    () => liked && ads.update(liked, { priceAed: askingPrice(Number(liked.priceAed) * 0.95) }),
  );
  await minutesAgo(2, () => toyota && ads.act(ads.act(toyota, 'pause'), 'resume'));
  backdate(0);
}
