import { interpretEndpoints, MAX_SUGGESTIONS, type Suggestion } from '@sikka/contract/interpret';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { completionsOf } from './completions';
import { interpret } from './interpret';
import { ignoreUnknownKeywords } from './unknownKeywords';

const MOST_COUNTS_PER_KEYSTROKE = 24;

export function interpretFeature(context: Context): Feature {
  const { catalogue } = context;

  return {
    routes: [
      route(interpretEndpoints.interpret, ({ query }) =>
        ignoreUnknownKeywords(context.search, interpret(catalogue, query.kind, query.q)),
      ),
      route(interpretEndpoints.suggest, ({ query }) => {
        const { sort, ignored, ...asTyped } = interpret(catalogue, query.kind, query.q);
        const completions = completionsOf(catalogue, asTyped, query.q);
        const items: Suggestion[] = [];
        for (const search of completions.slice(0, MOST_COUNTS_PER_KEYSTROKE)) {
          const count = context.search.count(search);
          if (count > 0) items.push({ search, count });
          if (items.length === MAX_SUGGESTIONS) break;
        }
        return { items, sort, ignored };
      }),
    ],
  };
}
