import { modelProcess } from './models/modelProcess';
import { textTranslator } from './text';

/** Translates with the models in this folder, including those added while it runs. */
export const neuralTranslator = (modelsDir: string) => textTranslator(modelProcess(modelsDir));
