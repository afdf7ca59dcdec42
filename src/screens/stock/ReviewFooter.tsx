import { Button, Footer, Text, useConfirm } from '../../components/ui';
import { useOnline } from '../../hooks/store';
import { dotted, useWords } from '../../i18n/format';
import { isChangingRow, isConfirmingRow, isInvalidRow } from '../../services/stockImport';
import { UploadStatus } from './UploadStatus';
import type { ImportSelection } from './useImportSelection';
import type { PreviewedSheet, SheetPreviewState } from './useSheetPreview';

interface Props extends Pick<SheetPreviewState, 'upload' | 'error'> {
  sheet: PreviewedSheet;
  selection: ImportSelection;
  onImport(selection: ImportSelection): void;
}

export function ReviewFooter({ sheet, selection, upload, error, onImport }: Props) {
  const { t, format } = useWords();
  const isOnline = useOnline();
  const confirm = useConfirm();
  const { rows } = sheet.preview;
  const { selectedRows, missingAdActions } = selection;

  const statusActions = [
    ...selectedRows.map(row => row.statusAction),
    ...Object.values(missingAdActions),
  ].filter(Boolean);
  const counts = {
    sold: statusActions.filter(action => action === 'sold').length,
    pause: statusActions.filter(action => action === 'pause').length,
    deselected: rows.length - selectedRows.length,
  };
  const importCount = selectedRows.filter(isChangingRow).length;
  const skipCount = rows.filter(isInvalidRow).length;
  const summary = dotted(
    ...(['sold', 'pause', 'deselected'] as const).map(
      name =>
        counts[name] > 0 && t(`stock.summary.${name}`, { total: format.number(counts[name]) }),
    ),
  );

  function getActionLabel() {
    if (importCount > 0) {
      return t('stock.importCars', { count: importCount, formatted: format.number(importCount) });
    }
    if (statusActions.length > 0) return t('stock.updateAds');
    return selectedRows.some(isConfirmingRow) ? t('stock.confirmAds') : undefined;
  }
  const actionLabel = getActionLabel();

  async function confirmAndImport() {
    const isConfirmed =
      counts.sold === 0 ||
      (await confirm({
        title: t('myAds.soldTitle', { count: counts.sold }),
        text: t('myAds.soldIntro'),
        action: t('stock.markSoldAndImport'),
      }));
    if (isConfirmed) onImport(selection);
  }

  return (
    <Footer>
      <UploadStatus upload={upload} error={error} />
      {skipCount > 0 && !upload && (
        <Text variant="caption" color="danger" align="center">
          {t('stock.skipNote', { count: skipCount, formatted: format.number(skipCount) })}
        </Text>
      )}
      {!!summary && !upload && (
        <Text variant="caption" color="muted" align="center">
          {summary}
        </Text>
      )}
      <Button
        label={actionLabel ?? t('stock.nothingToImport')}
        disabled={!isOnline || !actionLabel}
        busy={!!upload}
        onPress={confirmAndImport}
      />
    </Footer>
  );
}
