import type { AdCard } from '@sikka/contract/ads';
import type { Search } from '@sikka/contract/filters';
import { useMemo, type ReactElement } from 'react';
import { AdTile } from '../../components/ad/AdTile';
import { ResultCard } from '../../components/ad/ResultCard';
import { NoMatches } from '../../components/search/NoMatches';
import { Column, PagedList, Row } from '../../components/ui';
import { getUniqueItems } from '../../store/api/api';
import { searchApi } from '../../store/api/search';

/** One plate, or two cars side by side. */
interface Line {
  id: string;
  first: AdCard;
  second?: AdCard;
}

const groupIntoLines = (ads: AdCard[]) =>
  ads.flatMap((first, at): Line[] => {
    if (first.kind === 'plate') return [{ id: first.id, first }];
    return at % 2 ? [] : [{ id: first.id, first, second: ads[at + 1] }];
  });

/** Long enough that the first render uses the page that `startStore` prefetched. */
const MAX_AGE_SECONDS = 10;

const renderLine = ({ item: { first, second } }: { item: Line }) =>
  first.kind === 'plate' ? (
    <ResultCard ad={first} />
  ) : (
    <Row gap="md" align="stretch">
      <Column grow>
        <AdTile ad={first} />
      </Column>
      <Column grow>{second && <AdTile ad={second} />}</Column>
    </Row>
  );

interface Props {
  search: Search;
  onShowAll(): void;
  /** Stands above the ads, and scrolls with them. */
  children: ReactElement;
}

export function NewestAds({ search, onShowAll, children }: Props) {
  const query = searchApi.useResultsInfiniteQuery(
    { ...search, sort: 'newest' },
    { refetchOnMountOrArgChange: MAX_AGE_SECONDS },
  );
  const pages = query.currentData?.pages;
  const lines = useMemo(() => {
    const items = pages && groupIntoLines(getUniqueItems(pages));
    return items && { pages: [{ items, total: items.length, nextCursor: null }] };
  }, [pages]);
  return (
    <PagedList
      query={{ ...query, currentData: lines }}
      rowHeight={190}
      cardsPerRow={search.kind === 'car' ? 2 : 1}
      renderItem={renderLine}
      getItemType={line => line.first.kind}
      ListHeaderComponent={children}
      empty={<NoMatches search={search} onClear={onShowAll} />}
    />
  );
}
