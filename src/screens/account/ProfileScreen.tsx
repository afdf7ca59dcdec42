import type { Account } from '@sikka/contract/accounts';
import { SellerLine } from '../../components/SellerLine';
import {
  Avatar,
  Card,
  Column,
  Header,
  Icon,
  ListRow,
  Notice,
  Page,
  Row,
  RowGroup,
  Screen,
  Tap,
  Text,
} from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { sellersApi } from '../../store/api/sellers';
import { useIsNarrow } from '../../theme';
import { LicenceQueueRow } from '../moderation/licences/LicenceQueueRow';
import { ModerationRow } from '../moderation/ModerationRow';
import { MyAdsRow } from '../myAds/MyAdsRow';
import { GuestInvitation } from './GuestInvitation';

function Identity({ user }: { user: Account }) {
  const { t, format } = useWords();
  const stack = useStack();
  const isNarrow = useIsNarrow();
  // The reply brings the account's rating up to date.
  sellersApi.endpoints.seller.useQuerySubscription({ id: user.id });
  return (
    <Tap
      wide
      label={t('account.editProfile')}
      accessibilityHint={user.displayName}
      onPress={() => stack.navigate('EditProfile')}
    >
      <Row gap="md">
        <Avatar user={user} size={isNarrow ? 44 : 56} />
        <Column grow>
          <Text variant="heading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <SellerLine seller={user} />
          <Text variant="caption" color="muted">
            {t('account.memberSince', { month: format.month(user.createdAt) })}
          </Text>
        </Column>
        <Icon name="pencil-outline" color="muted" />
      </Row>
    </Tap>
  );
}

export function ProfileScreen() {
  const { t } = useWords();
  const stack = useStack();
  const user = useUser();

  return (
    <Screen header={<Header back={false} title={t('common.tabs.profile')} />}>
      <Page>
        <Card flush={!user}>{user ? <Identity user={user} /> : <GuestInvitation />}</Card>
        {!!user?.hiddenReason && (
          <Notice written tone="danger" title={t('account.suspended')} text={user.hiddenReason} />
        )}
        <RowGroup>
          <MyAdsRow />
          <ListRow
            icon="heart-outline"
            label={t('saved.favourites')}
            onPress={() => stack.navigate('Favourites')}
          />
          <ListRow
            icon="bell-ring-outline"
            label={t('saved.alertsAndFollowing')}
            onPress={() => stack.navigate('Alerts')}
          />
          {user && (
            <ListRow
              icon="account-star-outline"
              label={t('seller.mine')}
              onPress={() => stack.navigate('Seller', { id: user.id })}
            />
          )}
          {user?.sellerType === 'trader' && (
            <ListRow
              icon="storefront-outline"
              label={t('shop.title')}
              onPress={() => stack.navigate('EditShop')}
            />
          )}
          {user?.sellerType === 'trader' && (
            <ListRow
              icon="check-decagram-outline"
              label={t('licence.title')}
              onPress={() => stack.navigate('Licence')}
            />
          )}
          {user?.role === 'moderator' && <ModerationRow />}
          {user?.role === 'moderator' && <LicenceQueueRow />}
          <ListRow
            icon="cog-outline"
            label={t('account.settings')}
            onPress={() => stack.navigate('Settings')}
          />
        </RowGroup>
      </Page>
    </Screen>
  );
}
