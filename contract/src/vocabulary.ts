export const languages = ['en', 'ar'] as const;
export type Language = (typeof languages)[number];
export type Localised = Record<Language, string>;

const emirate = {
  abuDhabi: { en: 'Abu Dhabi', ar: 'أبوظبي' },
  dubai: { en: 'Dubai', ar: 'دبي' },
  sharjah: { en: 'Sharjah', ar: 'الشارقة' },
  ajman: { en: 'Ajman', ar: 'عجمان' },
  ummAlQuwain: { en: 'Umm Al Quwain', ar: 'أم القيوين' },
  rasAlKhaimah: { en: 'Ras Al Khaimah', ar: 'رأس الخيمة' },
  fujairah: { en: 'Fujairah', ar: 'الفجيرة' },
};

/** Every fixed choice in the product: the key that is stored, and its label in each language. */
export const vocabulary = {
  emirate,
  city: { ...emirate, alAin: { en: 'Al Ain', ar: 'العين' } },
  bodyType: {
    suv: { en: 'SUV', ar: 'دفع رباعي' },
    sedan: { en: 'Sedan', ar: 'سيدان' },
    coupe: { en: 'Coupe', ar: 'كوبيه' },
    hatchback: { en: 'Hatchback', ar: 'هاتشباك' },
    pickup: { en: 'Pickup', ar: 'بيك أب' },
    convertible: { en: 'Convertible', ar: 'مكشوفة' },
    van: { en: 'Van', ar: 'فان' },
    wagon: { en: 'Wagon', ar: 'واجن' },
  },
  fuel: {
    petrol: { en: 'Petrol', ar: 'بنزين' },
    diesel: { en: 'Diesel', ar: 'ديزل' },
    hybrid: { en: 'Hybrid', ar: 'هايبرد' },
    electric: { en: 'Electric', ar: 'كهرباء' },
  },
  transmission: {
    automatic: { en: 'Automatic', ar: 'أوتوماتيك' },
    manual: { en: 'Manual', ar: 'يدوي' },
  },
  drive: {
    front: { en: 'Front-wheel drive', ar: 'دفع أمامي' },
    rear: { en: 'Rear-wheel drive', ar: 'دفع خلفي' },
    all: { en: '4WD / AWD', ar: 'دفع رباعي' },
  },
  color: {
    white: { en: 'White', ar: 'أبيض' },
    black: { en: 'Black', ar: 'أسود' },
    silver: { en: 'Silver', ar: 'فضي' },
    grey: { en: 'Grey', ar: 'رمادي' },
    blue: { en: 'Blue', ar: 'أزرق' },
    red: { en: 'Red', ar: 'أحمر' },
    beige: { en: 'Beige', ar: 'بيج' },
    brown: { en: 'Brown', ar: 'بني' },
    gold: { en: 'Gold', ar: 'ذهبي' },
    green: { en: 'Green', ar: 'أخضر' },
    orange: { en: 'Orange', ar: 'برتقالي' },
    yellow: { en: 'Yellow', ar: 'أصفر' },
    other: { en: 'Other colour', ar: 'لون آخر' },
  },
  regionalSpecs: {
    gcc: { en: 'GCC', ar: 'خليجي' },
    american: { en: 'American', ar: 'أمريكي' },
    canadian: { en: 'Canadian', ar: 'كندي' },
    european: { en: 'European', ar: 'أوروبي' },
    japanese: { en: 'Japanese', ar: 'ياباني' },
    korean: { en: 'Korean', ar: 'كوري' },
    chinese: { en: 'Chinese', ar: 'صيني' },
    other: { en: 'Other specs', ar: 'مواصفات أخرى' },
  },
  accidentHistory: {
    none: { en: 'No accidents', ar: 'بدون حوادث' },
    minor: { en: 'Minor accident', ar: 'حادث بسيط' },
    major: { en: 'Major accident', ar: 'حادث كبير' },
  },
  serviceHistory: {
    full: { en: 'Full service history', ar: 'سجل صيانة كامل' },
    partial: { en: 'Part service history', ar: 'سجل صيانة جزئي' },
    none: { en: 'No service history', ar: 'بدون سجل صيانة' },
  },
  warranty: {
    yes: { en: 'Under warranty', ar: 'تحت الضمان' },
    no: { en: 'No warranty', ar: 'بدون ضمان' },
  },
  sellerType: {
    private: { en: 'Private seller', ar: 'بائع فرد' },
    trader: { en: 'Trader', ar: 'تاجر' },
  },
  licence: {
    checked: { en: 'Licence checked', ar: 'رخصة موثّقة' },
  },
  priceRating: {
    good: { en: 'Good price', ar: 'سعر جيد' },
    fair: { en: 'Fair price', ar: 'سعر عادل' },
    high: { en: 'High price', ar: 'سعر مرتفع' },
    tooLow: { en: 'Unusually low', ar: 'أقل من المعقول' },
  },
  platePattern: {
    repeating: { en: 'Repeating', ar: 'مكرر' },
    allSame: { en: 'All the same', ar: 'متطابق' },
    mirror: { en: 'Mirror', ar: 'متناظر' },
    sequence: { en: 'Sequence', ar: 'متسلسل' },
    round: { en: 'Round', ar: 'أصفار' },
    pairs: { en: 'Pairs', ar: 'أزواج' },
    alternating: { en: 'Alternating', ar: 'متناوب' },
    threeOfADigit: { en: 'Three of a kind', ar: 'ثلاثة أرقام متشابهة' },
    fourOfADigit: { en: 'Four of a kind', ar: 'أربعة أرقام متشابهة' },
    year: { en: 'Year number', ar: 'رقم سنة' },
  },
  plateType: {
    car: { en: 'Standard', ar: 'خصوصي' },
    motorcycle: { en: 'Motorcycle', ar: 'دراجة نارية' },
    classic: { en: 'Classic', ar: 'كلاسيك' },
  },
} satisfies Record<string, Record<string, Localised>>;

export type Topic = keyof typeof vocabulary;
export type Choice<T extends Topic> = T extends Topic
  ? keyof (typeof vocabulary)[T] & string
  : never;

export const choicesOf = <T extends Topic>(topic: T) =>
  Object.keys(vocabulary[topic]) as Choice<T>[];

export function labelOf<T extends Topic>(topic: T, choice: Choice<T>, language: Language): string {
  const labels: Record<string, Localised> = vocabulary[topic];
  return labels[choice]?.[language] ?? choice;
}
