import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { StorageSettings } from '../../server/src/settings';

const ADMIN_PATH = fileURLToPath(new URL('../../server/src/admin.ts', import.meta.url));
const STAND_IN_NOTICE =
  'a stand-in looks up the sample ads, and other text gets "Translation unavailable"';

/** Runs the operator's `fetch-models` in a child process, so that no request waits for it. */
export function downloadArabicModels({ dataDir, modelsDir }: StorageSettings, signal: AbortSignal) {
  if (process.env.DEV_NO_DOWNLOAD) {
    console.log(`Translator: DEV_NO_DOWNLOAD is set, so ${STAND_IN_NOTICE}.`);
    return;
  }
  console.log(
    `Translator: fetching Mozilla's Arabic models (50 MB). Meanwhile ${STAND_IN_NOTICE}.`,
  );
  execFile(
    process.execPath,
    [...process.execArgv, ADMIN_PATH, 'fetch-models', 'ar'],
    { env: { ...process.env, DATA_DIR: dataDir, MODELS_DIR: modelsDir }, signal },
    (error, _stdout, stderr) => {
      if (signal.aborted) return;
      if (error) console.log(`Translator: no models, so ${STAND_IN_NOTICE}.\n  ${stderr.trim()}`);
      else console.log('Translator: the Arabic models are ready and in use.');
    },
  );
}
