import type { Ad } from '@sikka/contract/ads';
import { TranslateButton } from '../../components/translation/TranslateButton';
import { TranslatedText } from '../../components/translation/TranslatedText';
import { TranslationNote } from '../../components/translation/TranslationNote';
import { useTranslator } from '../../components/translation/useTranslator';
import { Column, Section, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';

export function Description({ ad }: { ad: Ad }) {
  const { t, format } = useWords();
  const translator = useTranslator({ source: 'ad', id: ad.id, text: ad.description });
  if (!ad.description) return null;

  const { title, parts, text = ad.description } = translator.translated ?? {};
  return (
    <Section title={t('specs.description')} action={<TranslateButton translator={translator} />}>
      <Column gap="xs">
        <TranslationNote translator={translator} />
        {!!title && title !== format.title(ad) && (
          <Text written variant="strong">
            {title}
          </Text>
        )}
        <TranslatedText text={text} parts={parts} />
      </Column>
    </Section>
  );
}
