import type { Language } from '@sikka/contract/vocabulary';
import type { IconName } from '../../components/ui';

/** A heading, then its paragraphs. */
type Passage = [heading: string, ...paragraphs: string[]];

/** A page to read. Each part holds both languages, so that neither is changed without the other. */
export interface Article {
  icon: IconName;
  title: Record<Language, string>;
  parts: ({ icon: IconName } & Record<Language, Passage>)[];
}
