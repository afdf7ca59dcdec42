import type { TextLanguage } from '@sikka/contract/textLanguage';
import { useWords } from '../../i18n/format';
import { MenuSheet } from '../ui';
import type { Translator } from './useTranslator';

const OWN_NAMES: Record<TextLanguage, string> = {
  en: 'English',
  ar: 'العربية',
  ru: 'Русский',
  hi: 'हिन्दी',
  zh: '中文',
};

export function LanguageSheet({
  translator,
  onClose,
}: {
  translator: Translator;
  onClose(): void;
}) {
  const { t, format } = useWords();
  const items = translator.choices.map(language => ({
    label: OWN_NAMES[language],
    detail: language === format.language ? undefined : t(`translator.languages.${language}`),
    current: language === translator.language,
    onPress: () => translator.translateTo(language),
  }));
  return <MenuSheet title={t('translator.translateTo')} items={items} onClose={onClose} />;
}
