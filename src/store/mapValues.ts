export const mapValues = <Source extends object, Result>(
  source: Source,
  map: (value: Source[keyof Source], key: keyof Source & string) => Result,
) =>
  Object.fromEntries(
    Object.entries(source).map(([key, value]) => [key, map(value, key as keyof Source & string)]),
  ) as Record<keyof Source, Result>;
