export const home = {
  en: {
    welcome: 'Welcome to Sikka',
    hello: 'Hello, {{name}}',
    tagline: 'Cars and plates in the UAE',
    quickFilters: 'Quick filters',
    all: 'All',
    sell: { car: 'Sell your car', plate: 'Sell your plate' },
    sellIntro: {
      car: 'Scan the VIN, we fill in the specs',
      plate: 'Type the number, we draw the plate',
    },
    start: 'Start',
    newest: { car: 'Newest cars', plate: 'Newest plates' },
  },
  ar: {
    welcome: 'أهلاً بك في سكة',
    hello: 'أهلاً، {{name}}',
    tagline: 'سيارات ولوحات في الإمارات',
    quickFilters: 'تصفية سريعة',
    all: 'الكل',
    sell: { car: 'بِع سيارتك', plate: 'بِع لوحتك' },
    sellIntro: {
      car: 'امسح رقم الهيكل ونملأ المواصفات',
      plate: 'اكتب الرقم ونرسم اللوحة',
    },
    start: 'ابدأ',
    newest: { car: 'أحدث السيارات', plate: 'أحدث اللوحات' },
  },
};
