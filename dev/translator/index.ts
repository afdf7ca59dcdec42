import type { StorageSettings } from '../../server/src/settings';
import { neuralTranslator } from '../../server/src/translation/neuralTranslator';
import type { Translator } from '../../server/src/translation/translator';
import { downloadArabicModels } from './downloadArabicModels';
import { samplePhrasebook } from './samplePhrasebook';

/**
 * The real translator once it has the Arabic pair, and the stand-in until then. The first
 * translation starts the download, so that starting the server makes no outside request.
 */
export function devTranslator(settings: StorageSettings): Translator {
  const real = neuralTranslator(settings.modelsDir);
  const hasModels = () => real.languages().includes('ar');
  const selectTranslator = () => (hasModels() ? real : samplePhrasebook);
  let download: AbortController | undefined;

  return {
    languages: () => selectTranslator().languages(),

    translate(passage, to) {
      if (!hasModels() && !download) {
        download = new AbortController();
        downloadArabicModels(settings, download.signal);
      }
      return selectTranslator().translate(passage, to);
    },

    stop() {
      download?.abort();
      real.stop?.();
    },
  };
}
