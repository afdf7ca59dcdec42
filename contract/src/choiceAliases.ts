import { foldName } from './text';
import { choicesOf, labelOf, languages, type Choice, type Topic } from './vocabulary';

/** Phrases between commas. Each script has a text of its own, so that lines keep one direction. */
export const commaList = (...texts: string[]) =>
  texts.flatMap(text => text.split(',')).map(phrase => phrase.trim());

const emirate = {
  abuDhabi: commaList('AUH, AD, abu dabi', 'بوظبي'),
  dubai: commaList('DXB, dubia, dubay'),
  sharjah: commaList('SHJ, sharja', 'الشارجة, شارقة, شارجة'),
  ajman: commaList('AJM', 'عيمان'),
  ummAlQuwain: commaList('UAQ, umm al qaiwain, um al quwain, umm al quain', 'ام القوين'),
  rasAlKhaimah: commaList('RAK, ras al khaima, ras el khaimah', 'راك'),
  fujairah: commaList('FUJ, fujeirah, fujaira', 'فجيرة'),
};

/** How people write each choice, besides its labels. */
const aliases: { [T in Topic]: Partial<Record<Choice<T>, string[]>> } = {
  emirate,
  city: { ...emirate, alAin: commaList('al ayn') },
  bodyType: {
    suv: commaList('SUVs, 4x4, 4×4, 4WD, four wheel drive, crossover', 'فورويل, كروس اوفر'),
    sedan: commaList('sedans, saloon', 'صالون'),
    coupe: commaList('coupes', 'كوبي, كوبه'),
    hatchback: commaList('hatchbacks, hatch', 'هاتش, هاشباك'),
    pickup: commaList('pickups, pickup truck, truck', 'بكب, وانيت'),
    convertible: commaList('convertibles, cabriolet, cabrio, roadster', 'كشف, مكشوف, كابريوليه'),
    van: commaList('vans, minivan, MPV, minibus, bus', 'ميني فان, باص, ميني باص'),
    wagon: commaList('estate, station wagon', 'ستيشن واجن'),
  },
  fuel: {
    petrol: commaList('gasoline, gas', 'بترول'),
    hybrid: commaList('HEV, PHEV, plug-in hybrid', 'هايبريد, هجين, هجينة'),
    electric: commaList('EV, BEV', 'كهربائي, كهربائية, كهربا'),
  },
  transmission: {
    automatic: commaList('auto, AT, CVT, DCT', 'اتوماتيك, توماتيك, تماتيك, اوتوماتيكي, اوتو'),
    manual: commaList('MT, stick shift', 'عادي, قير عادي, جير عادي, مانيوال'),
  },
  drive: {
    front: commaList('FWD', 'امامي'),
    rear: commaList('RWD', 'خلفي'),
    all: commaList('AWD, 4WD, 4x4, 4×4, all wheel drive, four wheel drive', 'رباعي, دفع كلي, دبل'),
  },
  color: {
    white: commaList('pearl white', 'بيضاء, بيضا, لؤلؤي'),
    black: commaList('سوداء, سودا'),
    silver: commaList('فضية, سلفر'),
    grey: commaList('gray', 'رمادية, رصاصي'),
    blue: commaList('navy, navy blue', 'زرقاء, كحلي'),
    red: commaList('maroon, burgundy, cherry red', 'حمراء, حمرا, عنابي'),
    beige: commaList('cream'),
    brown: commaList('bronze'),
    gold: commaList('golden', 'ذهبية'),
    green: commaList('خضراء, زيتي'),
    orange: commaList('برتقالية'),
    yellow: commaList('صفراء'),
  },
  regionalSpecs: {
    gcc: commaList('gulf, khaleeji, khaliji', 'خليجية, الخليج, وارد وكالة, وارد الوكالة'),
    american: commaList('US, USA, america', 'امريكا, امريكية, اميركي, اميركا'),
    canadian: commaList('canada', 'كندا, كندية'),
    european: commaList(
      'europe, euro, EU, germany, german specs',
      'اوروبا, اوروبية, اوربي, المانيا',
    ),
    japanese: commaList('japan, JDM', 'اليابان, يابان, يابانية'),
    korean: commaList('korea', 'كوريا, كورية'),
    chinese: commaList('china', 'الصين, صينية'),
  },
  accidentHistory: {
    none: commaList('no, accident free', 'لا, لا يوجد'),
    minor: commaList('minor accidents, small accident', 'حوادث بسيطة, حادث خفيف'),
    major: commaList('major accidents, salvage, written off, total loss', 'حوادث كبيرة, كنسل'),
  },
  serviceHistory: {
    full: commaList(
      'FSH, full service, full history, service history, agency maintained, dealer maintained',
      'كامل, سجل صيانة, صيانة كاملة, صيانة وكالة, صيانة الوكالة',
    ),
    partial: commaList('PSH, partial service history', 'جزئي'),
    none: commaList('no', 'لا, لا يوجد'),
  },
  warranty: {
    yes: commaList('warranty', 'نعم, ضمان'),
    no: commaList('none, out of warranty, warranty expired', 'لا, لا يوجد'),
  },
  sellerType: {
    private: commaList('private, by owner, from owner, direct owner', 'من المالك, من مالك, افراد'),
    trader: commaList('traders, dealer, dealers, dealership, showroom', 'معرض, معارض'),
  },
  priceRating: {},
  platePattern: {
    repeating: commaList('repeated, repeat', 'مكررة, متكرر'),
    allSame: commaList('all same, same digits, same numbers, identical', 'متطابقة, متشابه'),
    mirror: commaList('mirrored, palindrome, symmetric', 'متناظرة, مرآة'),
    sequence: commaList('sequential, consecutive, serial', 'متسلسلة, تسلسل, متتالي'),
    round: commaList('zeros'),
    pairs: commaList('pair, paired'),
    alternating: commaList('alternate', 'متناوبة'),
  },
};

/** Words that only name a choice's topic: "GCC specs", "قير أوتوماتيك". */
export const topicWords = commaList(
  'specs, spec, specifications, specification, import, imported, transmission, gearbox, gear',
  'colour, color',
  'مواصفات, وارد, قير, جير, لون',
);

export function spellingsOf<T extends Topic>(topic: T, choice: Choice<T>) {
  const others: Partial<Record<string, string[]>> = aliases[topic];
  return [
    ...languages.map(language => labelOf(topic, choice, language)),
    ...(others[choice] ?? []),
  ];
}

const choicesBySpelling = new Map<Topic, Map<string, string>>();

function lookUpFor(topic: Topic) {
  const lookUp =
    choicesBySpelling.get(topic) ??
    new Map(
      choicesOf(topic).flatMap(choice =>
        [choice, ...spellingsOf(topic, choice)].map(spelling => [foldName(spelling), choice]),
      ),
    );
  choicesBySpelling.set(topic, lookUp);
  return lookUp;
}

/** The choice that a whole text names, by its key, a label or another spelling. */
export function readChoice<T extends Topic>(topic: T, typed: string) {
  const lookUp = lookUpFor(topic);
  const words = typed.split(/\s+/).map(foldName);
  const telling = words.filter(word => !topicWords.includes(word));
  return (lookUp.get(words.join('')) ?? lookUp.get(telling.join(''))) as Choice<T> | undefined;
}
