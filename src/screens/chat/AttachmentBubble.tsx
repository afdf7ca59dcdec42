import type { Media } from '@sikka/contract/media';
import { useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/store';
import { leftToRight } from '../../i18n/format';
import { radius, useTheme } from '../../theme';
import { Bubble, Stamp, TileBubble, type BubbleProps } from './Bubble';
import { useChatWords } from './useChatWords';

const FRAME = 2;

const minutesAndSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

interface Props extends BubbleProps {
  media: Omit<Media, 'mediaKey' | 'url'>;
  busy?: boolean;
  onPress?(): void;
  /** The photo would not load, most likely because its address is too old. */
  onExpired?(): void;
}

function Photo({ uri, onExpired }: { uri: string } & Pick<Props, 'onExpired'>) {
  const online = useOnline();
  const [failed, setFailed] = useState(false);
  const onError = useCallback(() => {
    setFailed(true);
    onExpired?.();
  }, [onExpired]);
  // The key makes a photo that failed load again when the connection returns.
  return (
    <Image
      key={String(failed && online)}
      source={{ uri }}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function AttachmentBubble({ media, busy, onExpired, ...bubble }: Props) {
  const { t, size } = useChatWords();
  const { colors } = useTheme();
  const { kind, cardUrl, fileName, bytes, durationS, width = 4, height = 3 } = media;
  const label = kind === 'file' && fileName ? leftToRight(fileName) : t(`chat.kinds.${kind}`);

  if (kind !== 'photo') {
    return (
      <TileBubble
        {...bubble}
        icon={kind === 'video' ? 'play' : 'file-document-outline'}
        label={label}
        detail={durationS ? minutesAndSeconds(Math.ceil(durationS)) : size(bytes)}
        busy={busy}
      />
    );
  }

  // A panorama or a long screenshot is cropped here, and whole in the gallery.
  const aspectRatio = Math.min(2, Math.max(0.8, width / height));
  return (
    <Bubble {...bubble} label={label} style={styles.frame}>
      <View style={[styles.photo, { aspectRatio, backgroundColor: media.tint ?? colors.quiet }]}>
        {!!cardUrl && <Photo uri={cardUrl} onExpired={onExpired} />}
        <Stamp entry={bubble.entry} mark={bubble.mark} onPhoto />
      </View>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  frame: { width: '75%', paddingHorizontal: FRAME, paddingVertical: FRAME },
  photo: { overflow: 'hidden', borderRadius: radius.card - FRAME - 1 },
});
