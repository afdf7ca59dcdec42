import type { Paint } from './paints';
import { downwards, glow, lengthwise, outwards } from './svg';

/** The gradients that the parts of a car refer to by name. */
export const materials = ({ light, base, dark }: Paint) =>
  [
    downwards('flank', [0, base], [0.45, base], [1, dark]),
    downwards('rounded', [0, light], [0.45, base], [1, dark]),
    downwards('lightBelow', [0, light, 0], [0.5, light, 0.22], [1, light, 0.75]),
    downwards('lightAbove', [0, light, 0.5], [1, light, 0]),
    downwards('shadeAbove', [0, dark, 0.5], [1, dark, 0]),
    downwards('shadeBelow', [0, dark, 0], [1, dark, 0.6]),
    lengthwise(
      'ends',
      [0, dark, 0.7],
      [0.03, dark, 0.25],
      [0.1, dark, 0],
      [0.88, dark, 0],
      [0.965, dark, 0.28],
      [1, dark, 0.7],
    ),
    lengthwise(
      'glint',
      [0, '#fff', 0],
      [0.25, '#fff', 0.9],
      [0.55, '#fff', 0.4],
      [0.8, '#fff', 0.9],
      [1, '#fff', 0],
    ),
    outwards('flare', [0.62, light, 0.6], [0.72, light, 0.3], [0.85, light, 0.08], [1, light, 0]),
    glow('sheen', light),
    glow('hollow', dark),
    downwards('plastic', [0, '#2e323a'], [0.4, '#16181d'], [1, '#0a0b0e']),
    downwards('tint', [0, '#141b26'], [0.25, '#2c3b4e'], [0.7, '#46596e'], [1, '#1f2a38']),
  ].join('');
