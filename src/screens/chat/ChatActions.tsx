import type { Conversation } from '@sikka/contract/chat';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkSoldSheet } from '../../components/sale/MarkSoldSheet';
import { Chip, IconButton, Strip } from '../../components/ui';
import { useAppSelector, useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { HandoverSheet } from './deals/HandoverSheet';
import { ProposalChip } from './deals/ProposalChip';
import { SavedRepliesSheet } from './replies/SavedRepliesSheet';
import { useCanWrite } from './useCanWrite';

/** The next steps of a deal, above the composer. They make room for messages while the user types. */
export const ChatActions = memo(({ conversation }: { conversation: Conversation }) => {
  const { t } = useWords();
  const { id, ad, offer, sellerId } = conversation;
  const isSeller = useUser()?.id === sellerId;
  const canWrite = useCanWrite(conversation);
  const hasDraft = useAppSelector(state => id in state.composer.drafts);
  const [sheet, setSheet] = useState<'handover' | 'sale' | 'replies'>();
  const closeSheet = () => setSheet(undefined);
  const isAgreed = offer?.status === 'accepted';
  const isUnsold = ad?.status === 'active' || ad?.status === 'paused';
  const offerChip = <ProposalChip conversation={conversation} kind="offer" />;

  if (!ad || !canWrite || hasDraft || !(isAgreed || isSeller || isUnsold)) return null;
  return (
    <View style={styles.actions}>
      <Strip>
        {isSeller && (
          <IconButton
            icon="message-flash-outline"
            label={t('inbox.savedReplies')}
            onPress={() => setSheet('replies')}
          />
        )}
        {isAgreed ? (
          <Chip
            icon="format-list-checks"
            label={t('handover.title')}
            onPress={() => setSheet('handover')}
          />
        ) : (
          ad.status === 'active' && offerChip
        )}
        {isSeller && isAgreed && isUnsold && (
          <Chip
            icon="check-decagram-outline"
            label={t('ad.actions.sold')}
            onPress={() => setSheet('sale')}
          />
        )}
        {isUnsold && <ProposalChip conversation={conversation} kind="viewing" />}
        {isUnsold && isAgreed && offerChip}
      </Strip>
      {sheet === 'handover' && <HandoverSheet conversationId={id} ad={ad} onClose={closeSheet} />}
      {sheet === 'sale' && <MarkSoldSheet ad={ad} onClose={closeSheet} />}
      {sheet === 'replies' && (
        <SavedRepliesSheet
          title={t('inbox.savedReplies')}
          conversations={[conversation]}
          onClose={closeSheet}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  actions: { paddingHorizontal: space.page, paddingVertical: space.sm },
});
