import { z } from 'zod';
import { endpoint } from './endpoint';
import { languageOfText, textLanguages, type TextLanguage } from './textLanguage';

/** English words turn up inside every language, so any other script in a sentence decides. */
export const languageOfSentence = (sentence: string) =>
  languageOfText(sentence.replace(/[a-z]/gi, ''));

/** Urdu shares the Arabic script, but the Arabic model cannot translate it. */
export const isUrdu = (sentence: string) => /[ٹڈڑںہے]/.test(sentence);

/** Whether a reader of this language would find a sentence in another one. */
export const needsTranslating = (text: string, reader: TextLanguage) =>
  text
    .split(/[.!?؟\n]/)
    .some(
      sentence =>
        !isUrdu(sentence) &&
        languageOfSentence(sentence) !== reader &&
        (languageOfSentence(sentence) !== 'en' || /[a-z]{3}/i.test(sentence)),
    );

const language = z.enum(textLanguages);
const target = z.object({ language });
const translationPart = z.object({ text: z.string(), isTranslated: z.boolean() });
const parts = z
  .array(translationPart)
  .optional()
  .describe('The text in consecutive parts. Present only if a clause is left as written.');
const translatedText = z.object({ text: z.string(), parts });

export type TranslationPart = z.infer<typeof translationPart>;
export type Translation = z.infer<typeof translatedText>;

export const translationEndpoints = {
  languages: endpoint({
    method: 'GET',
    path: '/translation/languages',
    summary: 'The languages that this server translates between',
    access: 'public',
    reply: z.object({ languages: z.array(language) }),
  }),
  ad: endpoint({
    method: 'POST',
    path: '/ads/:id/translate',
    summary: "An ad's title and description in another language",
    access: 'public',
    body: target,
    reply: z.object({
      titleText: z.string(),
      descriptionText: z.string(),
      descriptionParts: parts,
    }),
  }),
  message: endpoint({
    method: 'POST',
    path: '/conversations/:id/messages/:seq/translate',
    summary: 'A message from one of your conversations in another language',
    access: 'account',
    body: target,
    reply: translatedText,
  }),
  review: endpoint({
    method: 'POST',
    path: '/reviews/:id/translate',
    summary: 'A public review in another language',
    access: 'public',
    body: target,
    reply: translatedText,
  }),
  reply: endpoint({
    method: 'POST',
    path: '/reviews/:id/reply/translate',
    summary: "The seller's public reply to a review in another language",
    access: 'public',
    body: target,
    reply: translatedText,
  }),
};
