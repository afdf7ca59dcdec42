import { textLanguages, type TextLanguage } from '@sikka/contract/textLanguage';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Direction } from '../translator';

/** The contents of one model's directory. */
export const MODEL_FILE_NAMES = {
  weights: 'model.bin',
  shortlist: 'shortlist.bin',
  sourceVocabulary: 'source.spm',
  targetVocabulary: 'target.spm',
};

/** Each of these has one model to English and one from English. */
export const pairedLanguages = textLanguages.filter(language => language !== 'en');

export const listDirections = (language: TextLanguage): Direction[] => [
  { from: language, to: 'en' },
  { from: 'en', to: language },
];

/** The key in Mozilla's registry, and the directory name in `modelsDir`. */
export const getModelName = ({ from, to }: Direction) => `${from}-${to}`;

export const getModelDirectory = (modelsDir: string, direction: Direction) =>
  join(modelsDir, getModelName(direction));

export const isModelInstalled = (modelsDir: string, direction: Direction) =>
  existsSync(getModelDirectory(modelsDir, direction));

export function listInstalledLanguages(modelsDir: string): TextLanguage[] {
  const installed = pairedLanguages.filter(language =>
    listDirections(language).every(direction => isModelInstalled(modelsDir, direction)),
  );
  return installed.length > 0 ? ['en', ...installed] : [];
}
