import { phraseList } from '../../language/phrasebook';
import type { Reader } from '../reader';
import type { CarDraft } from './draft';

export const DELIVERY_KM = 100;

const adjectives = phraseList('new, brand new, unused', 'اصفار, زيرو, جديد, جديدة, يديد, يديدة');
const comparisons = phraseList('like, as, looks, from', 'شبه, مثل, اخت, اخو, حالة, كانها, كانه');

/** "New Patrol" and "باترول جديد", but not "like new" or a new anything else: "new brakes". */
export const createUnusedReader =
  (readPhrase: Reader<CarDraft>): Reader<CarDraft> =>
  (words, { filters, earlier }) => {
    const adjective = adjectives.at(words);
    if (!adjective || comparisons.at(earlier.slice(-1))) return undefined;
    const { length, key } = adjective;
    const rest = words.slice(length);
    const describesNextWord =
      /^[a-z]/.test(key) && rest[0]?.gap === ' ' && /^[a-z]/.test(rest[0].key);
    if (describesNextWord && !readPhrase(rest, { filters, earlier })) return undefined;
    return { length, filters: { defaults: [{ mileageMax: DELIVERY_KM }] } };
  };
