import type { Review } from '@sikka/contract/reviews';
import { useState } from 'react';
import { CompareTray } from '../../components/compare/CompareTray';
import { ReportMenu } from '../../components/report/ReportMenu';
import { EmptyState, Header, IconButton, Loaded, Screen, Skeleton } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { useDevice } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { hasCode } from '../../services/requestError';
import { sellersApi } from '../../store/api/sellers';
import { ReplySheet } from './ReplySheet';
import { SellerLists } from './SellerLists';

export function SellerScreen({ route, navigation }: ScreenProps<'Seller'>) {
  const { t } = useWords();
  const device = useDevice();
  const toast = useToast();
  const { id, tab } = route.params;
  const [reviewToReplyTo, setReviewToReplyTo] = useState<Review>();
  const mine = useIsMine(id);
  // A message sent a moment ago earns the right to review.
  const query = sellersApi.useSellerQuery({ id });
  const gone = hasCode(query.error, 'notFound');
  const name = query.currentData?.displayName;
  const shareUrl = query.currentData?.shareUrl;

  const title = t(query.currentData?.shop ? 'shop.showroom' : 'seller.title');
  const header = (
    <Header title={mine ? t('seller.mine') : title} subtitle={mine || gone ? undefined : name}>
      {!!name && !!shareUrl && !gone && (
        <IconButton
          icon="share-variant-outline"
          label={t('ad.share')}
          onPress={() => device.share({ title: name, url: shareUrl }).catch(toast.error)}
        />
      )}
      {!!name && !mine && !gone && (
        <ReportMenu title={name} target={{ targetType: 'user', targetId: id }} />
      )}
    </Header>
  );

  return (
    <Screen header={header} footer={<CompareTray />}>
      {gone ? (
        <EmptyState
          icon="account-off-outline"
          title={t('seller.gone')}
          action={{
            label: t('ad.browse'),
            onPress: () => navigation.popTo('Tabs', { tab: 'home' }),
          }}
        />
      ) : (
        <Loaded query={query} skeleton={<Skeleton inset heights={[280, 44, 300]} />}>
          {seller => (
            <SellerLists key={tab} seller={seller} initialTab={tab} onReply={setReviewToReplyTo} />
          )}
        </Loaded>
      )}
      {reviewToReplyTo && (
        <ReplySheet review={reviewToReplyTo} onClose={() => setReviewToReplyTo(undefined)} />
      )}
    </Screen>
  );
}
