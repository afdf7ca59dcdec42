import { historyEndpoints } from '@sikka/contract/history';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { createHistory } from './history';

export function historyFeature(context: Context): Feature {
  const history = createHistory(context);
  return {
    routes: [
      route(historyEndpoints.list, ({ user }) => history.list(user.id)),
      route(historyEndpoints.change, ({ user, body }) => history.change(user.id, body.changes)),
    ],
  };
}
