import { skipToken } from '@reduxjs/toolkit/query';
import type { TextLanguage } from '@sikka/contract/textLanguage';
import { needsTranslating } from '@sikka/contract/translation';
import { useState } from 'react';
import { useWords } from '../../i18n/format';
import { RARELY_CHANGING } from '../../store/api/api';
import {
  useTranslatedQuery,
  useTranslationLanguagesQuery,
  type Original,
} from '../../store/api/translation';

export type Translator = ReturnType<typeof useTranslator>;

/** Which language a text is being read in, and how its translation is going. */
export function useTranslator(original: Original) {
  const { language: appLanguage } = useWords().format;
  const [picked, setPicked] = useState<TextLanguage>();
  const [isOn, setOn] = useState(false);
  const { supported = [] } = useTranslationLanguagesQuery(undefined, {
    ...RARELY_CHANGING,
    selectFromResult: ({ data }) => ({ supported: data?.languages }),
  });

  const language = [picked, appLanguage].find(
    each => each && needsTranslating(original.text, each),
  );
  const query = useTranslatedQuery(
    isOn && language ? { ...original, language } : skipToken,
    RARELY_CHANGING,
  );
  const translated = isOn ? query.currentData : undefined;
  const isWaiting = isOn && !translated;
  const hasFailed = isWaiting && query.isError && !query.isFetching;

  return {
    /** Where one tap leads. None for a text in the app's language, until another is picked. */
    language,
    choices: supported.filter(each => needsTranslating(original.text, each)),
    translated,
    isBusy: isWaiting && query.isFetching,
    hasFailed,
    showOriginal: () => setOn(false),
    translateTo(choice: TextLanguage) {
      if (hasFailed && choice === language) void query.refetch();
      setPicked(choice);
      setOn(true);
    },
  };
}
