import { skipToken } from '@reduxjs/toolkit/query';
import type { AdKind } from '@sikka/contract/adFields';
import { adKinds } from '@sikka/contract/adKinds';
import type { AdCard } from '@sikka/contract/ads';
import type { Review } from '@sikka/contract/reviews';
import type { SellerProfile } from '@sikka/contract/sellers';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ResultCard } from '../../components/ad/ResultCard';
import { Column, EmptyState, PagedList, Segmented } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { sellersApi } from '../../store/api/sellers';
import { space } from '../../theme';
import { ReviewCard } from './ReviewCard';
import { SellerSummary } from './SellerSummary';
import { ShopDetails } from './ShopDetails';
import { StockSearch } from './StockSearch';

type Shelf = AdKind | 'reviews';
type Item = AdCard | Review;

interface Props {
  seller: SellerProfile;
  initialTab?: Shelf;
  onReply(review: Review): void;
}

/** A seller's cars, plates and reviews take turns in one list, which keeps its scroll position. */
export function SellerLists({ seller, initialTab, onReply }: Props) {
  const { t, format } = useWords();
  const { id, activeAds, ratingCount, myReview } = seller;
  const counts = { ...activeAds, reviews: ratingCount };
  const shelves: Shelf[] = [...adKinds.filter(kind => counts[kind] > 0), 'reviews'];
  const [chosen, choose] = useState(initialTab);
  const shelf = shelves.find(each => each === chosen) ?? shelves[0] ?? 'reviews';

  const showsReviews = shelf === 'reviews';
  const ads = sellersApi.useSellerAdsInfiniteQuery(showsReviews ? skipToken : { id, kind: shelf });
  const reviews = sellersApi.useReviewsInfiniteQuery({ id });

  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      'kind' in item ? <ResultCard ad={item} /> : <ReviewCard review={item} onReply={onReply} />,
    [onReply],
  );

  return (
    <PagedList<Item>
      query={showsReviews ? reviews : ads}
      rowHeight={shelf === 'car' ? 300 : 140}
      renderItem={renderItem}
      getItemType={item => ('kind' in item ? item.kind : 'review')}
      ListHeaderComponent={
        <Column gap="md" style={styles.top}>
          <SellerSummary seller={seller} onReview={() => choose('reviews')} />
          {seller.shop && <ShopDetails name={seller.displayName} shop={seller.shop} />}
          {shelves.length > 1 && (
            <Segmented<Shelf>
              label={seller.displayName}
              options={shelves}
              labelOf={each => t(`seller.shelves.${each}`, { total: format.number(counts[each]) })}
              value={shelf}
              onChange={choose}
            />
          )}
          {!showsReviews && counts[shelf] > 1 && <StockSearch sellerId={id} kind={shelf} />}
          {showsReviews && !!myReview?.hiddenReason && <ReviewCard review={myReview} />}
        </Column>
      }
      empty={
        showsReviews ? (
          <EmptyState icon="star-outline" title={t('ad.noReviews')} text={t('seller.whoReviews')} />
        ) : (
          <EmptyState icon="tag-off-outline" title={t('seller.noAds')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ top: { paddingBottom: space.md } });
