import type { AdCard } from '@sikka/contract/ads';
import type { Conversation } from '@sikka/contract/chat';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card } from '../../../components/ui';
import { useUnsent } from '../../../hooks/useUnsent';
import { useWords } from '../../../i18n/format';
import { space } from '../../../theme';
import { ChatSubject } from '../ChatSubject';
import { SavedRepliesSheet } from '../replies/SavedRepliesSheet';
import { isUnanswered } from './groupByAd';

interface Props {
  ad: AdCard | null;
  conversations: Conversation[];
}

export function AdGroupHeader({ ad, conversations }: Props) {
  const { t } = useWords();
  const unsent = useUnsent();
  // Fixed when the sheet opens, so that nobody who writes meanwhile is answered unseen.
  const [recipients, setRecipients] = useState<Conversation[]>();
  const unanswered = conversations
    .filter(isUnanswered)
    .filter(({ id }) => !unsent.some(item => item.conversationId === id));

  return (
    <Card gap="md" style={styles.header}>
      <ChatSubject ad={ad} />
      {unanswered.length > 1 && (
        <Button
          small
          look="tinted"
          icon="reply-all-outline"
          label={t('inbox.replyToAll', { number: unanswered.length })}
          onPress={() => setRecipients(unanswered)}
        />
      )}
      {recipients && (
        <SavedRepliesSheet
          title={t('inbox.replyToAll', { number: recipients.length })}
          conversations={recipients}
          onClose={() => setRecipients(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { marginTop: space.md, padding: space.md } });
