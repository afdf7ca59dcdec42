import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Column,
  IconButton,
  MenuButton,
  ProgressBar,
  Row,
  Text,
  useConfirm,
  type MenuItem,
} from '../../../components/ui';
import { useAppDispatch, useOnline } from '../../../hooks/store';
import { useServices } from '../../../hooks/useServices';
import { useWords } from '../../../i18n/format';
import { errorText } from '../../../i18n/wording';
import type { AdFile } from '../../../store/adEdit';
import { adEdits } from '../../../store/adEdits';
import { space } from '../../../theme';
import { FileThumbnail } from './FileThumbnail';

/** Faults in the file itself, which another try would only meet again. */
const HOPELESS = [
  'fileTooLarge',
  'tooManyPixels',
  'unreadableMedia',
  'unsupportedMedia',
  'videoTooLong',
];

const STAGE_LABELS = { compressing: 'common.compressing', uploading: 'sell.uploading' } as const;

function Progress({ id, title }: { id: string; title: string }) {
  const { t } = useWords();
  const { uploads } = useServices();
  const progress = useSyncExternalStore(uploads.onProgress, () => uploads.progressOf(id));
  const waiting = t(useOnline() ? 'sell.preparing' : 'sell.waitingForNetwork');
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted" numberOfLines={1}>
        {progress
          ? t(STAGE_LABELS[progress.stage], { percent: Math.round(progress.fraction * 100) })
          : waiting}
      </Text>
      <ProgressBar label={title} fraction={progress?.fraction ?? 0} />
    </Column>
  );
}

interface Props {
  file: AdFile;
  title: string;
  /** The ways to move a photo without dragging it. */
  moves?: MenuItem[];
  startDrag?(): void;
}

export function FileRow({ file, title, moves = [], startDrag }: Props) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { id, kind, kept, media, error } = file;
  const retry = () => dispatch(adEdits.uploadRetried(id));
  const hopeless = HOPELESS.includes(error?.code ?? '');

  async function remove() {
    const question = {
      title: t(kind === 'video' ? 'sell.removeVideo' : 'sell.removePhoto'),
      action: t('sell.remove'),
      destructive: true,
    };
    if (hopeless || (await confirm(question))) dispatch(adEdits.fileRemoved(id));
  }

  const removal = { icon: 'trash-can-outline', label: t('sell.remove'), onPress: remove } as const;

  return (
    // Padding and not a margin, which the sortable list would not measure.
    <View style={styles.slot}>
      <Card gap="sm" style={styles.card}>
        <Row gap="none">
          <FileThumbnail file={file} />
          <Column grow style={styles.words}>
            <Text variant="label" numberOfLines={1}>
              {error ? kept?.name : title}
            </Text>
            {error || media ? (
              <Text variant="caption" color={error ? 'danger' : 'good'} role={error && 'alert'}>
                {error ? errorText(error) : t('sell.uploaded')}
              </Text>
            ) : (
              <Progress id={id} title={title} />
            )}
          </Column>
          {error ? (
            <IconButton look="plain" color="muted" {...removal} />
          ) : (
            <MenuButton
              look="plain"
              color="muted"
              label={t('sell.optionsFor', { title })}
              title={title}
              items={[...moves, { ...removal, destructive: true }]}
            />
          )}
          {!error && startDrag && (
            <IconButton
              look="plain"
              color="muted"
              icon="drag-horizontal-variant"
              label={t('sell.drag', { title })}
              onPressIn={startDrag}
            />
          )}
        </Row>
        {error && !hopeless && (
          <Button small look="tinted" icon="refresh" label={t('common.retry')} onPress={retry} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingBottom: space.sm },
  card: { padding: space.sm },
  words: { paddingStart: space.md },
});
