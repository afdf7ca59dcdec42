import type { PreviewColumn, RowIssue } from '@sikka/contract/stock';
import type { Catalogue } from '../catalogue/catalogue';
import { findCell, type Cell } from './cells';
import { createRowIssue, truncateText } from './issues';
import { namesTwoModels, parseTitle, type TitleParts } from './parseTitle';

const NAME_FIELDS = ['makeName', 'modelName', 'trimName', 'year'] as const;

const joinTexts = (...texts: (string | undefined)[]) => texts.filter(Boolean).join(' ');

/** Listing sites file an S3 under "S3/RS3". Such a cell does not say which model the car is. */
function isModelGroup(catalogue: Catalogue, cells: Cell[], { field, text }: Cell) {
  if (field !== 'modelName' || (text.includes(' ') && !text.includes('/'))) return false;
  const makeName = findCell(cells, 'makeName')?.text;
  if (makeName && catalogue.findModel(truncateText(makeName), truncateText(text))?.name === text)
    return false;
  return namesTwoModels(catalogue, truncateText(joinTexts(makeName, text)));
}

/** The text to resolve, or undefined if the make and model cells need no help. */
function getNameText(catalogue: Catalogue, cells: Cell[]) {
  const [makeName, modelName, title] = (['makeName', 'modelName', 'title'] as const).map(
    field => findCell(cells, field)?.text,
  );
  if (!makeName) return joinTexts(title, modelName);
  if (!modelName) return joinTexts(makeName, title);
  const [make, model] = [truncateText(makeName), truncateText(modelName)];
  const names = catalogue.normalizeNames({ makeName: make, modelName: model, trimName: null });
  const isKnown = catalogue.findModel(names.makeName ?? '', names.modelName ?? '');
  return isKnown ? undefined : joinTexts(make, model);
}

/** A headline's year may be that of a warranty, so it does not fill a blank in a year column. */
function selectCells(parts: TitleParts, cells: Cell[], hasYearColumn: boolean): Cell[] {
  return NAME_FIELDS.flatMap(field => {
    const text = parts[field];
    const isStated = (field === 'trimName' || field === 'year') && findCell(cells, field);
    const isUnreliable = field === 'year' && parts.isHeadline && hasYearColumn;
    return text && !isStated && !isUnreliable ? { field, text } : [];
  });
}

/** Completes a row's names from its title, and corrects a misspelt make or model. */
export function resolveNameCells(
  catalogue: Catalogue,
  columns: PreviewColumn[],
  allCells: Cell[],
): { cells: Cell[]; warnings: RowIssue[] } {
  // An exported row holds the ad's names as they are stored.
  if (findCell(allCells, 'adId')) return { cells: allCells, warnings: [] };
  const cells = allCells.filter(cell => !isModelGroup(catalogue, allCells, cell));
  const text = getNameText(catalogue, cells);
  if (!text) return { cells, warnings: [] };

  const hasColumn = (field: Cell['field']) => columns.some(column => column.field === field);
  // Beside make and model columns, a title is free text.
  const isHeadline =
    hasColumn('makeName') && hasColumn('modelName') && !findCell(cells, 'modelName');
  const parts = parseTitle(catalogue, text, { isHeadline, correctsSpelling: true });
  const exactParts = parseTitle(catalogue, text, { isHeadline, correctsSpelling: false });
  const isCorrected =
    parts.makeName !== exactParts.makeName || parts.modelName !== exactParts.modelName;
  const hasBothNames = findCell(cells, 'makeName') && findCell(cells, 'modelName');
  if (hasBothNames && !isCorrected) return { cells, warnings: [] };

  const nameCells = selectCells(parts, cells, hasColumn('year'));
  return {
    cells: [...cells.filter(cell => !findCell(nameCells, cell.field)), ...nameCells],
    warnings: isCorrected ? [createRowIssue('nameCorrected', truncateText(text))] : [],
  };
}
