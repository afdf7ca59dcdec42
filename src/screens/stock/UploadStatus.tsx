import { Notice, ProgressBar, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import type { SheetPreviewState } from './useSheetPreview';
import { useStockText } from './useStockText';

/** The progress of a sheet's upload, or the reason that it failed. */
export function UploadStatus({ upload, error }: Pick<SheetPreviewState, 'upload' | 'error'>) {
  const { t } = useWords();
  const { formatFileError } = useStockText();
  if (error) return <Notice tone="danger" text={formatFileError(error)} />;
  if (!upload) return null;

  const label = t(upload.fraction < 1 ? 'stock.uploading' : 'stock.reading', {
    name: upload.fileName,
  });
  return (
    <>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {label}
      </Text>
      <ProgressBar label={label} fraction={upload.fraction} />
    </>
  );
}
