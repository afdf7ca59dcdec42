/** Rounds as a seller would: 2,600, 38,500, 172,000, 1,150,000. */
export function askingPrice(worthAed: number) {
  const step = [10_000, 1000, 500].find((_, tier) => worthAed >= 10 ** (6 - tier)) ?? 100;
  return Math.round(worthAed / step) * step;
}
