import { textTranslator } from '../../server/src/translation/text';

export const clean = { ar: 'السيارة نظيفة.', en: 'The car is clean.', ru: 'Машина чистая.' };
export const fixedPrice = {
  ar: 'السعر ثابت.',
  en: 'The price is fixed.',
  ru: 'Цена окончательная.',
};

/**
 * The real translator over a double for the neural models. The double knows two sentences, and
 * marks any other with its language: "text" becomes "EN«text»". Set `answer` to change that.
 */
export function testModels() {
  let gate;
  const knownAnswer = (sentence, { from, to }) =>
    [clean, fixedPrice].find(known => known[from] === sentence)?.[to] ??
    `${to.toUpperCase()}«${sentence}»`;

  const models = {
    translator: textTranslator({
      languages: () => models.languages,
      async run(sentences, direction) {
        models.batches.push({ sentences, ...direction });
        await gate;
        return sentences.map(sentence => models.answer(sentence, direction));
      },
    }),

    /** Keeps the models busy until the function that this gives is called. */
    hold() {
      let release;
      gate = new Promise(resolve => (release = resolve));
      return release;
    },

    fail() {
      models.answer = () => {
        throw new Error('The model failed.');
      };
    },

    reset: () =>
      Object.assign(models, { languages: ['en', 'ar', 'ru'], batches: [], answer: knownAnswer }),
  };
  return models.reset();
}
