import type { AdCard } from '@sikka/contract/ads';
import type { Conversation } from '@sikka/contract/chat';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { needsStatusBadge, StatusBadge } from '../../components/ad/StatusBadge';
import { Column, Header, Icon, Row, Tap, Text } from '../../components/ui';
import { useOpenAd } from '../../hooks/useOpenAd';
import { dotted } from '../../i18n/format';
import { space, themedStyles } from '../../theme';
import { ChatAdPicture } from './ChatAdPicture';
import { ChatMenu } from './ChatMenu';
import { useChatWords } from './useChatWords';

function Subject({ ad }: { ad: AdCard | null }) {
  const { t, format } = useChatWords();
  const openAd = useOpenAd();
  const picture = <ChatAdPicture ad={ad} width={60} />;

  if (!ad) {
    return (
      <Row gap="md">
        {picture}
        <Text variant="label" color="muted">
          {t('chat.adRemoved')}
        </Text>
      </Row>
    );
  }
  return (
    <Tap
      wide
      role="link"
      label={format.title(ad)}
      accessibilityHint={dotted(
        format.aed(ad.priceAed),
        ad.status === 'sold' && t('ad.status.sold'),
      )}
      onPress={() => openAd(ad)}
    >
      <Row gap="md">
        {picture}
        <Column grow>
          <Text variant="small" numberOfLines={1}>
            {format.title(ad)}
          </Text>
          <Text variant="label" color="accent" numberOfLines={1}>
            {format.aed(ad.priceAed)}
          </Text>
        </Column>
        {needsStatusBadge(ad) && <StatusBadge ad={ad} />}
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Tap>
  );
}

export function ChatHeader({ conversation }: { conversation: Conversation }) {
  const { t, format, partnerName } = useChatWords();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { ad, partner, sellerId } = conversation;
  const rating = partner?.ratingAvg?.toFixed(1);
  const standing =
    partner?.id === sellerId
      ? dotted(rating && `★ ${rating}`, format.label('sellerType', partner.sellerType))
      : t('chat.buyer');

  return (
    // Its colour reaches up behind the status bar.
    <View style={[styles.header, { marginTop: -top, paddingTop: top }]}>
      <Header title={partnerName(conversation)} subtitle={partner ? standing : undefined}>
        {partner && <ChatMenu conversation={conversation} partner={partner} />}
      </Header>
      <View style={styles.subject}>
        <Subject ad={ad} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  subject: { paddingHorizontal: space.page, paddingBottom: space.md },
}));
