import type { Language } from '@sikka/contract/vocabulary';

/** The app's language for a system locale such as `ar-AE` or `en_GB`. */
export const languageOf = (locale: string): Language => (/^ar([-_]|$)/.test(locale) ? 'ar' : 'en');
