import { languageOf } from '../../../src/device/portable/language';
import type { Locale } from '../../../src/device/types';

export const pageLanguage = () => languageOf(document.documentElement.lang);

export const locale: Locale = {
  preferredLanguage: () => languageOf(navigator.language),
  applyDirection(language) {
    document.documentElement.lang = language;
    document.documentElement.dir = language === 'ar' ? 'rtl' : 'ltr';
    return 'applied';
  },
  restart: async () => location.reload(),
};
