import type { MyAd } from '@sikka/contract/myAds';
import { EmptyState, Header, PagedList, Screen } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { myAdsApi } from '../../store/api/myAds';
import { CARD_HEIGHT, MyAdCard } from './MyAdCard';

const renderCard = ({ item }: { item: MyAd }) => <MyAdCard ad={item} />;

export function HiddenAds() {
  const { t } = useWords();
  const query = myAdsApi.useMyAdsInfiniteQuery({ status: 'hidden' });
  return (
    <Screen header={<Header title={t('myAds.hiddenTitle')} />}>
      <PagedList
        query={query}
        rowHeight={CARD_HEIGHT}
        renderItem={renderCard}
        empty={
          <EmptyState
            icon="eye-check-outline"
            title={t('myAds.emptyTitle.hidden')}
            text={t('myAds.emptyIntro.hidden')}
          />
        }
      />
    </Screen>
  );
}
