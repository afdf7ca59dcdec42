import type { Named } from '@sikka/contract/catalogue';
import { formatNumber } from '@sikka/contract/format';
import { readNumber } from '@sikka/contract/numbers';
import type { TextLanguage } from '@sikka/contract/textLanguage';
import { languageOfSentence } from '@sikka/contract/translation';
import { glossary } from '../../language/glossary';
import { phrasebook, type Found, type Phrasebook } from '../../language/phrasebook';
import { keyOf, wordsOf, type Word } from '../../language/words';

const buildBook = (...scopes: string[]) =>
  phrasebook(
    glossary.flatMap(({ scope = '', standard, spellings }) =>
      standard && scopes.includes(scope)
        ? spellings.map(spelling => [spelling, standard] as const)
        : [],
    ),
  );

const books = {
  english: buildBook('english'),
  russian: buildBook('russian'),
  speech: buildBook('speech'),
  cars: buildBook('speech', 'car'),
  beforeFigure: buildBook('beforeFigure'),
};

/** Nicknames of a car that are likelier to mean petrol or cruise control. */
const AMBIGUOUS_NICKNAMES = ['بترول', 'كروز'];

const THOUSANDS = /(?<![\d,.])\d+(?:\.\d+)? ?(?:[أا]لف|[آا]لاف)(?!\p{L})/gu;

const prefixOf = (words: Word[], { length, key }: Found<string>) =>
  keyOf(words.slice(0, length)).slice(0, -key.length);

/** A phrase does not run over a comma. "The" or "in" may change what one Arabic word means. */
const isWhole = (words: Word[], found: Found<string>) =>
  (/^و?$/.test(prefixOf(words, found)) || found.length > 1 || /^\w/.test(found.meanings[0])) &&
  words.slice(1, found.length).every(({ gap }) => /^[ /-]*$/.test(gap));

function reword(text: string, book: Phrasebook<string>, next = /^/) {
  const words = wordsOf(text);
  const ending = ` ${text}`.slice(words.map(({ gap, typed }) => gap + typed).join('').length);
  let said = '';
  while (words[0]) {
    const found = book.at(
      words,
      phrase => isWhole(words, phrase) && next.test(words[phrase.length]?.key ?? ''),
    );
    const standard = found && prefixOf(words, found).replace(/ا?ل$/, '') + found.meanings[0];
    said += words[0].gap + (standard ?? words[0].typed);
    words.splice(0, found?.length ?? 1);
  }
  return (said + ending).trim();
}

/** Left in Arabic, a Patrol would come out as "petroleum" and a Cayenne as "entity". */
const latinNames = (names: Named[]) =>
  phrasebook(
    names.flatMap(({ name, nameAr, aliases }) =>
      [nameAr ?? name, ...aliases]
        .filter(spelling => languageOfSentence(spelling) === 'ar')
        .filter(spelling => !AMBIGUOUS_NICKNAMES.includes(spelling))
        .map(spelling => [spelling, name] as const),
    ),
  );

function inFull(thousands: string) {
  const amount = readNumber(thousands);
  return amount ? formatNumber(amount) : thousands;
}

/** Rewrites the talk of ads in the standard language that the models learnt from. */
export function standardiser(names: Named[]) {
  const ownNames = latinNames(names);
  const dialect = names.length > 0 ? books.cars : books.speech;

  return (sentence: string, language: TextLanguage) => {
    if (language === 'en') return reword(sentence, books.english);
    if (language === 'ru') return reword(sentence, books.russian);
    if (language !== 'ar') return sentence;
    const plain = sentence
      .replaceAll('ـ', '')
      .replace(/([ء-ي])\1{2,}/g, '$1')
      .replace(/(?<=\d)[٬،](?=\d{3}(?!\d))/g, ',')
      .replaceAll('٫', '.')
      .replace(THOUSANDS, inFull);
    return reword(reword(reword(plain, books.beforeFigure, /^\d/), dialect), ownNames);
  };
}
