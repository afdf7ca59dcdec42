import { useState } from 'react';
import { useWords } from '../../i18n/format';
import { Button } from '../ui';
import { LanguageSheet } from './LanguageSheet';
import type { Translator } from './useTranslator';

/** Switches between a text and its translation. It asks for a language only if none is obvious. */
export function TranslateButton({ translator }: { translator: Translator }) {
  const { t } = useWords();
  const [isPicking, setPicking] = useState(false);
  const { language, choices, translated, isBusy } = translator;
  if (!language && choices.length === 0) return null;

  function toggle() {
    if (translated) translator.showOriginal();
    else if (language) translator.translateTo(language);
    else setPicking(true);
  }

  const action = translated ? 'showOriginal' : 'translate';
  return (
    <>
      <Button
        small
        look="plain"
        icon="translate"
        busy={isBusy}
        label={t(`translator.${isBusy ? 'translating' : action}`)}
        onPress={toggle}
      />
      {isPicking && <LanguageSheet translator={translator} onClose={() => setPicking(false)} />}
    </>
  );
}
