import type { Db } from '../core/db';
import { allOf, type Condition } from './market';
import { COST, type Plan, type Planner, type Plans } from './planner';
import { sumUp } from './tally';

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

  /** Reads a plan's rows once, and joins the options of those that pass each variant. */
  function readOptions({ rows, isRollup = false }: Plan, variants: Condition[][]) {
    const tests = variants.map(allOf);
    const joined = `group_concat(${isRollup ? 'tally' : 'options'}, '')`;
    const columns = tests.map(
      ({ sql }, at) => `CAST(${joined} FILTER (WHERE ${sql}) AS BLOB) AS "${at}"`,
    );
    const { sql, params } = rows();
    const row = db.one<Record<number, Buffer | null>>(
      `SELECT ${columns} FROM ${sql}`,
      allOf(tests).params,
      params,
    );
    return Object.values(row).map(blob => ({ blob, areTallies: isRollup }));
  }

  return {
    countAds: (plans: Plans) =>
      inParts(plans, 'toCount').reduce((total, { rows, isRollup }) => {
        const { sql, params } = rows();
        return (
          total + db.number(`SELECT ${isRollup ? 'sum(ads)' : 'count(*)'} FROM ${sql}`, params)
        );
      }, 0),

    /** For each variant, the sum of the options of the ads that pass both it and `shared`. */
    sumOptions(shared: Condition[], variants: Condition[][]) {
      const apart = variants.map(variant => inParts(planner([...shared, ...variant]), 'toTally'));
      const { toAds, likelyMatches } = planner(shared);
      const together = toAds.cost + likelyMatches * variants.length * COST.optionList;
      return together < costOf(apart.flat())
        ? readOptions(toAds, variants).map(joined => sumUp([joined]))
        : apart.map(parts => sumUp(parts.flatMap(plan => readOptions(plan, [[]]))));
    },
  };
}
