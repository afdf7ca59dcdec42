import { needsTranslating } from '@sikka/contract/translation';
import { TranslateButton } from '../../components/translation/TranslateButton';
import { TranslatedText } from '../../components/translation/TranslatedText';
import { TranslationNote } from '../../components/translation/TranslationNote';
import { useTranslator } from '../../components/translation/useTranslator';
import { Column, Row } from '../../components/ui';
import { useWords } from '../../i18n/format';
import type { Original } from '../../store/api/translation';

/** A review or a reply, with Translate under it if it is not in the app's language. */
export function ReviewText(original: Original) {
  const { language } = useWords().format;
  const translator = useTranslator(original);
  return (
    <Column>
      <TranslatedText variant="small" text={original.text} {...translator.translated} />
      <TranslationNote translator={translator} />
      {needsTranslating(original.text, language) && (
        <Row>
          <TranslateButton translator={translator} />
        </Row>
      )}
    </Column>
  );
}
