import { ratePrice } from '@sikka/contract/prices';
import { SECOND } from '@sikka/contract/time';
import type { Batch } from '../../core/jobs';
import type { Context } from '../../feature';
import { createCarValuer, type CarValuer } from './carValuer';
import { advanceRatingSweep } from './ratingQueue';
import { getCarSegmentKey, type CarPrice, type ModelNames } from './segments';

interface RatingJob {
  num: number;
  modelKey: string;
  year: number;
  lastAdNum: number;
}

function createValuerForAd(context: Context, adNum: number) {
  const names = context.db.one<ModelNames>(
    'SELECT makeName, modelName FROM ads WHERE num = ?',
    adNum,
  );
  return createCarValuer(context, names);
}

function rateCar({ ads, jobs }: Context, valuer: CarValuer, car: CarPrice) {
  jobs.tryItem(() => {
    const { range } = valuer.valueFromComparables(car, car.mailbox).estimate;
    ads.setPriceRating(car.adNum, range && ratePrice(car.priceAed, range));
  });
}

/** Sellers take turns, newest ad first, so a new ad never waits for a trader's bulk change. */
function scheduleChangedCarRating(context: Context) {
  const { db, jobs } = context;
  let lastSellerId = '';

  const findNextCar = (afterSellerId: string) =>
    db.get<CarPrice & { sellerId: string }>(
      `SELECT * FROM asking_prices WHERE needsRating AND sellerId = (
         SELECT min(sellerId) FROM asking_prices WHERE needsRating AND sellerId > ?)
       ORDER BY adNum DESC LIMIT 1`,
      afterSellerId,
    );

  function rateNextCar() {
    const car = findNextCar(lastSellerId) ?? findNextCar('');
    if (!car) return false;
    lastSellerId = car.sellerId;
    db.run('UPDATE asking_prices SET needsRating = 0 WHERE adNum = ?', car.adNum);
    rateCar(context, createValuerForAd(context, car.adNum), car);
    return true;
  }

  jobs.schedule({
    name: 'rate new and edited cars',
    intervalMs: SECOND,
    runBatch: batch => batch.runSteps(rateNextCar),
  });
}

/** Rates the cars of each queued segment. A restart repeats at most one segment. */
function scheduleSegmentRating(context: Context) {
  const { db, jobs } = context;
  // In memory, so that a batch that changes no rating writes nothing. The valuer's samples can be
  // outdated, because a change to one queues another job.
  let pausedPass: { valuer: CarValuer; lastAdNum: number } | undefined;

  const findNextCar = ({ modelKey, year }: RatingJob, afterAdNum: number) =>
    db.get<CarPrice>(
      'SELECT * FROM asking_prices WHERE segmentKey = ? AND adNum > ? ORDER BY adNum LIMIT 1',
      [getCarSegmentKey(modelKey, year), afterAdNum],
    );

  /** Returns false if no job is queued. */
  function advanceOldestJob(batch: Batch) {
    const job = db.get<RatingJob>('SELECT * FROM price_rating_jobs ORDER BY num LIMIT 1');
    if (!job) return false;
    const isStarted = job.lastAdNum > 0;
    const pass = isStarted ? pausedPass : undefined;
    pausedPass = undefined;

    let valuer = pass?.valuer;
    const { lastAdNum } = pass ?? job;
    for (let car = findNextCar(job, lastAdNum); car; car = findNextCar(job, car.adNum)) {
      valuer ??= createValuerForAd(context, car.adNum);
      rateCar(context, valuer, car);
      if (batch.hasTime()) continue;
      if (!isStarted)
        db.run('UPDATE price_rating_jobs SET lastAdNum = ? WHERE num = ?', car.adNum, job.num);
      const nextPass = { valuer, lastAdNum: car.adNum };
      db.afterCommit(() => (pausedPass = nextPass));
      return true;
    }
    db.run('DELETE FROM price_rating_jobs WHERE num = ?', job.num);
    return true;
  }

  jobs.schedule({
    name: 'update price ratings',
    // Changes within one interval share a single pass.
    intervalMs: 2 * SECOND,
    isLowPriority: true,
    // A busy market keeps this job running, so many requests arrive during a batch.
    timeBudgetMs: 1,
    runBatch: batch => batch.runSteps(() => advanceOldestJob(batch) || advanceRatingSweep(db)),
  });
}

/** Starts the background jobs that keep `ads.priceRating` equal to each ad's price guide. */
export function scheduleRatingJobs(context: Context) {
  scheduleChangedCarRating(context);
  scheduleSegmentRating(context);
}
