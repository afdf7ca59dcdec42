import { nice, ticks } from 'd3-array';

export type PlotAxis = ReturnType<typeof createPlotAxis>;

/** Prevents a zero-length axis when all values are equal. */
const MIN_SPAN = 1000;

/** A linear axis with round bounds that contain `values`, and about `tickCount` intervals. */
export function createPlotAxis(values: number[], tickCount: number) {
  const minValue = Math.min(...values);
  const [start, end] = nice(minValue, Math.max(minValue + MIN_SPAN, ...values), tickCount);
  return {
    ticks: ticks(start, end, tickCount),
    /** The distance of `value` from the start of the axis. */
    getOffset: (value: number) => `${(100 * (value - start)) / (end - start)}%` as const,
    getLength: (span: number) => `${(100 * span) / (end - start)}%` as const,
  };
}
