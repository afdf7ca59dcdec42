import { SECOND } from '@sikka/contract/time';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import splitLines from 'split2';
import { createUnreadableError, sheetLimits, sheetTooLarge } from './sheetLimits';
import type { Table, TableRow } from './table';

const WORKER_PATH = fileURLToPath(new URL('workbook.worker.js', import.meta.url).href);

type TabSummary = Omit<Table, 'readRows'> & { tabIndex: number };

/** Uses a process, because a worker thread that runs out of memory can abort the whole server. */
async function* runWorker<Output extends object>(bytes: Buffer, tabIndex?: number) {
  const { workbook: limits, topRows: topRowCount } = sheetLimits;
  const task = JSON.stringify({ limits, topRowCount, tabIndex });
  const heapOption = `--max-old-space-size=${limits.heapMb}`;
  const worker = spawn(process.execPath, [heapOption, WORKER_PATH, task], {
    env: {},
    stdio: ['pipe', 'pipe', 'ignore'],
    timeout: limits.timeoutMs,
  });
  await once(worker, 'spawn');
  const exited = once(worker, 'exit');
  // A write fails only if the worker has exited, which is reported below.
  worker.stdin.on('error', () => {}).end(bytes);

  try {
    for await (const line of worker.stdout.pipe(splitLines())) {
      if (worker.killed) break;
      const output = JSON.parse(line as string) as Output | { limitError: string };
      if ('limitError' in output) throw sheetTooLarge(output.limitError);
      yield output;
    }
    await exited;
  } finally {
    worker.kill();
    worker.stdout.destroy();
  }

  if (worker.signalCode) {
    throw sheetTooLarge(
      `Reading the workbook takes more than ${limits.heapMb} MB or ${limits.timeoutMs / SECOND} s.`,
    );
  }
  if (worker.exitCode !== 0) throw createUnreadableError();
}

/** A table for each visible tab. */
export async function* listXlsxTables(bytes: Buffer): AsyncIterable<Table> {
  for await (const { tabIndex, ...tab } of runWorker<TabSummary>(bytes)) {
    yield { ...tab, readRows: () => runWorker<TableRow>(bytes, tabIndex) };
  }
}
