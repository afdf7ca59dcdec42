import { nanoid } from '@reduxjs/toolkit';
import {
  stockEndpoints,
  stockLimits,
  type ColumnField,
  type PreviewOptions,
  type StockPreview,
} from '@sikka/contract/stock';
import { useState } from 'react';
import type { LocalFile } from '../../device/types';
import { useServices } from '../../hooks/useServices';
import type { RequestError } from '../../services/requestError';

export interface PreviewedSheet {
  /** Changes with the file or the tab, whose rows are then other cars. */
  key: string;
  file: LocalFile;
  options: PreviewOptions;
  preview: StockPreview;
}

/** Picks a file and uploads it for a preview. A failure keeps the previous preview. */
export function useSheetPreview() {
  const { device, http } = useServices();
  const [sheet, setSheet] = useState<PreviewedSheet>();
  const [upload, setUpload] = useState<{ fileName: string; fraction: number }>();
  const [error, setError] = useState<RequestError>();

  async function loadPreview(file: LocalFile, options: PreviewOptions, key = nanoid()) {
    const onProgress = (fraction: number) =>
      setUpload(current => current && { ...current, fraction });
    setError(undefined);
    setUpload({ fileName: file.name, fraction: 0 });
    try {
      const form = await device.files.toForm(file);
      const preview = await http.upload(stockEndpoints.preview, options, form, { onProgress });
      setSheet({ key, file, options, preview });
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
    if (!sheet) return;
    const columns = { ...sheet.options.columns, [columnIndex]: field };
    await loadPreview(sheet.file, { ...sheet.options, columns }, sheet.key);
  }

  async function selectTab(tab: string) {
    if (sheet) await loadPreview(sheet.file, { tab });
  }

  return { sheet, upload, error, pickFile, mapColumn, selectTab };
}

export type SheetPreviewState = ReturnType<typeof useSheetPreview>;
