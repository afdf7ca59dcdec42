import type { Lexicon } from './lexicon';
import { countNegations } from './negations';

/** م for ما before a verb. After a figure, it means "p.m." or "AD". */
const ABBREVIATED_NEGATION = /(?<=(?:^|[ء-ي] )و?)م(?= (?:[يتب]|ان|في|علي|قد))/g;
/** The م of 2012م, which stands for "AD". */
const ERA_ABBREVIATION = /(?<=\b(?:19|20)\d\d(?:\/\d+)*) م(?!\S| [يت])/g;
/** Elsewhere ما هو is the Gulf for "not". */
const INTERROGATIVE_WHAT =
  /(?<!\S)ما ?ه[وي](?= (?:[اآأ]خر|[اأ]قل|(?:ال)?(?:سعر|سبب|نوع)))|(?<=^|[،,] )ما ?ه[وي](?= .*[?؟]$)/g;
const DETACHED_PREFIX = /(?<!\S)(و|و?(?:ب|ال|لل|بال)) +(?=[ء-ي]{3}|[لم]ا |رش )/g;
const TATWEEL_AND_VOWEL_MARKS = /[\u064B-\u0652]|\u0640/g;

/** In a Gulf question, ولا means "or" unless it continues a negation. */
const normalizeAlternatives = (question: string) =>
  question.replace(/(?<= )ولا(?= (?!لا))/g, (word, index: number) =>
    countNegations(question.slice(0, index)).min > 0 ? word : 'أو',
  );

/** Removes decoration, and puts spaces where the glossary and the model expect them. */
export function normalizeArabic(sentence: string, lexicon: Lexicon) {
  const plain = sentence
    .replace(TATWEEL_AND_VOWEL_MARKS, '')
    .replace(/([ء-ي])\1{2,}/g, '$1')
    .replace(/(?<=\d)[٬،](?=\d{3}(?!\d))/g, ',')
    .replace(/(?<=[ء-ي])(?=[\da-z])|(?<=[\da-z])(?=[ء-ي])|(?<=ة)(?=[ء-ي]{2})/gi, ' ')
    .replace(/[ء-ي]{4,24}/g, lexicon.separateWords)
    .replace(DETACHED_PREFIX, '$1')
    .replace(INTERROGATIVE_WHAT, 'ايش')
    .replace(ERA_ABBREVIATION, '')
    .replace(ABBREVIATED_NEGATION, 'ما')
    .replaceAll('٫', '.');
  return /[?؟]$/.test(plain) ? normalizeAlternatives(plain) : plain;
}
