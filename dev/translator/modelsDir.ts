import { resolve } from 'node:path';

/** Where development, the regression check and the benchmark look for the models. */
export const MODELS_DIR = resolve(
  import.meta.dirname,
  '../..',
  process.env.MODELS_DIR || '.data/models',
);
