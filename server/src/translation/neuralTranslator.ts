import { createModelProcess } from './models/modelProcess';
import { textTranslator } from './text';

/** Translates with the models in `modelsDir`, including those added while it runs. */
export function neuralTranslator(modelsDir: string) {
  const modelProcess = createModelProcess(modelsDir);
  return textTranslator(modelProcess, modelProcess.prepareClauses);
}
