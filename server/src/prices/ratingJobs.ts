import { ratePrice } from '@sikka/contract/prices';
import { SECOND } from '@sikka/contract/time';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Core } from '../core/core';
import type { Db } from '../core/db';
import { slicedChore, type SliceSchedule } from '../core/slicedChore';
import { excludeSeller, loadCarCandidates } from './candidates';
import { estimateCarPrice, getComparableYears, type CarPrice } from './carValuation';
import { getCarSegmentKey, getModelKey, type ModelYear } from './segments';

/** Changes within one interval share a single pass. */
const POLL_INTERVAL_MS = 2 * SECOND;
/** The pause leaves the event loop idle for most requests while a backlog is processed. */
const LOW_PRIORITY_SCHEDULE: SliceSchedule = { sliceMs: 5, waitForNextSlice: () => sleep(15) };

interface RatingJob {
  num: number;
  modelKey: string;
  year: number;
  lastAdNum: number;
}

/** Queues every segment whose valuations can include one of `cars`. */
export function enqueueRatingJobs(db: Db, cars: ModelYear[]) {
  const segments = cars.flatMap(car => {
    const modelKey = getModelKey(car);
    return getComparableYears(car.year).map(year => [modelKey, year]);
  });
  db.run(
    `INSERT OR IGNORE INTO price_rating_jobs (modelKey, year)
     SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    JSON.stringify(segments),
  );
}

/** Rates one ad per step. The cursor commits with the rating, so a restart resumes from it. */
function* runRatingJob(db: Db, { num, modelKey, year, lastAdNum }: RatingJob) {
  const findNextCar = (afterAdNum: number) =>
    db.get<CarPrice>(
      'SELECT * FROM asking_prices WHERE segmentKey = ? AND adNum > ? ORDER BY adNum LIMIT 1',
      getCarSegmentKey(modelKey, year),
      afterAdNum,
    );

  let candidates: CarPrice[] | undefined;
  for (let car = findNextCar(lastAdNum); car; car = findNextCar(car.adNum)) {
    candidates ??= loadCarCandidates(db, modelKey, year);
    const { range } = estimateCarPrice(car, excludeSeller(candidates, car.sellerId)).estimate;
    db.run(
      'UPDATE ads SET priceRating = :rating WHERE num = :adNum AND priceRating IS NOT :rating',
      {
        adNum: car.adNum,
        rating: range && ratePrice(car.priceAed, range),
      },
    );
    yield db.run('UPDATE price_rating_jobs SET lastAdNum = ? WHERE num = ?', car.adNum, num);
  }
  yield db.run('DELETE FROM price_rating_jobs WHERE num = ?', num);
}

/** Starts the background job that keeps `ads.priceRating` equal to each ad's price guide. */
export function scheduleRatingJobs(core: Core) {
  const findNextJob = () =>
    core.db.get<RatingJob>('SELECT * FROM price_rating_jobs ORDER BY num LIMIT 1');

  function* runQueuedJobs() {
    for (let job = findNextJob(); job; job = findNextJob()) yield* runRatingJob(core.db, job);
  }

  slicedChore(core, POLL_INTERVAL_MS, 'update price ratings', runQueuedJobs, LOW_PRIORITY_SCHEDULE);
}
