import type { MessageContent } from '@sikka/contract/chat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Notice } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { SentAttachment, UnsentAttachment } from './Attachment';
import { TextBubble, TileBubble, type BubbleProps } from './Bubble';
import { ProposalBubble, ProposalCard } from './deals/ProposalBubble';
import { isPending } from './entries';
import { PlaceBubble } from './PlaceBubble';
import { ReceivedText } from './ReceivedText';
import { SendingStatus } from './SendingStatus';
import { UnsupportedBubble } from './UnsupportedBubble';

/** An attachment, a pin or a proposal that was erased with its author's account. */
function ErasedBubble({ kind, ...bubble }: BubbleProps & { kind: MessageContent['kind'] }) {
  const { t } = useWords();
  return (
    <TileBubble
      {...bubble}
      icon="cancel"
      label={t(`chat.kinds.${kind}`)}
      detail={t('chat.removed')}
    />
  );
}

/** The return type makes a missing case a compile error. */
function Content(bubble: BubbleProps): ReactElement {
  const { entry, mark } = bubble;
  switch (entry.kind) {
    case 'offer':
    case 'viewing':
      return <ProposalCard {...bubble} proposal={entry} />;
    case 'text':
      if (!isPending(entry) && entry.proposal && entry.proposalEvent) {
        return <ProposalBubble {...bubble} proposal={entry.proposal} event={entry.proposalEvent} />;
      }
      if (!entry.body) return <ErasedBubble {...bubble} kind="text" />;
      if (mark || isPending(entry)) return <TextBubble {...bubble} body={entry.body} />;
      return <ReceivedText entry={entry} body={entry.body} />;
    case 'location':
      if (entry.lat === null || entry.lng === null)
        return <ErasedBubble {...bubble} kind="location" />;
      return <PlaceBubble {...bubble} place={{ lat: entry.lat, lng: entry.lng }} />;
    case 'photo':
    case 'video':
    case 'file':
      if (isPending(entry)) return <UnsentAttachment {...bubble} file={entry.file} />;
      if (!entry.media) return <ErasedBubble {...bubble} kind={entry.kind} />;
      return <SentAttachment {...bubble} entry={entry} media={entry.media} />;
    case 'unsupported':
      return <UnsupportedBubble {...bubble} />;
  }
}

/** A bubble on its author's side, and whatever goes under it. */
export function MessageRow({ entry, mark }: BubbleProps) {
  const { t } = useWords();
  return (
    <Column gap="xs" align={mark ? 'flex-end' : 'flex-start'} style={styles.row}>
      <Content entry={entry} mark={mark} />
      {isPending(entry) && <SendingStatus pending={entry} />}
      {!isPending(entry) && entry.caution && (
        <View style={styles.caution}>
          <Notice
            tone="warning"
            icon="shield-alert-outline"
            text={t(`chat.cautions.${entry.cautionDetail ?? entry.caution}`)}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  caution: { width: '88%' },
});
