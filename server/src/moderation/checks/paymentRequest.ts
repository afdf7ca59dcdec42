import { foldText } from '@sikka/contract/text';
import { ar, en, inOrder } from '../../language/cuePatterns';

const MAX_EXCERPT_LENGTH = 300;

const BANK_DETAILS = new RegExp(
  [
    en('ae ?\\d{2}(?:[ -]?\\d){19}|western union|money ?gram'),
    `(?:${en('iban|account|acct|a/c')}|${ar('ايبان|حساب')})\\D{0,16}(?!971|0[05])\\d(?:[ -]?\\d){9}`,
  ].join('|'),
);

const DEPOSIT = en(
  'deposit|advance payment|(?:token|advance|booking|reservation|holding) (?:money|amount|fee)',
);
const SEND = en('send|pay|paid|transfer|wire');
const RESERVE = en('holds?|reserves?|book|secures?');

const DEPOSIT_REQUEST = new RegExp(
  [
    inOrder(`(?:${SEND}|${RESERVE}|${en('need|requires?|after')})`, DEPOSIT),
    inOrder(DEPOSIT, `(?:${RESERVE}|${en('required|needed|must|first|before')})`),
    inOrder(SEND, en('in advance|to (?:hold|reserve|secure)|before (?:you )?(?:see|view)\\w*')),
    ar('عربون|(?:رسوم|مبلغ) (?:ال|لل)?حجز'),
    inOrder(ar('ادفع|تدفع|دفع|حول|تحول|تحويل'), ar('مقدما|سلفا|قبل (?:ال)?(?:معاينه|فحص)')),
  ].join('|'),
);

const NO_DEPOSIT = new RegExp(
  [
    `${en("no|zero|without|never|not|don['’]?t")}(?: \\w+){0,2} ${DEPOSIT}`,
    `${ar('بدون|بلا|دون|لا|ما')}(?: \\S+){0,2} ${ar('عربون')}`,
  ].join('|'),
  'g',
);

/** Traders also call a loan's down payment a deposit. */
const LOAN_TERMS = new RegExp(
  `%|${en('financ\\w+|loan|monthly|per month|instal+ments?|lease')}|${ar('تمويل|اقساط|قسط')}`,
);

function isPaymentRequest(sentence: string) {
  const text = foldText(sentence).replace(/\s+/g, ' ');
  if (BANK_DETAILS.test(text)) return true;
  return !LOAN_TERMS.test(text) && DEPOSIT_REQUEST.test(text.replace(NO_DEPOSIT, ' '));
}

/** The first sentence of a description that asks for a deposit or gives bank details. */
export function findPaymentRequest(description: string) {
  const sentence = description.split(/\n|(?<=[.!?؟])\s+(?=\D)/).find(isPaymentRequest);
  return sentence && [...sentence.trim()].slice(0, MAX_EXCERPT_LENGTH).join('');
}
