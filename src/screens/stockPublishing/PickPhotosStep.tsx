import { useState, useTransition } from 'react';
import {
  Button,
  Column,
  FactTable,
  Footer,
  Header,
  ListRow,
  Notice,
  Page,
  RowGroup,
  Screen,
  Text,
} from '../../components/ui';
import type { LocalFile } from '../../device/types';
import { useAppSelector, useOnline } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useStockActions } from '../../hooks/useStockActions';
import { leftToRight, useWords } from '../../i18n/format';
import { errorText } from '../../i18n/wording';
import { matchStockPhotos, type PickedPhoto } from '../../services/matchStockPhotos';
import { MAX_QUEUED_PHOTOS, selectStockPhotos } from '../../store/stockPhotos';
import { UploadProgress } from './UploadProgress';

const EXAMPLES = [
  { name: 'stockNumber', fileName: 'A102-1.jpg' },
  { name: 'vin', fileName: 'JTMHV05J604123456.jpg' },
  { name: 'vinEnding', fileName: '123456 (2).jpg' },
] as const;

export function PickPhotosStep({ onMatched }: { onMatched(photos: PickedPhoto[]): void }) {
  const { t, format } = useWords();
  const { device, http } = useServices();
  const isOnline = useOnline();
  const { publishDrafts } = useStockActions();
  const capacity = useAppSelector(state => MAX_QUEUED_PHOTOS - selectStockPhotos(state).length);
  const [isBusy, startTask] = useTransition();
  const [failure, setFailure] = useState<{ text: string; files?: LocalFile[] }>();
  const filesToRetry = failure?.files;

  const matchFiles = (files: LocalFile[]) =>
    matchStockPhotos(http, files).then(onMatched, error =>
      setFailure({ text: errorText(error), files }),
    );

  async function pickFiles() {
    try {
      const files = await device.files.pickPhotoFiles();
      if (files.length > capacity) {
        setFailure({ text: t('stockPhotos.tooMany', { limit: format.number(capacity) }) });
      } else if (files.length > 0) await matchFiles(files);
    } catch {
      setFailure({ text: t('sell.pickFailed') });
    }
  }

  const footer = (
    <Footer>
      {failure && !isBusy && <Notice tone="danger" text={failure.text} />}
      {filesToRetry && !isBusy && (
        <Button
          look="tinted"
          label={t('common.retry')}
          onPress={() => startTask(() => matchFiles(filesToRetry))}
        />
      )}
      <Button
        icon="image-multiple-outline"
        label={t('stockPhotos.choose')}
        disabled={!isOnline}
        busy={isBusy}
        onPress={() => startTask(pickFiles)}
      />
    </Footer>
  );

  return (
    <Screen header={<Header title={t('stockPhotos.title')} />} footer={footer}>
      <Page>
        <UploadProgress />
        <Column>
          <Text variant="display" role="heading">
            {t('stockPhotos.headline')}
          </Text>
          <Text variant="small" color="muted">
            {t('stockPhotos.intro')}
          </Text>
        </Column>
        <FactTable
          facts={EXAMPLES.map(({ name, fileName }) => ({
            label: t(`stockPhotos.examples.${name}`),
            value: leftToRight(fileName),
          }))}
        />
        <RowGroup>
          <ListRow {...publishDrafts} />
        </RowGroup>
      </Page>
    </Screen>
  );
}
