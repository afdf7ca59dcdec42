import {
  Button,
  Card,
  Column,
  Notice,
  ProgressBar,
  Row,
  Text,
  useConfirm,
} from '../../components/ui';
import { useAppDispatch, useAppSelector, useOnline } from '../../hooks/store';
import { leftToRight, useWords } from '../../i18n/format';
import { errorText } from '../../i18n/wording';
import { selectStockPhotos, stockPhotos } from '../../store/stockPhotos';

const MAX_LISTED_FAILURES = 5;

function PendingUploads() {
  const { t, format } = useWords();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isOnline = useOnline();
  const { photos, attachedCount, isPaused } = useAppSelector(state => state.stockPhotos);
  const pendingPhotos = photos.filter(photo => !photo.error);
  if (pendingPhotos.length === 0) return null;

  const total = attachedCount + pendingPhotos.length;
  const sent = attachedCount + pendingPhotos.filter(photo => photo.mediaKey).length;
  const label = t('stockPhotos.progress', {
    sent: format.number(sent),
    total: format.number(total),
  });

  async function cancelUploads() {
    const question = {
      title: t('stockPhotos.stopTitle'),
      text: t('stockPhotos.stopText'),
      action: t('stockPhotos.stop'),
      destructive: true,
    };
    if (await confirm(question)) dispatch(stockPhotos.cancelled());
  }

  return (
    <Card gap="sm">
      <Row>
        <Column grow>
          <Text variant="label">{label}</Text>
          <Text variant="caption" color="muted">
            {t(isPaused || !isOnline ? 'stockPhotos.paused' : 'stockPhotos.continues')}
          </Text>
        </Column>
        <Button small look="plain" label={t('stockPhotos.stop')} onPress={cancelUploads} />
      </Row>
      <ProgressBar label={label} fraction={sent / total} />
    </Card>
  );
}

function FailedUploads() {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const failedPhotos = useAppSelector(selectStockPhotos).filter(photo => photo.error);
  if (failedPhotos.length === 0) return null;

  const reasons = failedPhotos
    .slice(0, MAX_LISTED_FAILURES)
    .map(({ kept, error }) => `${leftToRight(kept.name)}: ${errorText(error)}`);
  return (
    <Notice
      tone="danger"
      title={t('stockPhotos.failed', { total: failedPhotos.length })}
      text={reasons.join('\n')}
    >
      <Row gap="lg">
        <Button
          small
          look="plain"
          label={t('common.retry')}
          onPress={() => dispatch(stockPhotos.failuresRetried())}
        />
        <Button
          small
          look="plain"
          label={t('stockPhotos.dismiss')}
          onPress={() => dispatch(stockPhotos.failuresDismissed())}
        />
      </Row>
    </Notice>
  );
}

/** Renders nothing while the queue of stock photos is empty. */
export const UploadProgress = () => (
  <>
    <PendingUploads />
    <FailedUploads />
  </>
);
