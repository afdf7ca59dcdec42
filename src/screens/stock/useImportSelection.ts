import type { PreviewRow, StockPreview } from '@sikka/contract/stock';
import { useState } from 'react';
import { isSuspiciousRow, type MissingAdActions } from '../../services/stockImport';

export type ImportSelection = ReturnType<typeof useImportSelection>;

/** The rows that the trader includes, and what they do with the cars that the sheet lacks. */
export function useImportSelection({ rows, missingAds }: StockPreview) {
  const [choicesByLine, setChoicesByLine] = useState<Partial<Record<number, boolean>>>({});
  const [actionsByAdId, setActionsByAdId] = useState<MissingAdActions>({});
  const isSelected = (row: PreviewRow) =>
    row.action === 'skip' || (choicesByLine[row.line] ?? !isSuspiciousRow(row));

  const toggleRow = (row: PreviewRow) =>
    setChoicesByLine(choices => ({ ...choices, [row.line]: !isSelected(row) }));

  const setMissingAdAction = (adIds: string[], action: MissingAdActions[string]) =>
    setActionsByAdId(actions => ({
      ...actions,
      ...Object.fromEntries(adIds.map(adId => [adId, action])),
    }));

  // A car is no longer missing once a remapped column matches it.
  const missingAdActions: MissingAdActions = Object.fromEntries(
    missingAds.map(({ id }) => [id, actionsByAdId[id]]),
  );

  return {
    selectedRows: rows.filter(isSelected),
    isSelected,
    toggleRow,
    missingAdActions,
    setMissingAdAction,
  };
}
