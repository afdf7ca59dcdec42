import { execFile } from 'node:child_process';
import { join } from 'node:path';
import type { StorageSettings } from '../../server/src/settings';
import { neuralTranslator } from '../../server/src/translation/neuralTranslator';
import type { Translator } from '../../server/src/translation/translator';
import { samplePhrasebook } from './samplePhrasebook';

const ADMIN = join(import.meta.dirname, '../../server/src/admin.ts');
const STAND_IN =
  'a stand-in looks up the sample ads, and other text gets "Translation unavailable"';

/** The operator's own command, in a process of its own so that nothing waits for it. */
function fetchArabic({ dataDir, modelsDir }: StorageSettings) {
  console.log(`Translator: fetching the Arabic models (50 MB). Meanwhile ${STAND_IN}.`);
  return execFile(
    process.execPath,
    [...process.execArgv, ADMIN, 'fetch-models', 'ar'],
    { env: { ...process.env, DATA_DIR: dataDir, MODELS_DIR: modelsDir } },
    (error, _progress, reason) => {
      if (!error) console.log('Translator: the Arabic models are ready and in use.');
      else if (!error.killed)
        console.log(`Translator: no models, so ${STAND_IN}.\n  ${reason.trim()}`);
    },
  );
}

/** The real translator from the moment that it has the Arabic pair, and the stand-in until then. */
export function devTranslator(settings: StorageSettings): Translator {
  const real = neuralTranslator(settings.modelsDir);
  const current = () => (real.languages().includes('ar') ? real : samplePhrasebook);
  const download = current() === real ? undefined : fetchArabic(settings);
  return {
    languages: () => current().languages(),
    translate: (passage, to) => current().translate(passage, to),
    stop() {
      download?.kill();
      real.stop?.();
    },
  };
}
