import type { Ad } from '@sikka/contract/ads';
import { FollowButton } from '../../components/saved/FollowButton';
import { SellerLine, useSellerSummary } from '../../components/SellerLine';
import { Avatar, Card, Column, Row, Tap, Text } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { useStack } from '../../navigation/routes';
import { ContactButtons } from './ContactButtons';

function ProfileLink({ seller }: Pick<Ad, 'seller'>) {
  const stack = useStack();
  return (
    <Column grow>
      <Tap
        wide
        role="link"
        label={seller.displayName}
        accessibilityHint={useSellerSummary(seller)}
        onPress={() => stack.push('Seller', { id: seller.id })}
      >
        <Row gap="md">
          <Avatar user={seller} />
          <Column grow>
            <Text variant="strong" numberOfLines={2}>
              {seller.displayName}
            </Text>
            <SellerLine seller={seller} />
          </Column>
        </Row>
      </Tap>
    </Column>
  );
}

export function SellerCard({ ad }: { ad: Ad }) {
  const isOwnAd = useIsMine(ad.sellerId);
  return (
    <Card gap="md">
      <Row gap="md">
        <ProfileLink seller={ad.seller} />
        <FollowButton sellerId={ad.sellerId} />
      </Row>
      {ad.showPhone && ad.status === 'active' && !isOwnAd && <ContactButtons ad={ad} />}
    </Card>
  );
}
