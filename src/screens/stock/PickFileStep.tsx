import {
  Button,
  Column,
  Footer,
  Header,
  IconDisc,
  ListRow,
  Page,
  Row,
  RowGroup,
  Screen,
  Text,
} from '../../components/ui';
import { useOnline } from '../../hooks/store';
import { useStockActions } from '../../hooks/useStockActions';
import { useWords } from '../../i18n/format';
import { ExampleSheet } from './ExampleSheet';
import { UploadStatus } from './UploadStatus';
import type { SheetPreviewState } from './useSheetPreview';

const TIPS = [
  { name: 'preview', icon: 'eye-check-outline' },
  { name: 'drafts', icon: 'auto-fix' },
  { name: 'updates', icon: 'sync' },
] as const;

export function PickFileStep({ upload, error, pickFile }: SheetPreviewState) {
  const { t } = useWords();
  const isOnline = useOnline();
  const { exportStock } = useStockActions();

  const footer = (
    <Footer>
      <UploadStatus upload={upload} error={error} />
      <Button
        icon="file-table-outline"
        label={t('stock.chooseFile')}
        disabled={!isOnline}
        busy={!!upload}
        onPress={pickFile}
      />
    </Footer>
  );

  return (
    <Screen header={<Header title={t('stock.title')} />} footer={footer}>
      <Page>
        <Column>
          <Text variant="display" role="heading">
            {t('stock.headline')}
          </Text>
          <Text variant="small" color="muted">
            {t('stock.intro')}
          </Text>
        </Column>
        <ExampleSheet />
        <Column gap="md">
          {TIPS.map(({ name, icon }) => (
            <Row key={name} gap="md">
              <IconDisc name={icon} />
              <Text variant="small">{t(`stock.tips.${name}`)}</Text>
            </Row>
          ))}
        </Column>
        <RowGroup>
          <ListRow {...exportStock} />
        </RowGroup>
      </Page>
    </Screen>
  );
}
