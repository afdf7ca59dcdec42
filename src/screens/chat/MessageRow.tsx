import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Notice } from '../../components/ui';
import type { Coordinates } from '../../device/types';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { SentAttachment, UnsentAttachment } from './Attachment';
import { TextBubble, TileBubble, type BubbleProps } from './Bubble';
import { isPending } from './entries';
import { MapSheet } from './MapSheet';
import { ReceivedText } from './ReceivedText';
import { SendingStatus } from './SendingStatus';

function PlaceBubble({ place, ...bubble }: BubbleProps & { place: Coordinates }) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const title = t('chat.sharedLocation');
  return (
    <>
      <TileBubble
        {...bubble}
        icon="map-marker"
        label={title}
        detail={t('chat.openMap')}
        onPress={() => setOpen(true)}
      />
      {open && <MapSheet title={title} center={place} pin={place} onClose={() => setOpen(false)} />}
    </>
  );
}

function Content(bubble: BubbleProps) {
  const { t } = useWords();
  const { entry } = bubble;
  if (!bubble.mark && !isPending(entry) && entry.body) {
    return <ReceivedText entry={entry} body={entry.body} />;
  }
  if ('body' in entry && entry.body) return <TextBubble {...bubble} body={entry.body} />;
  if ('lat' in entry && entry.lat !== null && entry.lng !== null) {
    return <PlaceBubble {...bubble} place={{ lat: entry.lat, lng: entry.lng }} />;
  }
  if ('file' in entry) return <UnsentAttachment {...bubble} file={entry.file} />;
  if ('media' in entry && entry.media) {
    return <SentAttachment {...bubble} entry={entry} media={entry.media} />;
  }
  return (
    <TileBubble
      {...bubble}
      icon="cancel"
      label={t(`chat.kinds.${entry.kind}`)}
      detail={t('chat.removed')}
    />
  );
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
            text={t(`chat.cautions.${entry.caution}`)}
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
