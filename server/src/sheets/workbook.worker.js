// JavaScript, because a worker thread does not inherit the TypeScript transform of its parent.
import readWorkbook from 'read-excel-file/node';
import writeWorkbook from 'write-excel-file/node';

// Excel's Text format, which keeps "=1+1" from becoming a formula when its cell is edited.
const TEXT_FORMAT = '@';

export const parseWorkbook = bytes => readWorkbook(Buffer.from(bytes));

export function serializeWorkbook({ headings, rows, options }) {
  const headerRow = headings.map(value => ({ value, fontWeight: 'bold' }));
  const dataRows = rows.map(row =>
    row.map(value => (value && typeof value === 'string' ? { value, format: TEXT_FORMAT } : value)),
  );
  return writeWorkbook([headerRow, ...dataRows], { stickyRowsCount: 1, ...options }).toBuffer();
}
