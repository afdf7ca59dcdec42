import type { Shape } from './shapes/shape';
import { around, downwards, fill, moved, outwards, oval, stroke } from './svg';

/** Each design repeats one spoke around a rim of radius 100. */
export const wheelDesigns = {
  twinFive: {
    spokes: 5,
    spoke: 'M-13 16 L-19 95 L-10 96 L-2 40 H2 L10 96 L19 95 L13 16 Z',
    finish: 'silver',
    caliper: '#4b525c',
  },
  multiSpoke: {
    spokes: 14,
    spoke: 'M-4.5 18 L-3 97 H3 L4.5 18 Z',
    finish: 'silver',
    caliper: '#4b525c',
  },
  turbine: {
    spokes: 10,
    spoke: 'M-7 18 Q-6 60 6 96 L22 94 Q6 58 7 18 Z',
    finish: 'silver',
    caliper: '#4b525c',
  },
  sixSpoke: {
    spokes: 6,
    spoke: 'M-13 16 L-10 60 L-16 95 H-4 L-2 62 H2 L4 95 H16 L10 60 L13 16 Z',
    finish: 'silver',
    caliper: '#4b525c',
  },
  forked: {
    spokes: 7,
    spoke: 'M-7 16 L-4.5 48 L-23 94 L-16 96 L0 58 L16 96 L23 94 L4.5 48 L7 16 Z',
    finish: 'graphite',
    caliper: '#d91f26',
  },
};
export type WheelDesign = keyof typeof wheelDesigns;

const materials = [
  downwards('silver', [0, '#fbfcfe'], [0.55, '#cdd3db'], [1, '#929aa6']),
  downwards('graphite', [0, '#aab1bc'], [0.55, '#707884'], [1, '#454b55']),
  downwards(
    'tyreLight',
    [0, '#000', 0.55],
    [0.3, '#fff', 0.05],
    [0.7, '#000', 0],
    [1, '#000', 0.35],
  ),
  outwards(
    'rubber',
    [0.66, '#0b0c0e'],
    [0.8, '#1a1c20'],
    [0.9, '#2c2f35'],
    [0.96, '#1d1f23'],
    [1, '#0c0d0f'],
  ),
  downwards('disc', [0, '#23262b'], [0.4, '#6a717b'], [0.6, '#3c4149'], [1, '#5c636d']),
].join('');

function alloy(design: WheelDesign, turn: number) {
  const { spokes, spoke, finish, caliper } = wheelDesigns[design];
  const metal = `url(#${finish})`;
  return [
    fill(oval(0, 0, 100), '#08090b'),
    stroke(oval(0, 0, 88), '#23262c', 10),
    fill(oval(0, 0, 68), 'url(#disc)'),
    around(15, fill(oval(0, 59, 1.7) + oval(6, 50, 1.7), '#111317')),
    fill(oval(0, 0, 39), '#1b1d22'),
    fill('M44 -26 L64 -40 Q88 0 64 40 L44 26 Q56 0 44 -26 Z', caliper),
    moved(
      `translate(2 -4) rotate(${turn})`,
      around(spokes, fill(spoke, '#16181c') + stroke(spoke, '#16181c', 4)),
    ),
    moved(`rotate(${turn})`, around(spokes, fill(spoke, metal) + stroke(spoke, '#fff', 0.7, 0.5))),
    stroke(oval(0, 0, 97.5), metal, 5),
    fill(oval(0, 0, 26), metal),
    around(5, fill(oval(0, 19, 3.4), '#23262c')),
    fill(oval(0, 0, 11.5), '#16181c'),
    stroke(oval(0, 0, 8), metal, 1.5),
  ].join('');
}

export function wheels({ axles, tyreRadius, rimRadius }: Shape, design: WheelDesign) {
  const tyre = oval(0, 0, tyreRadius);
  const wheelAt = (x: number) =>
    moved(
      `translate(${x} ${tyreRadius - 0.6})`,
      fill(tyre, 'url(#rubber)'),
      stroke(oval(0, 0, tyreRadius - 2.6), '#000', 0.3, 0.5),
      moved(`scale(${rimRadius / 100})`, alloy(design, x)),
      fill(tyre, 'url(#tyreLight)'),
    );
  return materials + axles.map(wheelAt).join('');
}
