import { jsonParam } from '@sikka/contract/endpoint';
import { z } from 'zod';
import type { ScreenList } from '../../navigation/screenList';
import { FiltersScreen } from './filters/FiltersScreen';
import { ResultsScreen } from './ResultsScreen';
import { SearchScreen } from './SearchScreen';

/** The search travels as JSON in the link's query. `useRouteSearch` checks what arrives. */
const carryingSearch = (path: string) => ({
  path,
  parse: { search: (json: string) => jsonParam(z.any()).catch(json).parse(json) },
  stringify: { search: JSON.stringify },
});

export const searchScreens = {
  Search: { getComponent: () => SearchScreen, link: 'search' },
  Filters: { getComponent: () => FiltersScreen, link: carryingSearch('filters') },
  Results: { getComponent: () => ResultsScreen, link: carryingSearch('results') },
} satisfies ScreenList;
