import { z } from 'zod';
import { adKinds } from './adKinds';
import { endpoint } from './endpoint';
import { text } from './fields';
import { search, SEARCH_TEXT_LENGTH } from './filters';
import { sorts } from './search';

export const MAX_SUGGESTIONS = 8;

const typedSearch = z.object({
  /** The tab that the text was typed on. */
  kind: z.enum(adKinds).default('car'),
  q: text(SEARCH_TEXT_LENGTH).default(''),
});

const ignored = z
  .array(z.string())
  .describe('The phrases, as typed, that no filter could be made from.');

const [carSearch, plateSearch] = search.options;

/** `sort` is present only if the text asks for an order, as "cheapest" does. */
const interpretation = z.discriminatedUnion('kind', [
  carSearch.extend({ sort: z.enum(sorts.car).optional(), ignored }),
  plateSearch.extend({ sort: z.enum(sorts.plate).optional(), ignored }),
]);
export type Interpretation = z.output<typeof interpretation>;

const suggestion = z.object({ search, count: z.int() }).meta({ id: 'Suggestion' });
export type Suggestion = z.output<typeof suggestion>;

export const interpretEndpoints = {
  interpret: endpoint({
    method: 'GET',
    path: '/search/interpret',
    summary: 'Turn typed text into filters. The kind changes only if the text is plainly the other',
    access: 'public',
    query: typedSearch,
    reply: interpretation,
  }),
  suggest: endpoint({
    method: 'GET',
    path: '/search/suggest',
    summary: 'Searches that complete half-typed text, each with its number of ads',
    access: 'public',
    query: typedSearch,
    reply: z.object({
      items: z.array(suggestion).max(MAX_SUGGESTIONS),
      sort: z.enum([...sorts.car, ...sorts.plate]).optional(),
      ignored,
    }),
  }),
};
