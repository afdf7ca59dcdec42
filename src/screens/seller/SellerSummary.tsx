import type { SellerProfile } from '@sikka/contract/sellers';
import { FollowButton } from '../../components/saved/FollowButton';
import { Avatar, Badge, Button, Card, Column, Notice, Row, Text } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { RatingSpread } from './RatingSpread';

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
          {seller.sellerType && (
            <Badge
              icon={isTrader ? 'storefront-outline' : 'account-outline'}
              tone={isTrader ? 'accent' : 'neutral'}
              label={format.label('sellerType', seller.sellerType)}
            />
          )}
          <Text variant="caption" color="muted">
            {t('account.memberSince', { month: format.month(seller.createdAt) })}
          </Text>
        </Column>
      </Row>
      <RatingSpread seller={seller} />
      {seller.hiddenReason ? (
        <Notice written tone="danger" title={t('seller.suspended')} text={seller.hiddenReason} />
      ) : (
        !mine && <Actions seller={seller} onReview={onReview} />
      )}
    </Card>
  );
}
