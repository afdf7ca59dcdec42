import { stockEndpoints, type ImportResult, type ImportRow } from '@sikka/contract/stock';
import { useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { buildImportBatches } from '../../services/stockImport';
import { refreshAds } from '../../store/adEditActions';
import type { ImportSelection } from './useImportSelection';

export interface ImportProgress {
  rowCount: number;
  results: ImportResult[];
  pendingBatches: ImportRow[][];
  error?: unknown;
}

/** Sends the previewed rows one batch at a time. A retry resumes at the batch that failed. */
export function useBatchImport() {
  const { http } = useServices();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<ImportProgress>();
  const abortController = useRef<AbortController>(undefined);
  useEffect(() => () => abortController.current?.abort(), []);

  async function sendBatches({ rowCount, results, pendingBatches }: ImportProgress) {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    let current = { rowCount, results, pendingBatches };
    setProgress(current);
    try {
      for (const rows of pendingBatches) {
        const reply = await http.call(stockEndpoints.import, { rows }, { signal });
        current = {
          rowCount,
          results: [...current.results, ...reply.rows],
          pendingBatches: current.pendingBatches.slice(1),
        };
        setProgress(current);
      }
    } catch (error) {
      setProgress({ ...current, error });
    } finally {
      dispatch(refreshAds());
    }
  }

  function startImport({ selectedRows, missingAdActions }: ImportSelection) {
    const pendingBatches = buildImportBatches(selectedRows, missingAdActions);
    return sendBatches({ rowCount: pendingBatches.flat().length, results: [], pendingBatches });
  }

  return { progress, startImport, resumeImport: () => progress && sendBatches(progress) };
}
