import type { Db } from '../../core/db';
import {
  getModelKeyOfSegment,
  getYearOfSegment,
  listNearbyYears,
  MAX_RATING_YEAR_DISTANCE,
  type CarPrice,
} from './segments';

function enqueueSegments(db: Db, segments: { modelKey: string; year: number }[]) {
  db.run(
    `INSERT OR IGNORE INTO price_rating_jobs (modelKey, year)
     SELECT value ->> 'modelKey', value ->> 'year' FROM json_each(?)`,
    JSON.stringify(segments),
  );
}

/** Queues every car segment whose ratings can depend on an ad in one of `segmentKeys`. */
export function enqueueRatingJobs(db: Db, segmentKeys: string[]) {
  const carSegmentKeys = [...new Set(segmentKeys)].filter(key => key.startsWith('car/'));
  const segments = carSegmentKeys.flatMap(key => {
    const modelKey = getModelKeyOfSegment(key);
    const years = listNearbyYears(getYearOfSegment(key), MAX_RATING_YEAR_DISTANCE);
    return years.map(year => ({ modelKey, year }));
  });
  if (segments.length > 0) enqueueSegments(db, segments);
}

/** Has every car rated again, whenever no other segment is queued. */
export const startRatingSweep = (db: Db) =>
  db.run('REPLACE INTO price_rating_sweep (id) VALUES (1)');

/** Queues the sweep's next segment. Returns false if there is none. */
export function advanceRatingSweep(db: Db) {
  const [cursor] = db.column<string>('SELECT lastSegmentKey FROM price_rating_sweep WHERE id = 1');
  if (cursor === undefined) return false;
  const car = db.get<CarPrice>(
    `SELECT * FROM asking_prices WHERE segmentKey > ? AND segmentKey < 'plate'
     ORDER BY segmentKey LIMIT 1`,
    cursor,
  );
  if (!car) {
    db.run('DELETE FROM price_rating_sweep WHERE id = 1');
    return false;
  }
  db.run('UPDATE price_rating_sweep SET lastSegmentKey = ? WHERE id = 1', car.segmentKey);
  enqueueSegments(db, [{ modelKey: getModelKeyOfSegment(car.segmentKey), year: car.year }]);
  return true;
}
