import { phraseList, phraseTable } from './phrasebook';

export type Measure =
  | 'price'
  | 'km'
  | 'miles'
  | 'year'
  | 'age'
  | 'monthly'
  | 'power'
  | 'seconds'
  | 'downPayment'
  | 'salary'
  | 'months'
  | 'litres'
  | 'cc';
export type Bound = 'atMost' | 'atLeast' | 'before' | 'after' | 'between' | 'about' | 'connector';

/** Outside its range, an amount does not belong to a neighbouring unit or label: "2019 monthly". */
export const plausibleRanges: Partial<Record<Measure, [min: number, max: number]>> = {
  monthly: [100, 29_999],
  power: [40, 1900],
  seconds: [1, 30],
  age: [1, 60],
  months: [1, 99],
  litres: [0.6, 8.5],
  cc: [600, 8500],
};

export const labels = phraseTable({
  price: [
    'price, priced, budget, price range, cost, costing',
    'سعر, سعرها, سعره, مطلوب, ميزانية, ميزانيتي',
  ],
  km: [
    'mileage, milage, millage, odometer, odo, driven, done',
    'ممشى, ممشاها, ممشاه, ماشي, ماشية, عداد, عدادها, عداده',
  ],
  year: ['model, year, model year', 'موديل, موديلات, مديل, موديلها, سنة'],
  monthly: [
    'instalment, instalments, installment, installments, EMI, payment, payments, finance, pay',
    'قسط, قسطها, قسطه, اقساط, تقسيط',
  ],
  downPayment: ['down payment, deposit', 'دفعة, دفعة اولى, مقدم'],
  salary: ['salary', 'راتب, راتبي'],
  power: ['power', 'قوة, قوتها, قوته'],
  seconds: [
    '0-100, 0 to 100, zero to 100, zero to hundred, 0-60, 0 to 60, acceleration',
    '0-100 kmh, 0-100 kph, 0-100 kmph, 0-100 km, 0 to 100 kmh, 0 to 100 kph, 0-60 mph, 0-100 time',
    'تسارع, تسارعها, تسارعه, تسارع الى 100, 0 الى 100, 0 ل 100, صفر الى 100, صفر ل 100',
    'صفر الى مية, صفر لمية, صفر للمية, صفر الى مئة',
  ],
});

export const units = phraseTable({
  price: ['AED, dh, dhs, dirham, dirhams', 'درهم, دراهم, د.إ'],
  km: ['km, kms, kilometer, kilometers, kilometre, kilometres, kilo', 'كم, كيلو, كيلومتر'],
  miles: ['miles, mile, mi', 'ميل, مايل'],
  age: ['years old, year old, yrs old, years, year, yrs, yr', 'سنوات, سنين'],
  monthly: [
    'pm, monthly, month, mo, mth, mnthly, montly, x48, x60, per month, a month, each month, every month',
    'شهري, شهريا, شهرية, بالشهر, في الشهر, كل شهر, للشهر',
  ],
  months: ['months, month', 'شهور, اشهر, شهر'],
  downPayment: ['%, % dp, % down, % down payment, dp, down payment', 'دفعة اولى'],
  power: ['hp, bhp, whp, ps, horsepower, horses', 'حصان, احصنة, هورس'],
  seconds: ['seconds, second, sec, secs, s', 'ثواني, ثوان, ثانية, ث'],
  litres: ['l, t, tc, litre, litres, liter, liters, ltr', 'لتر'],
  cc: ['cc', 'سي سي'],
});

/** The units that people also write before their amount: "AED 80k", "monthly 1500". */
export const leadingUnits: Measure[] = ['price', 'km', 'miles', 'monthly', 'power', 'downPayment'];

/** Nouns that make the number before them a count. */
export const countedNouns = phraseTable({
  seats: [
    'seater, seaters, seats, seat, str, passenger, passengers, pax',
    'راكب, ركاب, مقاعد, مقعد, كراسي, سيتات, سيتر',
  ],
  people: ['people, person, persons', 'اشخاص, نفر, انفار'],
  cylinders: [
    'cylinder, cylinders, cyl, cyls, cylender, cilinder',
    'سلندر, سلندرات, سيلندر, اسطوانة, اسطوانات',
  ],
  digits: ['digit, digits', 'ارقام, خانة, خانات'],
  unsupported: ['door, doors, dr, inch, ton, speed', 'باب, ابواب, بيبان, انش, طن'],
  keywords: ['owner, owners, keys'],
});

export const boundsBefore = phraseTable<Bound>({
  atMost: [
    '<, under, below, max, maximum, up to, within, until, till, at most, less, less than, less then',
    'lower than, cheaper than, no more than, not more than, not over, not above, not exceeding',
    'nothing over, nothing above, sub, faster than, quicker than, not newer than, undr, bellow',
    'تحت, اقل, اقل من, اقل عن, ارخص من, حدود, حد اقصى, اقصى شي, لغاية, حتى, الى, لين, اسرع من',
    'لا يتجاوز, ما يتجاوز, لا تتجاوز, ما تتجاوز, لا يتعدى, ما يتعدى, لا تتعدى, ما تتعدى, ما يطوف',
    'لا يزيد, ما يزيد, لا تزيد, ما تزيد, مب اكثر من, مو اكثر من, مب فوق, مو فوق',
  ],
  atLeast: [
    '>, over, above, min, minimum, from, since, starting, starting from, at least, more than',
    'more then, greater than, not less than, no less than, not under, not below, not before',
    'not older than, no older than, nothing older than',
    'فوق, من, اكثر من, اكثر عن, اعلى من, اقوى من, على الاقل, لا يقل عن, ما يقل عن, لا تقل عن',
    'ما تقل عن, مب اقل من, مو اقل من, مب اقدم من, مو اقدم من, مب تحت, مو تحت',
  ],
  before: ['before, pre, older than', 'قبل, اقدم من'],
  after: ['after, post, newer than, later than', 'بعد, احدث من, اجدد من'],
  between: ['between, btw', 'بين, ما بين'],
  about: ['around, about, approx, approximately, roughly', 'حوالي, تقريبا'],
  connector: ['of, is, in', 'في, خلال, ب, عن'],
});

export const boundsAfter = phraseTable({
  atMost: [
    'max, maximum, tops, at most, below, or less, or under, or below, or lower, or cheaper, or faster',
    'or older, or earlier, or before, and less, and under, and below, and older, and earlier',
    'and before, and down, downwards',
    'واقل, او اقل, فاقل, وتحت, وما تحت, وما دون, فما دون, ونازل, وانزل, واقدم, او اقدم, فاقدم',
    'وما قبل, كحد اقصى, حد اقصى, بالكثير',
  ],
  atLeast: [
    '+, plus, up, above, newer, onwards, onward, upwards, upward, minimum, min, at least, or more',
    'or above, or newer, or later, or up, or over, or higher, or after, and up, and above, and over',
    'and newer, and later, and more, and after, and higher, and onwards, and upwards, and beyond',
    'فوق, فما فوق, وما فوق, او فوق, واكثر, او اكثر, فاكثر, واحدث, او احدث, فاحدث, واعلى, او اعلى',
    'فاعلى, وطالع, واطلع, واجدد, او اجدد, وما بعد, وما بعدها, وصاعد, فصاعدا, على الاقل',
  ],
});

export const to = phraseList('to, till, until, up to', 'الى, لين, حتى, لغاية, ل');
export const and = phraseList('and', 'و');
