import type { Ad } from '@sikka/contract/ads';
import { StyleSheet } from 'react-native';
import { FollowButton } from '../../components/saved/FollowButton';
import { SellerLine, useSellerSummary } from '../../components/SellerLine';
import { Avatar, Button, Card, Column, Notice, Row, Tap, Text } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { formatContactLimit } from '../../i18n/wording';
import { useStack } from '../../navigation/routes';
import { space, useIsNarrow } from '../../theme';
import { articles } from '../legal/articles';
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
            <Text variant="strong" numberOfLines={3}>
              {seller.displayName}
            </Text>
            <SellerLine seller={seller} />
          </Column>
        </Row>
      </Tap>
    </Column>
  );
}

function SafetyLink() {
  const { language } = useWords().format;
  const stack = useStack();
  const { icon, title } = articles.Safety;
  return (
    <Button
      small
      look="plain"
      role="link"
      icon={icon}
      label={title[language]}
      onPress={() => stack.navigate('Safety')}
      style={styles.safetyLink}
    />
  );
}

export function SellerCard({ ad }: { ad: Ad }) {
  const isOwnAd = useIsMine(ad.sellerId);
  const isNarrow = useIsNarrow();
  const followButton = <FollowButton sellerId={ad.sellerId} />;
  return (
    <Card gap="md">
      <Row gap="md">
        <ProfileLink seller={ad.seller} />
        {!isNarrow && followButton}
      </Row>
      {isNarrow && followButton}
      {ad.contactLimitEndsAt ? (
        <Notice text={formatContactLimit(ad.contactLimitEndsAt)} />
      ) : (
        ad.showPhone && ad.status === 'active' && !isOwnAd && <ContactButtons ad={ad} />
      )}
      {!isOwnAd && <SafetyLink />}
    </Card>
  );
}

const styles = StyleSheet.create({ safetyLink: { marginVertical: -space.sm } });
