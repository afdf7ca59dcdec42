export type Point = [x: number, y: number];

/** A lamp's outer lower corner, its size, and the degrees by which it rises towards the cabin. */
export type Lamp = { at: Point; size: [width: number, height: number]; tilt: number };

/**
 * A car seen from its left side, in centimetres: x runs back from the nose and y up from the
 * ground. Strings are SVG path data.
 */
export type Shape = {
  length: number;
  height: number;
  axles: [front: number, rear: number];
  tyreRadius: number;
  rimRadius: number;
  arches: 'painted' | 'clad' | 'squared';
  face: 'grille' | 'smooth' | 'roundLamps';
  blackRoof?: boolean;
  /** Height of the body's lower edge between the wheels. */
  sill: number;
  /** Height of the crease under the windows, at the nose and at the tail. */
  shoulder: [front: number, rear: number];
  body: string;
  windows: string;
  windowFrame: 'chrome' | 'black';
  /** The slivers of windscreen and rear screen that curve into view. */
  screens: string;
  pillars: string;
  seams: string;
  /** Dark parts that stand out from the body: roof rails, steps, a spare wheel. */
  fittings?: string;
  /** Unpainted parts of the body: vents, rubbing strips, bumpers. */
  blackPanels?: string;
  handles: Point[];
  headrests: Point[];
  mirror: Point;
  headlamp: Lamp;
  tailLamp: Lamp;
};
