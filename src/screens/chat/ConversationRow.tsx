import type { Conversation } from '@sikka/contract/chat';
import { describeProposal } from '@sikka/contract/proposalText';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Column, CountBadge, Row, Tap, Text } from '../../components/ui';
import { useAppSelector } from '../../hooks/store';
import { useUnsent } from '../../hooks/useUnsent';
import { dotted } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { activeAt } from '../../store/chatMerging';
import { isCurrent } from '../../store/proposalMerging';
import { space, type Color, useIsNarrow } from '../../theme';
import { ChatAdPicture } from './ChatAdPicture';
import { statusTones } from './deals/ProposalSummary';
import { entriesOf, markOf, type Mark } from './entries';
import { MarkIcon } from './MarkIcon';
import { useChatWords } from './useChatWords';

const markColors: Record<Mark, Color> = {
  queued: 'muted',
  sent: 'muted',
  read: 'accent',
  failed: 'danger',
};

/** The last line of a row: an unread message, else a draft, else the latest message. */
function usePreview(conversation: Conversation) {
  const { t, format } = useChatWords();
  const { id, lastMessage, unreadCount } = conversation;
  const draft = useAppSelector(state => state.composer.drafts[id]);
  const unsent = useUnsent(id);

  if (draft && unreadCount === 0) return { text: draft, isDraft: true };
  const [entry] = entriesOf(lastMessage ? [lastMessage] : [], unreadCount === 0 ? unsent : []);
  if (!entry) return { text: t('chat.noMessages') };
  const mark = markOf(entry, conversation);
  if ('proposal' in entry && entry.proposal && entry.proposalEvent) {
    return { text: describeProposal(entry.proposal, entry.proposalEvent, format.language), mark };
  }
  if (entry.kind === 'offer' || entry.kind === 'viewing') {
    return { text: describeProposal(entry, 'proposed', format.language), mark };
  }
  if (entry.kind === 'text') return { text: entry.body || t('chat.removed'), mark };
  if (entry.kind === 'unsupported') return { text: t('update.unsupportedMessage'), mark };
  return { text: t(`chat.kinds.${entry.kind}`), mark };
}

interface Props {
  conversation: Conversation;
  /** A header above the row already shows its ad. */
  isGrouped: boolean;
}

export function ConversationRow({ conversation, isGrouped }: Props) {
  const { t, format, partnerName, clockOrDay } = useChatWords();
  const stack = useStack();
  const pictureWidth = useIsNarrow() ? 52 : 80;
  const { text, mark, isDraft } = usePreview(conversation);
  const { id, ad, partner, unreadCount } = conversation;
  const offer = isCurrent(conversation.offer) ? conversation.offer : undefined;
  const offerLabel =
    offer && dotted(format.aed(offer.amountAed), t(`deals.statuses.${offer.status}`));
  const name = partnerName(conversation);
  const adName = ad ? format.title(ad) : t('chat.adRemoved');
  const subject = conversation.partnerHidden ? t('chat.suspended') : adName;
  const unread = unreadCount > 0;

  return (
    <Tap
      wide
      label={dotted(name, subject, unread && t('chat.unread', { number: unreadCount }))}
      accessibilityHint={dotted(offerLabel, text)}
      onPress={() => stack.push('Chat', { id })}
    >
      <Row gap="md" style={styles.row}>
        {isGrouped && partner ? (
          <Avatar user={partner} />
        ) : (
          <ChatAdPicture ad={ad} width={pictureWidth} />
        )}
        <Column grow>
          <Row justify="space-between">
            <Text variant="strong" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color={unread ? 'accent' : 'muted'} style={styles.whole}>
              {clockOrDay(activeAt(conversation))}
            </Text>
          </Row>
          {(!isGrouped || conversation.partnerHidden) && (
            <Text variant="caption" weight="medium" color="muted" numberOfLines={1}>
              {subject}
            </Text>
          )}
          {offer && !!offerLabel && (
            <Badge
              icon="tag-outline"
              label={offerLabel}
              tone={statusTones[offer.status]}
              style={styles.offer}
            />
          )}
          <Row>
            <Row grow gap="xs">
              {mark && <MarkIcon mark={mark} color={markColors[mark]} />}
              {isDraft && (
                <Text variant="label" color="accent" style={styles.whole}>
                  {t('chat.draft')}
                </Text>
              )}
              <Text
                written
                variant={unread ? 'label' : 'small'}
                color={unread ? 'text' : 'muted'}
                numberOfLines={1}
              >
                {text}
              </Text>
            </Row>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  offer: { alignSelf: 'flex-start', marginVertical: 2 },
  whole: { flexShrink: 0 },
});
