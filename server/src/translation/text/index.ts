import type { Models, Translator } from '../translator';
import { factPattern, westernDigits } from './facts';
import { piecesOf } from './pieces';
import { translateSentences } from './sentences';
import { standardiser } from './standardise';

/** Makes a translator of whole ads and messages from models that know only plain sentences. */
export const textTranslator = (models: Models): Translator => ({
  languages: models.languages,
  stop: models.stop,

  async translate({ text: whole, names }, to) {
    const standardise = standardiser(names);
    const pieces = piecesOf(westernDigits(whole));
    const foreign = pieces.filter(({ language }) => language && language !== to);
    let translated = 0;

    for (const from of models.languages()) {
      const own = foreign.filter(({ language }) => language === from);
      const facts = factPattern(from, names);
      const sentences = own.map(({ text }) => standardise(text.trim(), from).split(facts));
      const answers = await translateSentences(models, sentences, { from, to });
      // Chinese leaves no space between its sentences, and other languages need one.
      const gap = from === 'zh' ? ' ' : '';
      own.forEach((piece, at) => {
        if (!answers[at]) return;
        piece.text = piece.text.replace(piece.text.trim(), () => answers[at] + gap);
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
