import type { TextLanguage } from '@sikka/contract/textLanguage';

export interface Translator {
  translate(sentences: string[], from: TextLanguage, to: TextLanguage): Promise<string[]>;
}
