import { useState, type PropsWithChildren } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../hooks/useServices';
import { useToast } from '../hooks/useToast';
import { useWords } from '../i18n/format';
import { space, themedStyles } from '../theme';
import { IconButton, Overlay, Row, Text } from './ui';

interface Closable {
  onClose(): void;
}

function Stage({ label, onClose, children }: PropsWithChildren<Closable & { label: string }>) {
  const { t } = useWords();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={label} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.stage, { paddingTop: top, paddingBottom: bottom }]}>
        <Row justify="space-between" style={styles.bar}>
          <Text variant="label" color="onFill">
            {label}
          </Text>
          <IconButton look="onPhoto" icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {children}
      </View>
    </Overlay>
  );
}

interface PhotoViewerProps {
  uris: string[];
  first: number;
  /** Receives the index of the photo that was last shown. */
  onClose(index: number): void;
}

export function PhotoViewer({ uris, first, onClose }: PhotoViewerProps) {
  const { t } = useWords();
  const { ZoomGallery } = useDevice();
  const [index, setIndex] = useState(first);
  const close = () => onClose(index);
  return (
    <Stage label={t('ad.photoOf', { position: index + 1, total: uris.length })} onClose={close}>
      <ZoomGallery uris={uris} initialIndex={first} onIndexChange={setIndex} onClose={close} />
    </Stage>
  );
}

export function VideoViewer({ uri, onClose }: Closable & { uri: string }) {
  const { t } = useWords();
  const { VideoPlayer } = useDevice();
  const toast = useToast();

  function giveUp() {
    toast.show(t('ad.videoFailed'));
    onClose();
  }

  return (
    <Stage label={t('ad.video')} onClose={onClose}>
      <VideoPlayer uri={uri} label={t('ad.video')} onError={giveUp} style={useStyles().stage} />
    </Stage>
  );
}

const useStyles = themedStyles(colors => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  bar: { paddingHorizontal: space.page, paddingVertical: space.sm },
}));
