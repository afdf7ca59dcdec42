import type { PlateCard } from './ads';
import { labelOf, type Choice } from './vocabulary';

// A plate as plain shapes, which the app and the share picture both draw. The real names are
// calligraphy and crests; these are set in ordinary type.

export const PLATE = {
  width: 450,
  height: 100,
  radius: 12,
  border: 3.5,
  paper: '#FFFFFF',
  ink: '#111111',
};

const RED = '#D71920';
const ORANGE = '#F0A03C';
const GREY = '#E3E5E8';

export type DrawnPlate = Pick<PlateCard, 'emirate' | 'code' | 'number'> &
  Partial<Pick<PlateCard, 'plateType'>>;

export interface PlateBlock {
  x: number;
  y: number;
  width: number;
  height: number;
  fill: string;
}

/** Centred on `x` and `y`. */
export interface PlateLabel {
  text: string;
  x: number;
  y: number;
  size: number;
  face: 'figures' | 'name';
  fill: string;
}

const figures = (text: string, x: number, size = 88, y = 50, fill = PLATE.ink): PlateLabel => ({
  text,
  x,
  y,
  size,
  face: 'figures',
  fill,
});

const name = (text: string, x: number, y: number, size: number): PlateLabel => ({
  ...figures(text, x, size, y),
  face: 'name',
});

const flag = (x: number, y: number): PlateBlock[] => [
  { x, y, width: 48, height: 8, fill: '#00843D' },
  { x, y: y + 16, width: 48, height: 8, fill: PLATE.ink },
  { x, y, width: 13, height: 24, fill: RED },
];

type Layout = (code: string, number: string) => { blocks?: PlateBlock[]; labels: PlateLabel[] };

const layouts: Record<Choice<'emirate'>, Layout> = {
  abuDhabi: (code, number) => ({
    blocks: [{ x: 0, y: 0, width: 86, height: PLATE.height, fill: RED }],
    labels: [
      figures(code, 44, 62, 50, PLATE.paper),
      name('الإمارات', 144, 24, 19),
      name('أبوظبي', 144, 49, 21),
      name('U.A.E A.D', 144, 78, 16),
      figures(number, 320),
    ],
  }),
  dubai: (code, number) => ({
    labels: [
      ...(code
        ? [name('DUBAI', 48, 21, 17), name('دبي', 95, 19, 18), figures(code, 66, 60, 63)]
        : [name('دبي', 66, 33, 30), name('DUBAI', 66, 71, 24)]),
      figures(number, 305),
    ],
  }),
  sharjah: (code, number) => ({
    labels: [
      ...[...'UAE'].map((letter, line) => name(letter, 22, 31 + line * 19, 16)),
      figures(code, 76, 70),
      name('الشارقة', 174, 35, 25),
      name('Sharjah', 174, 67, 21),
      figures(number, 338),
    ],
  }),
  ajman: (code, number) => ({
    blocks: flag(355, 13),
    labels: [
      figures(code, 50, 70),
      figures(number, 210),
      name('عجمان', 379, 53, 22),
      name('AJMAN', 379, 80, 17),
    ],
  }),
  ummAlQuwain: (code, number) => ({
    labels: [
      figures(code, 50, 70),
      name('أم القيوين', 155, 35, 24),
      name('UMM AL QUWAIN', 155, 69, 15),
      figures(number, 338),
    ],
  }),
  rasAlKhaimah: (code, number) => ({
    labels: [
      name('رأس', 60, 32, 24),
      name('الخيمة', 60, 63, 24),
      figures(code, 149, 70),
      figures(number, 326),
    ],
  }),
  fujairah: (code, number) => ({
    labels: [
      figures(code, 56, 70),
      name('الفجيرة', 158, 25, 23),
      name('FUJAIRAH', 158, 56, 17),
      name('U.A.E', 158, 78, 16),
      figures(number, 336),
    ],
  }),
};

/** Until its emirate is chosen, a plate is only its code and number. */
const unplaced: Layout = (code, number) => ({
  labels: [figures(code, 60, 70), figures(number, 225)],
});

const typePanels = {
  motorcycle: { fill: GREY, en: 'MOTORCYCLE', ar: 'دراجة نارية' },
  classic: { fill: ORANGE, en: 'CLASSIC', ar: 'كلاسيك' },
};

/** A motorcycle or classic plate names its emirate and its type on a panel at the left. */
function createPanelLayout(
  plateType: keyof typeof typePanels,
  emirate: DrawnPlate['emirate'],
): Layout {
  const panel = typePanels[plateType];
  return (code, number) => ({
    blocks: [{ x: 0, y: 0, width: 136, height: PLATE.height, fill: panel.fill }],
    labels: [
      name(emirate ? labelOf('emirate', emirate, 'ar') : '', 70, 19, 18),
      name(emirate ? labelOf('emirate', emirate, 'en').toUpperCase() : '', 70, 41, 13),
      name(panel.ar, 70, 61, 18),
      name(panel.en, 70, 84, 13),
      figures(code, 176, 62),
      figures(number, code ? 328 : 292),
    ],
  });
}

function selectLayout({ emirate, plateType = 'car' }: DrawnPlate) {
  if (plateType !== 'car') return createPanelLayout(plateType, emirate);
  return emirate ? layouts[emirate] : unplaced;
}

export function plateDrawing(plate: DrawnPlate) {
  const { blocks = [], labels } = selectLayout(plate)(plate.code ?? '', plate.number ?? '');
  return { blocks, labels: labels.filter(label => label.text) };
}
