import type { Translator } from '../../server/src/translation/translator';
import { phrases } from '../samples/phrases';

const chatLines = [
  {
    ar: 'هلا، السيارة صبغ وكالة وبدون حوادث. الفحص متاح في أي وقت.',
    en: 'Hello, the car has its original paint and no accidents. You can inspect it at any time.',
  },
  { ar: 'السلام عليكم، كم آخر سعر؟', en: 'Hello, what is your final price?' },
  {
    ar: 'وعليكم السلام. أنزل لك ألفين بعد المعاينة.',
    en: 'Hello. I can take two thousand off once you have seen it.',
  },
  { ar: 'تمام، أمر عليك باكر العصر إن شاء الله.', en: 'Fine, I will come by tomorrow afternoon.' },
];

const pairs = [...chatLines, ...Object.values(phrases).flat()];

/** No translator: it looks up the samples' sentences, and fails on any other text. */
export const samplePhrasebook: Translator = {
  languages: () => ['en', 'ar'],

  async translate({ text }, language) {
    const [from, to] = language === 'ar' ? (['en', 'ar'] as const) : (['ar', 'en'] as const);
    const unknown = pairs.reduce((rest, pair) => rest.replaceAll(pair[from], ''), text);
    if (unknown.trim()) throw new Error('Without the models, only the samples can be translated.');
    return { text: pairs.reduce((result, pair) => result.replaceAll(pair[from], pair[to]), text) };
  },
};
