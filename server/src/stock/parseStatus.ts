import { listTerms } from '../language/glossary';
import { phrasebook } from '../language/phrasebook';
import { wordsOf } from '../language/words';
import { truncateText } from './issues';

/** Only the first three can change an ad. */
export type RowStatus = 'sold' | 'unavailable' | 'available' | 'pending' | 'new' | 'used';

const YES = /^(?:yes|y|true|1|x|✓|نعم)$/i;
const NO = /^(?:no|n|false|0|لا)$/i;

const statuses = phrasebook(
  [...listTerms('stockStatus'), ...listTerms('condition')].flatMap(({ key, spellings }) =>
    spellings.map(spelling => [spelling, key as RowStatus] as const),
  ),
);

/** The status that `text` starts with, as in "SOLD 12/5". */
export const findStatus = (text: string) => statuses.at(wordsOf(truncateText(text)))?.meanings[0];

/** Also reads yes and no under a heading that is itself a status, such as "Sold". */
export function parseStatus(text: string, heading = ''): RowStatus | undefined {
  const headingStatus = findStatus(heading);
  if (headingStatus && YES.test(text)) return headingStatus;
  if (headingStatus && NO.test(text)) return headingStatus === 'sold' ? 'pending' : 'unavailable';
  return findStatus(text);
}
