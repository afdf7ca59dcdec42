export const pageStrings = {
  en: {
    direction: 'ltr',
    appName: 'Sikka',
    tagline: 'Cars and plates across the UAE',
    openAd: 'Open in Sikka',
    openAdHint: 'Chat with the seller in the Sikka app.',
    statusNotices: { sold: 'This has been sold.', paused: 'The seller has paused this ad.' },
    notFoundTitle: 'This ad is no longer available',
    notFoundText: 'It may have been sold or removed. There are more cars and plates in the app.',
    openApp: 'Browse in Sikka',
  },
  ar: {
    direction: 'rtl',
    appName: 'سكة',
    tagline: 'سيارات ولوحات في الإمارات',
    openAd: 'افتح في سكة',
    openAdHint: 'تحدّث مع البائع في تطبيق سكة.',
    statusNotices: { sold: 'تم البيع.', paused: 'أوقف البائع هذا الإعلان مؤقتًا.' },
    notFoundTitle: 'لم يعد هذا الإعلان متاحًا',
    notFoundText: 'ربما تم البيع أو حُذف الإعلان. تجد سيارات ولوحات أخرى في التطبيق.',
    openApp: 'تصفّح في سكة',
  },
};
