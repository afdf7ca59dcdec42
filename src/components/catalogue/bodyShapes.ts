import type { Choice } from '@sikka/contract/vocabulary';

/** Positions are percentages: of the length from the nose, and of the height from the ground. */
interface BodyShape {
  /** Length, width, height and wheelbase to draw where the real ones are not known. */
  typicalMm: [number, number, number, number];
  /** Corners from under the nose, over the roof, to under the tail. */
  outline: string;
  glass: string;
  /** Where the pillars cross the glass. */
  pillars: number[];
  sill: number;
  /** The lower edge of the glass. */
  belt: number;
  wheel: number;
}

export const bodyShapes: Record<Choice<'bodyType'>, BodyShape> = {
  suv: {
    typicalMm: [4800, 1920, 1780, 2830],
    outline: '3,17 0,28 1,57 14,62 27,64 40,97 60,100 93,98 99,62 100,32 98,19',
    glass: '31,64 42,91 60,93 90,91 93,67',
    pillars: [55, 75],
    sill: 16,
    belt: 64,
    wheel: 42,
  },
  sedan: {
    typicalMm: [4800, 1830, 1460, 2820],
    outline: '2,14 0,28 1,51 14,61 28,66 43,97 56,101 71,97 86,73 99,70 100,36 98,18',
    glass: '32,65 45,91 56,94 70,91 81,69',
    pillars: [56],
    sill: 13,
    belt: 65,
    wheel: 45,
  },
  coupe: {
    typicalMm: [4600, 1880, 1340, 2700],
    outline: '1,11 0,26 1,47 15,61 32,67 47,97 57,101 68,96 88,74 99,71 100,38 97,16',
    glass: '37,66 49,90 57,93 67,89 78,71',
    pillars: [65],
    sill: 11,
    belt: 66,
    wheel: 51,
  },
  hatchback: {
    typicalMm: [4200, 1780, 1480, 2620],
    outline: '2,14 0,28 1,49 13,59 26,65 44,97 60,101 89,95 99,62 100,32 98,17',
    glass: '31,64 46,91 60,94 82,90 87,69',
    pillars: [60],
    sill: 13,
    belt: 64,
    wheel: 43,
  },
  pickup: {
    typicalMm: [5500, 1950, 1880, 3350],
    outline: '2,19 0,30 1,60 12,64 25,66 35,98 50,100 66,99 68,66 70,66 100,66 100,60 100,32 98,24',
    glass: '29,66 37,92 50,93 63,92 64,66',
    pillars: [49],
    sill: 19,
    belt: 66,
    wheel: 42,
  },
  convertible: {
    typicalMm: [4500, 1860, 1330, 2650],
    outline:
      '1,11 0,26 1,47 15,61 31,67 45,100 47,99 38,67 44,66 60,67 62,87 66,87 67,68 76,73 99,70 100,38 97,16',
    glass: '',
    pillars: [],
    sill: 11,
    belt: 66,
    wheel: 51,
  },
  van: {
    typicalMm: [5100, 1950, 1900, 3100],
    outline: '2,13 0,24 1,46 14,57 29,97 50,100 98,99 100,56 100,26 99,14',
    glass: '19,58 31,90 50,92 94,91 95,60',
    pillars: [43, 70],
    sill: 12,
    belt: 58,
    wheel: 36,
  },
  wagon: {
    typicalMm: [4850, 1850, 1490, 2850],
    outline: '2,14 0,28 1,50 14,60 27,65 42,97 58,101 91,96 99,64 100,34 98,18',
    glass: '31,64 44,91 58,94 87,90 92,68',
    pillars: [55, 75],
    sill: 13,
    belt: 64,
    wheel: 45,
  },
};
