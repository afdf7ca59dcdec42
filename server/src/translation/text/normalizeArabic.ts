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
/** الى ("to") for إلا ("except"), after a negated verb that takes no "to". Before a verb, it is "who". */
const MISSPELLED_EXCEPT =
  /(?<=(?:^| )و?(?:ما ?(?:في|فيها?|بها?|عليها?|ناقصها?|[يت]بيلها?|[يت]بغالها?)|مفيش|مفيهاش|[لم]ا ?(?:يجي|يتصل|يتواصل|يكلم|يدق|يراسل|يسوم)(?:ني)?) )[اإأ]لى(?= (?!ي|ب[يد]|عند|ناوي|م[اوبش] |ماعند|ماي))/g;
const TATWEEL_AND_VOWEL_MARKS = /[\u064B-\u0652]|\u0640/g;

const YEAR = /\b(?:19|20)\d\d\b/g;
/** مو for موديل. After a subject or an answer, as in هي مو 2014, it means "not". */
const ABBREVIATED_MODEL =
  /(?<!\S)(?<!(?:^| )و?(?:لا|هي|هو|بس|لكن|تر[اى]|\S+ها|انه|موديله|ال(?:موديل|موتر|سيار[ةه]|سعر|ممشى))[،,]? )مو(?= (?:19[5-9]\d|20[0-3]\d)\b(?! (?:ريال|درهم|دينار)))/g;

/** Between two years, معدل is a restyling as the later model, not a repair. */
const MODIFIED_BETWEEN_YEARS = /(?<=\b(?:19|20)\d\d )معدل[ةه]?(?= 20\d\d\b)/g;

/** Beside a second year, مو contrasts the two. */
function expandModelAbbreviation(sentence: string) {
  const mayNegate = new Set(sentence.match(YEAR)).size > 1;
  return mayNegate ? sentence : sentence.replace(ABBREVIATED_MODEL, 'موديل');
}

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
    .replace(/(?<=\d)[٬،](?=\d{3}(?!\d))|(?<=(?<![\d+] ?)[1-9]\d{0,2}) (?=000(?! ?\d))/g, ',')
    .replace(/(?<=[ء-ي])(?=[\da-z])|(?<=[\da-z])(?=[ء-ي])|(?<=ة)(?=[ء-ي]{2})/gi, ' ')
    .replace(/(?<=\d [اأ]لف)(?=كم|كيلو|ريال|درهم|دينار)/g, ' ')
    .replace(/[ء-ي]{4,24}/g, lexicon.separateWords)
    .replace(DETACHED_PREFIX, '$1')
    .replace(INTERROGATIVE_WHAT, 'ايش')
    .replace(ERA_ABBREVIATION, '')
    .replace(ABBREVIATED_NEGATION, 'ما')
    .replace(MISSPELLED_EXCEPT, 'الا')
    .replace(MODIFIED_BETWEEN_YEARS, 'محول')
    .replaceAll('٫', '.');
  return /[?؟]$/.test(plain) ? normalizeAlternatives(plain) : expandModelAbbreviation(plain);
}
