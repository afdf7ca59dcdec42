import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { languageOf } from '../portable/language';
import type { Locale } from '../types';

export const locale: Locale = {
  preferredLanguage: () => languageOf(new Intl.DateTimeFormat().resolvedOptions().locale),

  applyDirection(language) {
    const rightToLeft = language === 'ar';
    // Forcing mirrors Arabic on an English phone; disallowing stops English mirroring on an Arabic one.
    I18nManager.forceRTL(rightToLeft);
    I18nManager.allowRTL(rightToLeft);
    return I18nManager.isRTL === rightToLeft ? 'applied' : 'needsRestart';
  },

  restart: () => reloadAppAsync('The layout direction changed'),
};
