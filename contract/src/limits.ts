export const MB = 1024 * 1024;

export const PAGE_SIZE = 20;

export const limits = {
  priceAed: { min: 1, max: 50_000_000 },
  mileageKm: { min: 0, max: 2_000_000 },
  engineL: { min: 0.1, max: 20 },
  firstYear: 1900,
  nameLength: 60,
  textLength: 4000,
  photosPerAd: 20,
  photoBytes: 10 * MB,
  photoLongEdge: 2048,
  videoBytes: 100 * MB,
  videoSeconds: 60,
  chatFileBytes: 25 * MB,
} as const;

/** Next year's models are on sale before the year turns. */
export const latestModelYear = () => new Date().getFullYear() + 1;
