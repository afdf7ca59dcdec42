import { ratePrice } from '@sikka/contract/prices';
import { SECOND } from '@sikka/contract/time';
import type { Db } from '../core/db';
import type { Batch } from '../core/jobs';
import type { Context } from '../feature';
import { excludeSeller } from './candidates';
import {
  estimateCarPrice,
  getComparableYears,
  loadCarCandidates,
  type CarPrice,
} from './carValuation';
import { getCarSegmentKey, getModelKey, type ModelYear } from './segments';

/** Changes within one interval share a single pass. */
const POLL_INTERVAL_MS = 2 * SECOND;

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

/** Returns false if no job is queued. The cursor commits with the ratings, so a restart resumes. */
function advanceOldestRatingJob({ db, ads }: Context, batch: Batch) {
  const job = db.get<RatingJob>('SELECT * FROM price_rating_jobs ORDER BY num LIMIT 1');
  if (!job) return false;
  const { num, modelKey, year, lastAdNum } = job;
  const findNextCar = (afterAdNum: number) =>
    db.get<CarPrice>(
      'SELECT * FROM asking_prices WHERE segmentKey = ? AND adNum > ? ORDER BY adNum LIMIT 1',
      getCarSegmentKey(modelKey, year),
      afterAdNum,
    );

  let candidates: CarPrice[] | undefined;
  for (let car = findNextCar(lastAdNum); car; car = findNextCar(car.adNum)) {
    candidates ??= loadCarCandidates(db, modelKey, year);
    const { range } = estimateCarPrice(car, excludeSeller(candidates, car.mailbox)).estimate;
    ads.setPriceRating(car.adNum, range && ratePrice(car.priceAed, range));
    if (batch.hasTime()) continue;
    db.run('UPDATE price_rating_jobs SET lastAdNum = ? WHERE num = ?', car.adNum, num);
    return true;
  }
  db.run('DELETE FROM price_rating_jobs WHERE num = ?', num);
  return true;
}

/** Starts the background job that keeps `ads.priceRating` equal to each ad's price guide. */
export function scheduleRatingJobs(context: Context) {
  context.jobs.schedule({
    name: 'update price ratings',
    intervalMs: POLL_INTERVAL_MS,
    timeBudgetMs: 5,
    pauseMs: 15,
    runBatch: batch => batch.runSteps(() => advanceOldestRatingJob(context, batch)),
  });
}
