/** The languages that users' text is told apart in. The app's own strings have fewer. */
export const textLanguages = ['en', 'ar', 'ru', 'hi', 'zh'] as const;
export type TextLanguage = (typeof textLanguages)[number];

const words: Record<TextLanguage, RegExp> = {
  en: /[a-z]+/gi,
  ar: /[\u0621-\u065F]+/g,
  ru: /[\u0400-\u04FF]+/g,
  hi: /[\u0900-\u0963]+/g,
  zh: /[\u4E00-\u9FFF]{1,2}/g,
};

/** Tells the language by its script. Model names are Latin everywhere, so Latin counts half. */
export function languageOfText(text: string): TextLanguage {
  const weight = (language: TextLanguage) =>
    (text.match(words[language])?.length ?? 0) / (language === 'en' ? 2 : 1);
  return textLanguages.reduce((best, language) =>
    weight(language) > weight(best) ? language : best,
  );
}
