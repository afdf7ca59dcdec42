const matchWords = (...patterns: string[]) =>
  `(?<![\\p{L}\\p{M}])(?:${patterns.join('|')})(?![\\p{L}\\p{M}])`;

/** Nouns and names that start like a verb with ما attached. */
const NOUN_WITH_MA = new RegExp(
  matchWords(
    'و?ما(?:كين|كسيم|كلار|ليز|ليب|ركيز|رسيد|رون|زد|زير|ستر|يبا[خك]|نيو|[تط]ور|ئ|يكرو|شاء|شالل|شاالل)\\p{L}*',
    // Whole words only, since a longer one is a negated verb: ماجد is a name, and ماجددت is "I did not renew".
    'و?ما(?:شي|شا|كن|كس|لك|لي|رك|رس|رش|يو|ضي|نع|ذا|دام|د[ةهي]|هر|جد|زن|وس|ي[ةه]|لت|لح|ما)(?:[ةهي]|ت?ها|ته|ات|ين)?',
  ),
  'gu',
);
/** Words that start like one with لا attached, such as "because" and "Land Cruiser". */
const WORD_WITH_LA = new RegExp(
  matchWords(
    'و?لا(?:ن[دهنيوك]|نسر|نجل|صلاح|صحاب|سباب|زم|كن|ح[ظق]|صق|مع|مب|سلك|يت(?:ات)?(?!\\p{L})|ريات|عل|خر|ول|قرب|قص|كثر|ج[لئ]|شتر|ست\\p{L}{1,3}ا)\\p{L}*',
  ),
  'gu',
);
const VOWEL_MARKS = /[\u064B-\u0652]/g;

/** Wording that a faithful translation may or may not express with a negation. */
const AMBIGUOUS_NEGATION = new RegExp(
  [
    matchWords(
      'nor|non|zero|except|lack\\p{L}*|(?<=\\p{L}[ -])free|free (?:of|from)|\\p{L}+less',
      'un(?!der|til|i)\\p{L}{4,}|in(?:valid|complete|correct|visible)|impossible|no(?=\\. ?\\d)',
      'و?(?:ما|لا) ?(?:[يت]?زالت?|زلت|زلنا|شاء|بد|ب[أا]س|شك|سيما|مانع)',
      'و?(?:ما|لا|لم|ليس)(?= (?:\\S+ ){0,2}(?:[إا]لا|سوى) )',
      'و?(?:كل|بعد|قبل|مثل|على|حسب|قد|[أا]ول|وقت|متى|طول|يوم|نوعا|هذا|هو) ما',
      'و?ما ?(?:هو|هي|بين|يقارب|يلي|ر[أا]يك|فوق|ال\\p{L}+|سبب|نوع|لون|سعر|[آا]خر)',
      'و?غير|خال(?:ي[ةه]?)?|ممنوع|يمتنع|[أا]بدا?|عديم[ةه]?|مستحيل',
      'ни\\p{L}*|не\\p{L}{3,}|бе[зс]\\p{L}+|ना',
    ),
    '不[错过少锈]|无线|[非别免]',
  ].join('|'),
  'giu',
);

const NEGATION = new RegExp(
  [
    matchWords(
      "no|not|never|without|none|nothing|nobody|neither|cannot|\\p{L}+n['’]t|(?:do|does|did|is|ca)nt",
      '[وف]?(?:لا|ما|لم|لن|ليس|ليست|لست|لسنا|بدون|دون|بلا|ل?عدم|مب|مو|مش)',
      'و?ما\\p{L}{2,}|و?لا\\p{L}{3,}',
      // The Egyptian circumfix, as in معملتش.
      'و?م\\p{L}{3,}(?<![وي])ش',
      'не|нет|без|नहीं|न|मत|बिना',
    ),
    '[不没无未]',
  ].join('|'),
  'giu',
);

/** The second "no" of "no rust and no leaks", which may be translated as "or". */
const CONTINUED_NEGATION = new RegExp(matchWords('ولا|وبدون|and no'), 'giu');

const countMatches = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** The least and the most negations that a faithful translation of `text` can have. */
export function countNegations(text: string) {
  const plain = text.replace(VOWEL_MARKS, '').replace(NOUN_WITH_MA, ' ').replace(WORD_WITH_LA, ' ');
  const unambiguous = plain.replace(AMBIGUOUS_NEGATION, ' ');
  const count = countMatches(unambiguous, NEGATION);
  const afterFirst = unambiguous.slice(unambiguous.search(NEGATION) + 1);
  return {
    min: count - countMatches(afterFirst, CONTINUED_NEGATION),
    max: count + countMatches(plain, AMBIGUOUS_NEGATION),
  };
}
