import type { PreviewRow } from '@sikka/contract/stock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Footer, Header, IconButton, Screen, Segmented, Text } from '../../components/ui';
import { useOnline } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { ColumnList } from './ColumnList';
import { FilteredRows } from './FilteredRows';
import { UploadStatus } from './UploadStatus';
import type { PreviewedSheet, SheetPreviewState } from './useSheetPreview';

const VIEWS = ['rows', 'columns'] as const;
type PreviewView = (typeof VIEWS)[number];

interface Props extends SheetPreviewState {
  sheet: PreviewedSheet;
  onImport(): void;
}

export function ReviewStep({ sheet, upload, error, pickFile, mapColumn, onImport }: Props) {
  const { t, format } = useWords();
  const isOnline = useOnline();
  const [view, setView] = useState<PreviewView>('rows');
  const { preview, file } = sheet;
  const countRows = (action: PreviewRow['action']) =>
    preview.rows.filter(row => row.action === action).length;
  const importCount = countRows('create') + countRows('update');
  const skipCount = countRows('skip');
  const canUpload = isOnline && !upload;

  const header = (
    <>
      <Header title={t('stock.reviewTitle')} subtitle={file.name}>
        <IconButton
          icon="file-replace-outline"
          label={t('stock.chooseAnotherFile')}
          disabled={!canUpload}
          onPress={pickFile}
        />
      </Header>
      <View style={styles.views}>
        <Segmented<PreviewView>
          label={t('stock.reviewTitle')}
          options={VIEWS}
          labelOf={option => t(`stock.views.${option}`)}
          value={view}
          onChange={setView}
        />
      </View>
    </>
  );

  const footer = (
    <Footer>
      <UploadStatus upload={upload} error={error} />
      {skipCount > 0 && !upload && (
        <Text variant="caption" color="danger" align="center">
          {t('stock.skipNote', { count: skipCount, formatted: format.number(skipCount) })}
        </Text>
      )}
      <Button
        label={
          importCount > 0
            ? t('stock.importCars', { count: importCount, formatted: format.number(importCount) })
            : t('stock.nothingToImport')
        }
        disabled={!isOnline || importCount === 0}
        busy={!!upload}
        onPress={onImport}
      />
    </Footer>
  );

  return (
    <Screen header={header} footer={footer}>
      {view === 'rows' ? (
        <FilteredRows {...preview} />
      ) : (
        <ColumnList columns={preview.columns} disabled={!canUpload} onMapColumn={mapColumn} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.page, paddingBottom: space.md },
});
