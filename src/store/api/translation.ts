import type { TextLanguage } from '@sikka/contract/textLanguage';
import { translationEndpoints } from '@sikka/contract/translation';
import type { Reply } from '@sikka/contract/endpoint';
import { api, calls } from './api';

/** An ad, or with `seq` a message of a conversation. */
export interface Original {
  id: string;
  seq?: number;
  /** Never sent. As part of the cache's key, it keeps an old translation off an edited ad. */
  text: string;
}

const { languages, ad, message } = translationEndpoints;

export const { useTranslationLanguagesQuery, useTranslatedQuery } = api.injectEndpoints({
  endpoints: build => ({
    translationLanguages: build.query(calls(languages)),
    translated: build.query<
      { text: string; title?: string },
      Original & { language: TextLanguage }
    >({
      query: ({ id, seq, language }) => ({
        endpoint: seq ? message : ad,
        input: { id, seq, language },
      }),
      transformResponse: (reply: Reply<typeof ad> | Reply<typeof message>) =>
        'text' in reply ? reply : { text: reply.descriptionText, title: reply.titleText },
    }),
  }),
});
