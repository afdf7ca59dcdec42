import type { ProgressInfo } from '@huggingface/transformers';
import { MB } from '@sikka/contract/limits';
import type { TextLanguage } from '@sikka/contract/textLanguage';
import { Argument, Command } from 'commander';
import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { readStorageSettings } from '../../settings';
import type { Direction } from '../translator';
import { loadModel } from './loadModel';
import { bothWays, modelFolder, modelName, pairedLanguages } from './opusMt';

const TRIAL: Record<TextLanguage, string> = {
  en: 'The car is in excellent condition.',
  ar: 'السيارة في حالة ممتازة.',
  ru: 'Машина в отличном состоянии.',
  hi: 'कार बहुत अच्छी हालत में है।',
  zh: '这辆车状况很好。',
};

function progressPrinter(name: string) {
  let printedTenths = 0;
  return (info: ProgressInfo) => {
    if (info.status !== 'progress_total' || info.progress < 10 * (printedTenths + 1)) return;
    printedTenths = Math.floor(info.progress / 10);
    console.log(`${name}: ${printedTenths * 10}% of ${Math.round(info.total / MB)} MB`);
  };
}

/** A model gets its folder only once it has run, so a server never offers a broken one. */
async function fetchModel(folder: string, direction: Direction) {
  const name = `Xenova/${modelName(direction)}`;
  const partial = `${folder}.partial`;
  try {
    const model = await loadModel(name, {
      cache_dir: partial,
      progress_callback: progressPrinter(name),
    });
    const [answer] = await model.translate([TRIAL[direction.from]], direction.to);
    await model.unload();
    await rename(join(partial, name), folder);
    console.log(`${name}: "${TRIAL[direction.from]}" gives "${answer}"`);
  } catch (error) {
    throw new Error(`Could not install ${name}: ${(error as Error).message}`);
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
}

export const fetchModelsCommand = new Command('fetch-models')
  .description('download translation models into MODELS_DIR, about 230 MB a language')
  .addArgument(new Argument('[language...]').choices(pairedLanguages).default(['ar']))
  .action(async (languages: TextLanguage[]) => {
    const { modelsDir } = readStorageSettings(process.env);
    for (const direction of languages.flatMap(bothWays)) {
      const folder = modelFolder(modelsDir, direction);
      if (!existsSync(folder)) await fetchModel(folder, direction);
      console.log(`Installed: ${folder}`);
    }
  });
