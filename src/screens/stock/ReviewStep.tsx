import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header, IconButton, Screen, Segmented } from '../../components/ui';
import { useOnline } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { ColumnList } from './ColumnList';
import { FilteredRows } from './FilteredRows';
import { MissingAdList } from './MissingAdList';
import { ReviewFooter } from './ReviewFooter';
import { TabPicker } from './TabPicker';
import { useImportSelection, type ImportSelection } from './useImportSelection';
import type { PreviewedSheet, SheetPreviewState } from './useSheetPreview';

const VIEWS = ['rows', 'missingAds', 'columns'] as const;
type PreviewView = (typeof VIEWS)[number];

interface Props extends SheetPreviewState {
  sheet: PreviewedSheet;
  onImport(selection: ImportSelection): void;
}

export function ReviewStep(props: Props) {
  const { sheet, upload, pickFile, mapColumn, selectTab } = props;
  const { preview, file } = sheet;
  const { t, format } = useWords();
  const canUpload = useOnline() && !upload;
  const selection = useImportSelection(preview);
  const [view, setView] = useState<PreviewView>('rows');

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
      <View style={styles.controls}>
        <TabPicker {...preview} disabled={!canUpload} onSelect={selectTab} />
        <Segmented<PreviewView>
          label={t('stock.reviewTitle')}
          options={VIEWS.filter(option => option !== 'missingAds' || preview.missingAds.length > 0)}
          labelOf={option => t(`stock.views.${option}`)}
          getDetail={option => format.number(preview[option].length)}
          value={view}
          onChange={setView}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={<ReviewFooter {...props} selection={selection} />}>
      {view === 'rows' && <FilteredRows {...preview} selection={selection} />}
      {view === 'missingAds' && <MissingAdList ads={preview.missingAds} selection={selection} />}
      {view === 'columns' && (
        <ColumnList columns={preview.columns} disabled={!canUpload} onMapColumn={mapColumn} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.page, paddingBottom: space.md },
});
