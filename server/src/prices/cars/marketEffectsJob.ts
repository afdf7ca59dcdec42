import { HOUR } from '@sikka/contract/time';
import type { Context } from '../../feature';
import { createMarketRegression } from './fitMarketEffects';
import { loadMarketEffects } from './marketEffects';
import { startRatingSweep } from './ratingQueue';
import type { CarPrice } from './segments';

const PAGE_SIZE = 200;
const MAX_PAGE_COUNT = 250;
/** New coefficients have every car rated again, which a smaller change is not worth. */
const MIN_COEFFICIENT_CHANGE = 0.05;

/** Fits the effects to the newest cars. It yields after each page of them. */
export function* refitMarketEffects(context: Context) {
  const { db } = context;
  const current = loadMarketEffects(context);
  const regression = createMarketRegression(current.currentYear);
  let beforeAdNum = Number.MAX_SAFE_INTEGER;
  for (let page = 0; page < MAX_PAGE_COUNT; page++) {
    const cars = db.all<CarPrice>(
      `SELECT * FROM asking_prices WHERE adNum < ? AND segmentKey LIKE 'car/%' AND NOT isFlagged
       ORDER BY adNum DESC LIMIT ${PAGE_SIZE}`,
      beforeAdNum,
    );
    const oldestCar = cars.at(-1);
    if (!oldestCar) break;
    cars.forEach(regression.addCar);
    beforeAdNum = oldestCar.adNum;
    yield;
  }

  const coefficients = regression.solveCoefficients();
  const hasChanged = coefficients?.some(
    (value, index) => Math.abs(value - (current.coefficients[index] ?? 0)) > MIN_COEFFICIENT_CHANGE,
  );
  if (!hasChanged) return;
  db.run('REPLACE INTO market_effects VALUES (1, ?)', JSON.stringify(coefficients));
  startRatingSweep(db);
}

export function scheduleMarketEffectsJob(context: Context) {
  let refit: Generator | undefined;

  function advanceRefit() {
    refit ??= refitMarketEffects(context);
    if (refit.next().done) refit = undefined;
    return refit !== undefined;
  }

  context.jobs.schedule({
    name: 'fit the market effects',
    intervalMs: 6 * HOUR,
    isLowPriority: true,
    timeBudgetMs: 5,
    runBatch: batch => batch.runSteps(advanceRefit),
  });
}
