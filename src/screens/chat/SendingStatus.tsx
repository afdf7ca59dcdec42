import { SECOND } from '@sikka/contract/time';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  IconButton,
  ProgressBar,
  Row,
  Text,
  useConfirm,
} from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { dotted, useWords } from '../../i18n/format';
import { errorText } from '../../i18n/wording';
import type { Pending } from '../../services/storedOutbox';

/** The server refuses the same message in the same way every time. */
const PERMANENT_FAILURES: Pending['failure'][] = [
  'alreadySold',
  'fileTooLarge',
  'locationNotRemovable',
  'pagesNotSupported',
  'tooManyPixels',
  'unsupportedMedia',
  'viewingTimeRange',
];

interface Props {
  pending: Pending;
}

function Failure({ pending }: Props) {
  const { t } = useWords();
  const { outbox } = useServices();
  const confirm = useConfirm();
  const retryAfterSeconds = Math.max(0, (pending.limitEndsAt ?? 0) - Date.now()) / SECOND;

  async function discard() {
    const question = { title: t('chat.discardTitle'), action: t('common.delete') };
    if (await confirm({ ...question, destructive: true })) await outbox.remove(pending);
  }

  return (
    <Column gap="xs" align="flex-end" style={styles.status}>
      <Text variant="caption" color="danger" align="end" role="alert">
        {dotted(t('chat.marks.failed'), errorText({ code: pending.failure, retryAfterSeconds }))}
      </Text>
      <Row>
        <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={discard} />
        {!PERMANENT_FAILURES.includes(pending.failure) && (
          <Button
            small
            look="tinted"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => outbox.retry(pending)}
          />
        )}
      </Row>
    </Column>
  );
}

/** Under an unsent message: how its upload is going, or why it failed. */
export function SendingStatus({ pending }: Props) {
  const { t } = useWords();
  const { outbox } = useServices();
  const progress = useSyncExternalStore(outbox.onChange, () => outbox.progressOf(pending));

  if (pending.failure) return <Failure pending={pending} />;
  if (progress === undefined) return null;
  return (
    <Row style={styles.status}>
      <Column grow>
        <ProgressBar label={t('chat.uploading')} fraction={progress} />
      </Column>
      <IconButton
        icon="close"
        label={t('chat.cancelUpload')}
        onPress={() => outbox.remove(pending)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ status: { width: '75%' } });
