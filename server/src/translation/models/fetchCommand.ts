import type { TextLanguage } from '@sikka/contract/textLanguage';
import { Argument, Command } from 'commander';
import { rename, rm } from 'node:fs/promises';
import { readStorageSettings } from '../../settings';
import type { Direction } from '../translator';
import { downloadModel, downloadRegistry } from './download';
import {
  getModelDirectory,
  getModelName,
  isModelInstalled,
  listDirections,
  listInstalledLanguages,
  pairedLanguages,
} from './modelFiles';
import { MOZILLA_REGISTRY_URL, type Registry } from './registry';

/** The final rename is atomic, so a running server never offers an incomplete model. */
async function installModel(registry: Registry, modelsDir: string, direction: Direction) {
  const modelName = getModelName(direction);
  const directory = getModelDirectory(modelsDir, direction);
  const partialDirectory = `${directory}.partial`;
  try {
    await downloadModel(registry, modelName, partialDirectory);
    await rename(partialDirectory, directory);
  } catch (error) {
    await rm(partialDirectory, { recursive: true, force: true });
    throw new Error(`Could not install ${modelName}: ${(error as Error).message}`);
  }
}

export const fetchModelsCommand = new Command('fetch-models')
  .description("download Mozilla's translation models into MODELS_DIR, about 50 MB a language")
  .addArgument(new Argument('[language...]').choices(pairedLanguages).default(['ar']))
  .option('--registry <url>', "Mozilla's models.json, or a mirror of it", MOZILLA_REGISTRY_URL)
  .action(async (languages: TextLanguage[], options: { registry: string }) => {
    const { modelsDir } = readStorageSettings(process.env);
    let registry: Registry | undefined;
    for (const direction of languages.flatMap(listDirections)) {
      if (isModelInstalled(modelsDir, direction)) continue;
      registry ??= await downloadRegistry(options.registry);
      await installModel(registry, modelsDir, direction);
    }
    console.log(`Languages in ${modelsDir}: ${listInstalledLanguages(modelsDir).join(', ')}`);
  });
