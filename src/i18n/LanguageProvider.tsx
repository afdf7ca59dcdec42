import type { Language } from '@sikka/contract/vocabulary';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageContext } from './format';

/** Re-renders every caller of `useWords` when the i18next language changes. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const language = useTranslation().i18n.language as Language;
  return <LanguageContext value={language}>{children}</LanguageContext>;
}
