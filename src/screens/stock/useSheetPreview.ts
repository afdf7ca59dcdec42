import {
  stockEndpoints,
  stockLimits,
  type ColumnField,
  type ColumnOverrides,
  type StockPreview,
} from '@sikka/contract/stock';
import { useState } from 'react';
import type { LocalFile } from '../../device/types';
import { useServices } from '../../hooks/useServices';
import type { RequestError } from '../../services/requestError';

export interface PreviewedSheet {
  file: LocalFile;
  overrides: ColumnOverrides;
  preview: StockPreview;
}

/** Picks a file and uploads it for a preview. A failure keeps the previous preview. */
export function useSheetPreview() {
  const { device, http } = useServices();
  const [sheet, setSheet] = useState<PreviewedSheet>();
  const [upload, setUpload] = useState<{ fileName: string; fraction: number }>();
  const [error, setError] = useState<RequestError>();

  async function loadPreview(file: LocalFile, overrides: ColumnOverrides) {
    const onProgress = (fraction: number) =>
      setUpload(current => current && { ...current, fraction });
    setError(undefined);
    setUpload({ fileName: file.name, fraction: 0 });
    try {
      const form = await device.files.toForm(file);
      const input = { columns: overrides };
      const preview = await http.upload(stockEndpoints.preview, input, form, { onProgress });
      setSheet({ file, overrides, preview });
    } catch (requestError) {
      setError(requestError as RequestError);
    } finally {
      setUpload(undefined);
    }
  }

  async function pickFile() {
    const file = await device.files.pickDocument().catch((pickerError: unknown) => {
      setError({ code: 'sheetUnreadable', message: String(pickerError) });
    });
    if (!file) return;
    if (file.bytes > stockLimits.fileBytes) {
      setError({ code: 'sheetTooLarge', message: `${file.name} has ${file.bytes} bytes.` });
    } else {
      await loadPreview(file, {});
    }
  }

  async function mapColumn(columnIndex: number, field: ColumnField | null) {
    if (sheet) await loadPreview(sheet.file, { ...sheet.overrides, [columnIndex]: field });
  }

  return { sheet, upload, error, pickFile, mapColumn };
}

export type SheetPreviewState = ReturnType<typeof useSheetPreview>;
