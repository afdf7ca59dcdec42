import { SECOND } from '@sikka/contract/time';
import { Piscina } from 'piscina';

interface ParsedTab {
  sheet: string;
  data: unknown[][];
}

interface WorkbookContent {
  headings: string[];
  rows: (string | number | null)[][];
  options: { sheet: string; rightToLeft: boolean; columns: { width: number }[] };
}

// Both XLSX libraries are synchronous, and would block the event loop for a whole workbook.
const pool = new Piscina({
  filename: new URL('workbook.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  // A thread keeps its heap until it exits.
  idleTimeout: SECOND,
  resourceLimits: { maxYoungGenerationSizeMb: 6 },
});

export const parseWorkbook = (bytes: Uint8Array): Promise<ParsedTab[]> =>
  pool.run(bytes, { name: 'parseWorkbook' });

/** Returns an XLSX file with one tab. Strings are stored as text, never as formulas. */
export async function serializeWorkbook(content: WorkbookContent) {
  const bytes: Uint8Array = await pool.run(content, { name: 'serializeWorkbook' });
  return Buffer.from(bytes);
}
