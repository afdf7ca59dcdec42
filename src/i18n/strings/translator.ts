export const translator = {
  en: {
    translate: 'Translate',
    translating: 'Translating',
    showOriginal: 'Show original',
    translateTo: 'Translate to',
    changeLanguage: 'Change language',
    machine: 'Machine translation',
    notTranslated: 'Not translated',
    unavailable: 'Translation unavailable',
    languages: { en: 'English', ar: 'Arabic', ru: 'Russian', hi: 'Hindi', zh: 'Chinese' },
  },
  ar: {
    translate: 'ترجم',
    translating: 'جارٍ الترجمة',
    showOriginal: 'عرض الأصل',
    translateTo: 'الترجمة إلى',
    changeLanguage: 'تغيير اللغة',
    machine: 'ترجمة آلية',
    notTranslated: 'لم يُترجم',
    unavailable: 'الترجمة غير متاحة',
    languages: { en: 'الإنجليزية', ar: 'العربية', ru: 'الروسية', hi: 'الهندية', zh: 'الصينية' },
  },
};
