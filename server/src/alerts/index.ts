import { alertEndpoints, ALERTS_PER_USER, type Alert } from '@sikka/contract/alerts';
import type { Search } from '@sikka/contract/filters';
import { searchKey, withFilters } from '@sikka/contract/searchEdits';
import { isoTime, MINUTE } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import { notFound, Refusal } from '../core/errors';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { createAlertIndex } from './alertIndex';
import { searchOf, type AlertRow } from './alertRow';

const present = (alert: AlertRow): Alert => ({
  ...searchOf(alert),
  id: alert.id,
  userId: alert.userId,
  active: !!alert.active,
  lastNotifiedAt: alert.lastNotifiedAt === null ? null : isoTime(alert.lastNotifiedAt),
  createdAt: isoTime(alert.createdAt),
});

export function alertsFeature(context: Context): Feature {
  const { db, jobs, now } = context;
  const alertIndex = createAlertIndex(context);
  alertIndex.recreateIfOutdated();
  // An operator's import can change the catalogue's names and generations at any time.
  jobs.schedule({ name: 'reindex alerts', intervalMs: MINUTE, runBatch: alertIndex.reindexBatch });

  function save(userId: string, search: Search) {
    const alert = db.one<AlertRow>(
      `INSERT INTO alerts (id, userId, kind, filters, searchKey, createdAt)
       VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO UPDATE SET active = 1 RETURNING *`,
      [randomUUID(), userId, search.kind, JSON.stringify(search.filters), searchKey(search), now()],
    );
    if (db.number('SELECT count(*) FROM alerts WHERE userId = ?', userId) > ALERTS_PER_USER) {
      throw new Refusal(409, 'tooManyAlerts', `You can keep ${ALERTS_PER_USER} alerts.`);
    }
    alertIndex.updateAlert(alert);
    return present(alert);
  }

  function setActive(userId: string, id: string, active: boolean) {
    const alert = db.get<AlertRow>(
      'UPDATE alerts SET active = ? WHERE userId = ? AND id = ? RETURNING *',
      [Number(active), userId, id],
    );
    if (!alert) throw notFound('alert');
    if (!active) db.run('DELETE FROM held_matches WHERE alertNum = ?', alert.num);
    alertIndex.updateAlert(alert);
    return present(alert);
  }

  return {
    routes: [
      route(alertEndpoints.list, ({ user }) => {
        const items = db
          .all<AlertRow>('SELECT * FROM alerts WHERE userId = ? ORDER BY num DESC', user.id)
          .map(present);
        return { items, total: items.length, nextCursor: null };
      }),
      route(alertEndpoints.create, ({ user, body }) =>
        db.transaction(() => save(user.id, withFilters(body))),
      ),
      route(alertEndpoints.update, ({ user, params, body }) =>
        db.transaction(() => setActive(user.id, params.id, body.active)),
      ),
      route(alertEndpoints.remove, ({ user, params }) => {
        const deleted = db.run(
          'DELETE FROM alerts WHERE userId = ? AND id = ?',
          user.id,
          params.id,
        );
        if (!deleted.changes) throw notFound('alert');
      }),
    ],
  };
}
