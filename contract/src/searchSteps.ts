import { latestModelYear } from './limits';

// What the pickers offer. Any other bound works too, but these are the quickest to count.

const thousands = (steps: number[]) => steps.map(step => step * 1000);

/** Also where the histogram's bands start. */
export const priceSteps = {
  car: thousands([
    0, 10, 15, 20, 25, 30, 40, 50, 60, 70, 80, 90, 100, 125, 150, 175, 200, 250, 300, 400, 500, 750,
    1000, 2000,
  ]),
  plate: thousands([0, 1, 2, 3, 5, 7.5, 10, 15, 20, 30, 50, 100, 200, 300, 500, 1000, 2000, 5000]),
};

export const mileageSteps = thousands([0, 10, 20, 30, 50, 75, 100, 125, 150, 200, 250, 300]);

export const monthlySteps = [
  500, 750, 1000, 1250, 1500, 2000, 2500, 3000, 4000, 5000, 7500, 10_000,
];

export const powerSteps = [100, 150, 200, 250, 300, 400, 500, 600, 700];

export const accelerationSteps = [3, 4, 5, 6, 7, 8, 10];

const EVERY_YEAR_SINCE = 2000;

/** Newest first. */
export function yearSteps() {
  const latest = latestModelYear();
  const recent = Array.from({ length: latest - EVERY_YEAR_SINCE + 1 }, (_, age) => latest - age);
  return [...recent, 1995, 1990, 1980, 1970, 1960];
}
