import type { Caution } from '@sikka/contract/chat';
import { limits } from '@sikka/contract/limits';
import { foldText } from '@sikka/contract/text';
import { ar, en, inOrder } from '../language/cuePatterns';

const GIVE = en('send|give|share|tell|forward|read|need|enter|provide|what');
const GIVE_AR = ar('ارسل|ترسل|طرش|تطرش|ابعث|ابعت|عط|اعط|تعطي|هات|زود|احتاج|ادخل');
const PAY = en('pay|paying|payment|wire|(?:send|transfer)(?: me| us)? (?:aed ?)?\\d[\\d,]*k?');
const PAY_AR = ar('ادفع|تدفع|دفع|حول|تحول|تحويل');
const CODE_AR = ar('رمز|كود');

/** The gravest first, because a message gets one caution. Any one cue raises it. */
const cues: Record<Caution, string[]> = {
  code: [
    en('otp|one.time (?:code|password|pin)|uae ?pass (?:code|request|pin|notification)'),
    en('(?:verification|confirmation|sms|login|sign.in|(?:[46]|four|six).digit) (?:code|pin)'),
    inOrder(
      en('code'),
      en('(?:you|u) (?:just )?(?:got|get|received?)|sms|(?:to|on|from|in) your (?:phone|mobile)'),
    ),
    en('(?:receive|received|get|got) an? (?:sms )?code|digits (?:you|u) (?:just )?received?'),
    inOrder(GIVE, en('code (?:that )?(?:i|we) (?:just |have )?sent')),
    ar('(?:رمز|كود) (?:ال)?(?:تحقق|تفعيل|تاكيد|دخول)'),
    inOrder(CODE_AR, ar('وصل|يوصل|يصل|جاك|ياك|هاتف|جوال|تلفون|موبايل')),
    inOrder(ar('وصلك|يوصلك|يصلك|جاك'), CODE_AR),
  ],
  card: [
    en('cvv2?|cvc|(?:credit|debit|bank|atm|your) card (?:number|no|details?|info|pin|expiry)'),
    inOrder(GIVE, `(?<!registration |id |warranty |salik )${en('card (?:number|details?|info)')}`),
    inOrder(en('photo|picture|pic|copy|sides'), en('(?:credit|debit|bank|atm) card')),
    `${ar('(?:رقم|بيانات|تفاصيل|معلومات|صوره) (?:ال)?بطاق[هت]')}(?! (?:ال)?(?:هويه|ملكيه|ضمان|جمركيه))`,
    inOrder(GIVE_AR, ar('رقم(?:ك)? السري')),
  ],
  link: [
    en('(?:payment|pay|checkout|courier) link|paypal\\.me|pay\\.ziina|buy\\.stripe'),
    inOrder(en('pay|(?:receive|claim|collect) (?:the |your )?(?:money|payment|funds)'), en('link')),
    inOrder(
      en('link'),
      en('to (?:pay|get paid|(?:receive|claim) (?:the |your )?(?:money|payment))'),
    ),
    ar('(?:رابط|لينك) (?:ال|لل)?(?:دفع|سداد)'),
    inOrder(PAY_AR, ar('رابط|لينك')),
    inOrder(ar('رابط|لينك'), ar('(?:استلام|تستلم) (?:ال)?(?:مبلغ|فلوس)')),
  ],
  cheque: [
    en("cheques?|chq|(?:manager|cashier)['’]?s? check|(?:post.?dated|certified|by) check"),
    `${ar('شيك (?:مصدق|مدير|بنكي|موجل|ضمان|بالمبلغ)|شيكات')}|(?<![ء-ي])و?(?:بال|ال)شيك(?![ء-ي])`,
    // Alone, the word is also Gulf Arabic for "check it" and for "smart".
    inOrder(ar('ادفع|دفع|اعطي|عطي|ساعطي|اكتب|كتب|تقبل|يقبل|اسدد'), ar('شيك')),
  ],
  receipt: [
    en('(?:transfer|payment|bank|remittance|swift).(?:receipt|slip|screenshot|confirmation|copy)'),
    en('(?:proof|receipt|screenshot) (?:of|for) (?:the |my )?(?:bank )?(?:payment|transfer)'),
    en(
      '(?:transferred|wired|sent|deposited) (?:you )?(?:the )?(?:full )?(?:money|amount|payment|funds)',
    ),
    en(
      '(?:money|amount|payment|funds) (?:is |was |ha(?:s|ve) been )?(?:already )?(?:sent|transferred|wired)',
    ),
    inOrder(en('already paid|just paid|paid you'), en('receipt|screenshot|slip')),
    ar('(?:ايصال|وصل|اشعار|صوره|اثبات) (?:ال)?(?:تحويل|حواله|دفع|ايداع)'),
    ar('تم (?:التحويل|الايداع)|(?:تم تحويل|حولت|اودعت) ?(?:لك )?(?:ال)?(?:مبلغ|فلوس)'),
  ],
  deposit: [
    `(?<!no |without |without a |without any |carbon |zero )${en('deposit')}`,
    en('advance payment|(?:token|advance|booking) (?:money|amount)|iban'),
    en('(?:send|transfer|wire)(?: me| us)? (?:aed ?)?\\d[\\d,]*k?(?: aed| dirhams?)? first'),
    en('(?:booking|reservation|holding) fee|ae\\d{2}(?: ?\\d){19}'),
    inOrder(
      PAY,
      en('in advance|up.?front|to (?:hold|reserve|book|secure)|before (?:you )?(?:see|view)\\w*'),
    ),
    `(?<!بدون |بلا |دون )${ar('عربون')}`,
    ar('ايبان|(?:رسوم|مبلغ) (?:ال|لل)?حجز'),
    inOrder(PAY_AR, ar('مقدما|سلفا|حجز|احجز|نحجز')),
  ],
};

/** With a link anywhere in the message, each of these makes it a payment link. */
const MONEY_BEHIND_LINK = new RegExp(
  [
    en('payment|checkout|courier|escrow|refund|pay (?:here|now|via|through|at|on|online|using)'),
    en('(?:verify|confirm) your|(?:receive|claim|collect) (?:the |your )?(?:money|funds)'),
    '[/.-]pay(?:\\b|pal)',
    ar('ادفع|دفع|سداد|سدد|(?:استلام|تستلم) المبلغ|(?:تاكيد|توثيق) حساب'),
  ].join('|'),
);
const HAS_LINK = /https?:\/\/|www\.|\w\.(?:com|net|org|ae|me|ly|co|io|app|link|xyz|top|info)\b/;

/** Harmless phrases that contain a cue. They are removed before the cues are matched. */
const HARMLESS_PHRASES = new RegExp(
  [
    // An e-mail domain or a map link is not a payment link.
    '@[\\w.-]+',
    '(?:https?://)?(?:maps\\.app\\.goo\\.gl|maps\\.apple\\.com|(?:www\\.)?google\\.com/maps)/\\S*',
    en('(?:plate|fault|error|engine|paint) code'),
    en(
      '(?:know|tell me|call me|thanks|thank you) in advance|cash up.?front|up.?front,? (?:in )?cash',
    ),
    // A plate's code, a lien on a car, and booking an appointment.
    ar('(?:رمز|كود) (?:ال)?(?:لوحه|عطل)|عليها? حجز|(?:حجز|احجز|نحجز) (?:ال)?(?:موعد|فحص)'),
  ].join('|'),
  'g',
);

// Folding expands some ligatures to 18 characters, and matching takes time in proportion.
const MAX_FOLDED_LENGTH = 2 * limits.textLength;

const rules = (Object.keys(cues) as Caution[]).map(caution => ({
  caution,
  pattern: new RegExp(cues[caution].join('|')),
}));

/** The scam that a message resembles, if any. */
export function cautionFor(message: string): Caution | null {
  const text = foldText(message)
    .slice(0, MAX_FOLDED_LENGTH)
    .replace(/[^\S\n]+|_/g, ' ')
    .replace(HARMLESS_PHRASES, ' ');
  const linksToMoney = HAS_LINK.test(text) && MONEY_BEHIND_LINK.test(text);
  const rule = rules.find(
    ({ caution, pattern }) => (caution === 'link' && linksToMoney) || pattern.test(text),
  );
  return rule?.caution ?? null;
}
