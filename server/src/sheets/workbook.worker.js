// JavaScript, because a worker thread does not inherit the TypeScript transform of its parent.
// Each library is imported on demand, because a thread usually runs only one task.

// Excel's Text format, which keeps "=1+1" from becoming a formula when its cell is edited.
const TEXT_FORMAT = '@';

export async function parseWorkbook(bytes) {
  const { default: readWorkbook } = await import('read-excel-file/node');
  return readWorkbook(Buffer.from(bytes));
}

export async function serializeWorkbook({ headings, rows, options }) {
  const { default: writeWorkbook } = await import('write-excel-file/node');
  const headerRow = headings.map(value => ({ value, fontWeight: 'bold' }));
  const dataRows = rows.map(row =>
    row.map(value => (value && typeof value === 'string' ? { value, format: TEXT_FORMAT } : value)),
  );
  return writeWorkbook([headerRow, ...dataRows], { stickyRowsCount: 1, ...options }).toBuffer();
}
