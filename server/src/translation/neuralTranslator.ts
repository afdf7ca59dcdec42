import { createModelProcess } from './models/modelProcess';
import { textTranslator } from './text';

/** Translates with the models in `modelsDir`, including those added while it runs. */
export const neuralTranslator = (modelsDir: string) =>
  textTranslator(createModelProcess(modelsDir));
