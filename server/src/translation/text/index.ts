import { plainDigits } from '@sikka/contract/text';
import { languageOfSentence } from '@sikka/contract/translation';
import type { Models, Passage, Translator } from '../translator';
import { factPattern, isFactAt } from './facts';
import { piecesOf } from './pieces';
import { hasWords, translateSentences } from './sentences';
import { standardiser } from './standardise';

/** The pieces of a passage. Those with words to translate have a language. */
function read({ text: whole, names }: Passage) {
  const standardise = standardiser(names);
  return piecesOf(plainDigits(whole.normalize('NFKC'))).map(({ text, isProse }) => {
    const language = languageOfSentence(text);
    // A script that has no model, such as Malayalam, passes for English.
    const isReadable = isProse && (language !== 'en' || !/(?!\p{sc=Latin})\p{L}/u.test(text));
    const parts = isReadable
      ? standardise(text.trim(), language).split(factPattern(language, names))
      : [];
    const isWorded = parts.some((part, at) => !isFactAt(at) && hasWords(part));
    return { text, parts, language: isWorded ? language : undefined };
  });
}

/** Makes a translator of whole ads and messages from models that know only plain sentences. */
export const textTranslator = (models: Models): Translator => ({
  languages: models.languages,
  stop: models.stop,

  async translate(passage, to) {
    const pieces = read(passage);
    const foreign = pieces.filter(({ language }) => language && language !== to);
    let translated = 0;

    for (const from of models.languages()) {
      const own = foreign.filter(({ language }) => language === from);
      const answers = await translateSentences(
        models,
        own.map(({ parts }) => parts),
        { from, to },
      );
      own.forEach((piece, at) => {
        const answer = answers[at];
        if (!answer) return;
        // Chinese leaves no space between its sentences, and other languages need one.
        piece.text = piece.text.replace(piece.text.trim(), () =>
          from === 'zh' ? `${answer} ` : answer,
        );
        translated++;
      });
    }

    if (translated < foreign.length / 2) {
      throw new Error(`Only ${translated} of ${foreign.length} sentences could be translated.`);
    }
    return pieces
      .map(({ text }) => text)
      .join('')
      .trim();
  },
});
