import type { Db } from '../core/db';
import type { Condition } from './market';
import type { Plan, Planner, Plans } from './planner';
import { concatenateBlobs, sumUp } from './tally';

/** Below this cost, planning a split takes longer than it could save. */
const WORTH_SPLITTING = 5000;

const costOf = (plans: Plan[]) => plans.reduce((cost, plan) => cost + plan.cost, 0);

export type Counter = ReturnType<typeof createCounter>;

export function createCounter(db: Db, planner: Planner) {
  /** Plans whose rows together are the matches. A bound between two steps may become two plans. */
  function inParts(plans: Plans, job: 'toCount' | 'toTally'): Plan[] {
    const whole = plans[job]();
    const bound = plans.conditions.find(condition => condition.parts);
    if (!bound?.parts || whole.cost < WORTH_SPLITTING) return [whole];
    const others = plans.conditions.filter(condition => condition !== bound);
    const split = bound.parts.flatMap(part => inParts(planner([part, ...others]), job));
    return split.some(plan => plan.isRollup) && costOf(split) < whole.cost ? split : [whole];
  }

  function readOptions({ rows, isRollup = false }: Plan) {
    const { sql, params } = rows();
    const [blob = null] = db.column<Buffer | null>(
      `SELECT ${concatenateBlobs(isRollup ? 'tally' : 'options')} FROM ${sql}`,
      params,
    );
    return { blob, areTallies: isRollup };
  }

  return {
    countAds: (plans: Plans) =>
      inParts(plans, 'toCount').reduce((total, { rows, isRollup }) => {
        const { sql, params } = rows();
        return (
          total + db.number(`SELECT ${isRollup ? 'sum(ads)' : 'count(*)'} FROM ${sql}`, params)
        );
      }, 0),

    /** The number of ads with each option, among those that pass `conditions`. */
    sumOptions: (conditions: Condition[]) =>
      sumUp(inParts(planner(conditions), 'toTally').map(readOptions)),
  };
}
