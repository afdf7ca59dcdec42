import { phraseList, phraseTable } from './phrasebook';

export type Measure = 'price' | 'km' | 'miles' | 'year' | 'age' | 'instalment';
export type Bound = 'atMost' | 'atLeast' | 'before' | 'after' | 'between' | 'about';

export const labels = phraseTable({
  price: ['price, priced, budget', 'سعر, سعرها, سعره, مطلوب, ميزانية, ميزانيتي'],
  km: ['mileage, milage, odometer, driven, done', 'ممشى, ممشاها, ممشاه, ماشي, ماشية, عداد'],
  year: ['model, year, model year', 'موديل, موديلات, مديل, سنة'],
  instalment: ['instalment, installment, EMI', 'قسط, اقساط, دفعة, دفعة اولى, مقدم'],
});

export const units = phraseTable({
  price: ['AED, dh, dhs, dirham, dirhams', 'درهم, دراهم, د.إ'],
  km: ['km, kms, kilometers, kilometres, kilo', 'كم, كيلو, كيلومتر'],
  miles: ['miles, mile', 'ميل, مايل'],
  age: ['years old, year old, yrs old'],
  instalment: [
    'pm, monthly, month, per month, a month, %, % dp, % down, % down payment, dp, down payment',
    'شهري, شهريا, بالشهر, في الشهر',
  ],
});

export const boundsBefore = phraseTable<Bound>({
  atMost: [
    '<, under, below, max, maximum, up to, within, until, till, at most, less, less than, less then',
    'lower than, cheaper than, no more than, not more than, not over, not above',
    'تحت, اقل, اقل من, اقل عن, ارخص من, حدود, حد اقصى, لغاية, حتى, الى, لين',
    'لا يتجاوز, لا يتعدى, ما يتعدى, لا يزيد عن, ما يزيد عن, مب اكثر من, مو اكثر من',
  ],
  atLeast: [
    '>, over, above, min, minimum, from, since, starting, starting from, at least, more than',
    'not less than, not older than, no older than',
    'فوق, من, اكثر من, اعلى من, لا يقل عن, ما يقل عن',
  ],
  before: ['before, pre, older than', 'قبل, اقدم من'],
  after: ['after, newer than', 'بعد, احدث من'],
  between: ['between', 'بين, ما بين'],
  about: ['around, about, approx, of, is', 'حوالي, تقريبا'],
});

export const boundsAfter = phraseTable({
  atMost: [
    'max, maximum, or less, or under, or below, or older, or earlier, and under, and below, and older',
    'واقل, او اقل, وتحت, وما دون, ونازل',
  ],
  atLeast: [
    '+, plus, up, above, onwards, onward, or more, or above, or newer, or later',
    'and up, and above, and over, and newer, and later',
    'وفوق, فما فوق, وما فوق, واكثر, او اكثر, واحدث, او احدث, واعلى, وطالع',
  ],
});

export const to = phraseList('to, till, until, up to', 'الى, لين, حتى, لغاية, ل');
export const and = phraseList('and', 'و');
