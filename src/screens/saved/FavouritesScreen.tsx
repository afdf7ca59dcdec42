import type { AdCard } from '@sikka/contract/ads';
import { ResultCard } from '../../components/ad/ResultCard';
import { CompareTray } from '../../components/compare/CompareTray';
import { SignInPrompt } from '../../components/SignInPrompt';
import { EmptyState, Header, PagedList, Screen } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { favouritesApi } from '../../store/api/favourites';
import { useBrowseAction } from './useBrowseAction';

const renderCard = ({ item }: { item: AdCard }) => <ResultCard ad={item} />;

export function FavouritesScreen() {
  const { t } = useWords();
  const user = useUser();
  const browse = useBrowseAction();
  const query = favouritesApi.useFavouritesInfiniteQuery(undefined, { skip: !user });
  const count = query.currentData?.pages[0]?.total;
  const subtitle = count ? t('saved.adCount', { count }) : undefined;
  const intro = { icon: 'heart-outline', text: t('saved.favouritesIntro') } as const;

  return (
    <Screen
      header={<Header title={t('saved.favourites')} subtitle={subtitle} />}
      footer={<CompareTray list="ads" />}
    >
      {user ? (
        <PagedList
          query={query}
          rowHeight={340}
          renderItem={renderCard}
          getItemType={ad => ad.kind}
          empty={<EmptyState {...intro} title={t('saved.noFavourites')} action={browse} />}
        />
      ) : (
        <SignInPrompt {...intro} title={t('saved.signInForFavourites')} />
      )}
    </Screen>
  );
}
