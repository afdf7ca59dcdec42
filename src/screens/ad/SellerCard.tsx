import type { Ad } from '@sikka/contract/ads';
import { FollowButton } from '../../components/saved/FollowButton';
import { SellerLine } from '../../components/SellerLine';
import { Avatar, Card, Column, Row, Text } from '../../components/ui';

export const SellerCard = ({ ad: { seller } }: { ad: Ad }) => (
  <Card gap="md">
    <Row gap="md">
      <Avatar user={seller} />
      <Column grow>
        <Text variant="strong" numberOfLines={1}>
          {seller.displayName}
        </Text>
        <SellerLine seller={seller} />
      </Column>
      <FollowButton sellerId={seller.id} />
    </Row>
  </Card>
);
