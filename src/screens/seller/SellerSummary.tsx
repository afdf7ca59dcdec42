import type { SellerProfile } from '@sikka/contract/sellers';
import { LicenceBadge } from '../../components/LicenceBadge';
import { FollowButton } from '../../components/saved/FollowButton';
import { Avatar, Badge, Button, Card, Column, Notice, Row, Text } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { RatingSpread } from './RatingSpread';
import { ShopPhoneButtons } from './ShopPhoneButtons';

interface Props {
  seller: SellerProfile;
  /** Hears that the reader has gone to write their review. */
  onReview(): void;
}

function Actions({ seller: { id, mayReview, myReview }, onReview }: Props) {
  const { t } = useWords();
  const stack = useStack();

  function review() {
    onReview();
    stack.navigate('WriteReview', { id });
  }

  return (
    <Row>
      <Column grow>
        <FollowButton sellerId={id} />
      </Column>
      {(mayReview || myReview) && (
        <Button small label={t(myReview ? 'seller.edit' : 'seller.write')} onPress={review} />
      )}
    </Row>
  );
}

export function SellerSummary({ seller, onReview }: Props) {
  const { t, format } = useWords();
  const stack = useStack();
  const mine = useIsMine(seller.id);
  const isTrader = seller.sellerType === 'trader';
  return (
    <Card gap="lg">
      <Row gap="md">
        <Avatar user={seller} size={64} />
        <Column grow gap="xs" align="flex-start">
          <Text variant="heading" role="heading">
            {seller.displayName}
          </Text>
          <Row wrap gap="xs">
            {seller.sellerType && (
              <Badge
                icon={isTrader ? 'storefront-outline' : 'account-outline'}
                tone={isTrader ? 'accent' : 'neutral'}
                label={format.label('sellerType', seller.sellerType)}
              />
            )}
            {seller.isLicenceChecked && <LicenceBadge />}
          </Row>
          <Text variant="caption" color="muted">
            {t('account.memberSince', { month: format.month(seller.createdAt) })}
          </Text>
        </Column>
      </Row>
      {!!seller.shop?.description && (
        <Text written selectable variant="small">
          {seller.shop.description}
        </Text>
      )}
      <RatingSpread seller={seller} />
      {seller.shop?.showPhone && !mine && <ShopPhoneButtons seller={seller} />}
      {seller.shop && mine && (
        <Button
          small
          look="tinted"
          icon="pencil-outline"
          label={t('shop.edit')}
          onPress={() => stack.navigate('EditShop')}
        />
      )}
      {seller.hiddenReason ? (
        <Notice written tone="danger" title={t('seller.suspended')} text={seller.hiddenReason} />
      ) : (
        !mine && <Actions seller={seller} onReview={onReview} />
      )}
    </Card>
  );
}
