import { textLanguages, type TextLanguage } from '@sikka/contract/textLanguage';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Direction } from '../translator';

/** Each of these has a model to English and one from it. */
export const pairedLanguages = textLanguages.filter(language => language !== 'en');

export const bothWays = (language: TextLanguage): Direction[] => [
  { from: language, to: 'en' },
  { from: 'en', to: language },
];

export const modelName = ({ from, to }: Direction) => `opus-mt-${from}-${to}`;

export const modelFolder = (modelsDir: string, direction: Direction) =>
  join(modelsDir, modelName(direction));

export function installedLanguages(modelsDir: string): TextLanguage[] {
  const installed = pairedLanguages.filter(language =>
    bothWays(language).every(direction => existsSync(modelFolder(modelsDir, direction))),
  );
  return installed.length > 0 ? ['en', ...installed] : [];
}

/** These models write several dialects or scripts, and a first token tells them which. */
export const TARGET_TOKENS: Partial<Record<TextLanguage, string>> = {
  ar: '>>ara<< ',
  zh: '>>cmn_Hans<< ',
};
