import type { Conversation } from '@sikka/contract/chat';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../components/ui';
import { dotted } from '../../i18n/format';
import { space, themedStyles } from '../../theme';
import { ChatMenu } from './ChatMenu';
import { ChatSubject } from './ChatSubject';
import { SaleBanner } from './SaleBanner';
import { useChatWords } from './useChatWords';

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
  const subtitle = conversation.partnerHidden ? t('chat.suspended') : standing;

  return (
    // Its colour reaches up behind the status bar.
    <View style={[styles.header, { marginTop: -top, paddingTop: top }]}>
      <Header title={partnerName(conversation)} subtitle={partner ? subtitle : undefined}>
        <ChatMenu conversation={conversation} />
      </Header>
      <View style={styles.subject}>
        <ChatSubject ad={ad} />
      </View>
      {ad?.status === 'sold' && <SaleBanner ad={ad} conversationId={conversation.id} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  subject: { paddingHorizontal: space.page, paddingBottom: space.md },
}));
