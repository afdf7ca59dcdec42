import type { FollowedSeller } from '@sikka/contract/follows';
import { StyleSheet } from 'react-native';
import { AdShelf } from '../../components/ad/AdTile';
import { useMark } from '../../components/saved/useMark';
import { SellerLine, useSellerSummary } from '../../components/SellerLine';
import {
  Avatar,
  Button,
  Column,
  EmptyState,
  IconButton,
  PagedList,
  Row,
  Tap,
  Text,
  useConfirm,
} from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { favouritesApi } from '../../store/api/favourites';
import { space, useIsNarrow } from '../../theme';
import { useBrowseAction } from './useBrowseAction';

function SellerWithAds({ seller }: { seller: FollowedSeller }) {
  const { t } = useWords();
  const stack = useStack();
  const confirm = useConfirm();
  const isNarrow = useIsNarrow();
  const { id, displayName: name, newestAds } = seller;
  const [, setFollowed] = useMark('follows', id);

  async function unfollow() {
    const question = { title: t('saved.unfollowTitle', { name }), action: t('saved.unfollow') };
    if (await confirm({ ...question, destructive: true })) setFollowed(false);
  }

  return (
    <Column gap="md" style={styles.entry}>
      <Row>
        <Tap
          wide
          role="link"
          label={name}
          accessibilityHint={useSellerSummary(seller)}
          onPress={() => stack.navigate('Seller', { id })}
          style={styles.seller}
        >
          <Avatar user={seller} />
          <Column grow>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            <SellerLine seller={seller} />
          </Column>
        </Tap>
        {isNarrow ? (
          <IconButton icon="account-minus-outline" label={t('saved.unfollow')} onPress={unfollow} />
        ) : (
          <Button small look="quiet" label={t('saved.unfollow')} onPress={unfollow} />
        )}
      </Row>
      {newestAds.length > 0 ? (
        // The key keeps a recycled row from starting where the last seller's was scrolled to.
        <AdShelf key={id} ads={newestAds} />
      ) : (
        <Text variant="small" color="muted">
          {t('saved.nothingOnSale')}
        </Text>
      )}
    </Column>
  );
}

const renderSeller = ({ item }: { item: FollowedSeller }) => <SellerWithAds seller={item} />;

export function FollowedSellers() {
  const { t } = useWords();
  return (
    <PagedList
      query={favouritesApi.useFollowsInfiniteQuery()}
      rowHeight={260}
      renderItem={renderSeller}
      empty={
        <EmptyState
          icon="account-heart-outline"
          title={t('saved.noFollows')}
          text={t('saved.followsIntro')}
          action={useBrowseAction()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: space.md },
  seller: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
