import type { TextLanguage } from '@sikka/contract/textLanguage';
import type { Direction, Models } from '../translator';
import { isFactAt, mask, shownIn, westernDigits } from './facts';

/** From the first letter or digit to the last, with the mark that ends a sentence. */
const WORDS = /[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N}%])?[.!?؟。।]?/su;
const STUCK = /(\p{L}.{0,30}?)\1{4}/u;

const hasWords = (text: string) => /\p{L}/u.test(text);

/** The models mistranslate uppercase words. In mixed-case text, short ones are acronyms. */
function normalizeCase(text: string) {
  const uppercaseWord = /[a-z]/.test(text) ? /[A-Z]{4,}/g : /[A-Z]{2,}/g;
  return text.replace(uppercaseWord, word => word.toLowerCase());
}

/** The models emit a space before a comma, and text between facts keeps its source's commas. */
const normalizeCommas = (text: string, to: TextLanguage) =>
  text.replace(/ *[,،](?= )/g, to === 'ar' ? '،' : ',');

/** Without the full stop that a model dropped, two sentences would read as one. */
const restoreFullStop = (translation: string, source: string) =>
  /[.。।]$/.test(source) && /[\p{L}\p{M}\p{N}\u2069]$/u.test(translation)
    ? `${translation}.`
    : translation;

const stepsOf = ({ from, to }: Direction): Direction[] =>
  from === 'en' || to === 'en'
    ? [{ from, to }]
    : [
        { from, to: 'en' },
        { from: 'en', to },
      ];

/** Each text's translation. One on which the model fell silent or got stuck is left out. */
async function ask(models: Models, texts: string[], direction: Direction) {
  let answers = new Map(texts.filter(hasWords).map(text => [text, normalizeCase(text)]));
  for (const step of stepsOf(direction)) {
    if (answers.size === 0) break;
    const said = await models.run([...answers.values()], step);
    answers = new Map(
      [...answers.keys()]
        .map((text, at) => [text, westernDigits(said[at] ?? '').trim()] as const)
        .filter(([, answer]) => answer && !STUCK.test(answer)),
    );
  }
  return answers;
}

/**
 * Translates sentences that come split at their facts. Each goes to the model whole. If its facts
 * do not all come back, the words between them go one stretch at a time, which reads worse but
 * cannot lose one. Gives undefined for a sentence that fails both ways.
 */
export async function translateSentences(
  models: Models,
  sentences: string[][],
  direction: Direction,
) {
  async function attempt(all: string[][]) {
    const masks = all.map(mask);
    const answers = await ask(
      models,
      masks.map(({ masked }) => masked),
      direction,
    );
    return masks.map(({ masked, restore }) => {
      const answer = answers.get(masked);
      return answer && restore(answer, direction.to);
    });
  }

  const whole = await attempt(sentences);
  const stretches = sentences
    .filter((parts, at) => !whole[at] && parts.length > 1)
    .flatMap(parts => parts.filter((part, at) => !isFactAt(at) && hasWords(part)))
    .flatMap(part => part.match(WORDS) ?? []);
  const said = await attempt(stretches.map(words => [words]));

  function byStretches(parts: string[]) {
    const done = parts.map((part, at) => {
      if (isFactAt(at)) return shownIn(direction.to, part);
      if (!hasWords(part)) return part;
      const answer = said[stretches.indexOf(part.match(WORDS)?.[0] ?? '')];
      // A model ends even half a sentence with a full stop, and "بـ" has no space before its price.
      return (
        answer &&
        part.replace(
          WORDS,
          () => ` ${at < parts.length - 1 ? answer.replace(/[.。]$/, '') : answer} `,
        )
      );
    });
    if (done.includes(undefined)) return undefined;
    return done
      .join('')
      .replace(/ +(?=[ ,،:])/g, '')
      .trim();
  }

  return sentences.map((parts, index) => {
    const translation = whole[index] ?? byStretches(parts);
    if (!translation) return undefined;
    return restoreFullStop(normalizeCommas(translation, direction.to), parts.join(''));
  });
}
