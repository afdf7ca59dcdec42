import type { Caution } from '@sikka/contract/chat';
import { limits } from '@sikka/contract/limits';
import { foldText } from '@sikka/contract/text';
import { ar, en, inOrder } from '../language/cuePatterns';

const GIVE = en('send|give|share|tell|forward|read|need|enter|provide|what');
const GIVE_AR = ar('ارسل|ترسل|طرش|تطرش|ابعث|ابعت|عط|اعط|تعطي|هات|زود|احتاج|ادخل');
const PAY = en('pay|paying|payment|wire|(?:send|transfer)(?: me| us)? (?:aed ?)?\\d[\\d,]*k?');
const PAY_AR = ar('ادفع|تدفع|دفع|حول|تحول|تحويل');
const CODE_AR = ar('رمز|كود');
const FORWARD = en('pass|forward|wire|remit|send|transfer|pay');
const FORWARD_AR = ar('حول|تحول|تحويل|ادفع|تدفع|سدد|تسدد');
const AMOUNT = en('\\d[\\d,]*(?:00|k)|money|amount|funds|payment');
const SHIPPER = en(
  '(?:shipping|freight|transport|logistics|pick.?up|cargo|courier|delivery) (?:agent|company|agency|firm)|shippers?|movers?|my agent',
);
const SHIPPER_AR = ar('(?:وكيل|شركه|مندوب|مكتب) (?:ال)?شحن|شركه (?:ال)?نقل|وكيلي|مندوب');
const SURPLUS = en('extra|excess|surplus|difference|balance|remainder|rest|over.?payment');
const SURPLUS_AR = ar('زياده|زايده?|اضافي|فرق|باقي');
const ABROAD = en(
  'abroad|overseas|off.?shore|oil rig|at sea|on a ship|deployed|stationed|relocated|moved (?:back )?to|(?:out of|outside|left|not in) (?:the )?(?:country|uae)',
);
const ABROAD_AR = ar(
  'مسافره?|الخارج|انتقلت|في البحر|(?:خارج|برا|برع|(?:لست|مب|مش) في) (?:ال)?(?:دوله|بلاد|بلد|امارات)',
);

/** Both cues, anywhere in the message. */
const matchBoth = (first: string, second: string) => `^(?=[^]*?${first})(?=[^]*?${second})`;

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
    matchBoth(
      en('code'),
      en(
        "(?:you|u)(?: are| r|['’]?re) (?:an? |the )?(?:real|legit\\w*|genuine|human|not an? (?:bot|scam\\w*))|verify",
      ),
    ),
    en('(?:text|read|forward|screenshot|reply with) (?:me |us |of )?(?:back )?(?:the|that) code'),
    en('(?:sent|send|sending) (?:you|u) an? code|code back|google voice'),
    en(
      '(?:pin|digit number) (?:you|u) (?:just )?(?:got|received?)|number in the (?:sms|text|message)',
    ),
    matchBoth(CODE_AR, ar('(?:اتاكد|نتاكد|تاكد|اتحقق|تحقق|اعرف) (?:من )?(?:انك|هويتك|اعلانك)')),
    ar('(?:طرشت|ارسلت|بعثت) لك (?:ال)?(?:رمز|كود)|(?:رمز|كود) (?:ال)?(?:واتساب|واتس|مرسل)'),
    ar('(?:رقم|رمز|كود) (?:اللي|الذي) في (?:الرساله|المسج)'),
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
  overpayment: [
    inOrder(FORWARD, `${en('to')} (?:\\w+ ){0,2}${SHIPPER}`),
    inOrder(
      `(?:${FORWARD}|${en('give')}) the (?:${AMOUNT}|${SURPLUS})`,
      en('to my(?! (?:bank|account))'),
    ),
    `${en('pay')} (?:my |the |our )?${SHIPPER}`,
    matchBoth(
      en('extra|excess|additional|on top|add|added|include[sd]?|pay (?:them|him)'),
      SHIPPER,
    ),
    `${en('refund|return|(?:send|wire|transfer|pay) (?:me )?back')} (?:me )?(?:the |that )${SURPLUS}`,
    inOrder(FORWARD, `${SURPLUS} back`),
    en('over.?paid you|will over.?pay'),
    inOrder(inOrder(en('sent|paid|transferred'), AMOUNT), en('by (?:mistake|accident)')),
    matchBoth(`(?:${FORWARD_AR}|${SURPLUS_AR})`, SHIPPER_AR),
    matchBoth(ar('رسوم (?:ال)?(?:شحن|نقل)'), ar('ضفت|اضفت|ساضيف|اضيف')),
    `${ar('رجع|ترجع|ارجع|رد|ترد|اعد|تعيد')} (?:لي |المبلغ )*${SURPLUS_AR}`,
    inOrder(ar('حولت|دفعت|مبلغ|الاف|الف'), ar('بالغلط|بالخطا')),
  ],
  cheque: [
    en("(?:bank(?:er)?(?:['’]?s)?|demand|certified) draft|money order"),
    ar('(?:حواله|سحب|كمبياله) (?:بريديه|مصرفي)|درافت'),
    inOrder(ar('حواله|شيك'), ar('بريد')),
    inOrder(ar('ارسل|سارسل|طرش|اطرش'), ar('شيك')),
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
  abroad: [
    en('western union|money ?gram'),
    ar('و[ي]?سترن ?يوني[و]?ن|موني ?[جغ]رام'),
    matchBoth(
      ABROAD,
      en(
        'my agent|(?:shipping|logistics) company|ship (?:it|the)|courier|escrow|paypal|without seeing|bank details|(?:send|wire|transfer) (?:me |you )?the money',
      ),
    ),
    matchBoth(
      ABROAD_AR,
      ar(
        'وكيل|مندوب|شركه (?:ال)?شحن|بيانات حساب|اشحن|ساشحن|(?:حول|تحول|ساحول|احول) (?:لي |لك )?المبلغ',
      ),
    ),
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
