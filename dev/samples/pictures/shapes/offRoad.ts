import type { Shape } from './shape';

export const boxy4x4: Shape = {
  length: 470,
  height: 196,
  axles: [76, 358],
  tyreRadius: 42,
  rimRadius: 28,
  arches: 'squared',
  face: 'roundLamps',
  sill: 39,
  shoulder: [108, 120],
  body: `M18 39 L3 44 Q0 46 0 52 V64 Q0 68 10 69 L11 108 Q12 117 24 119 L134 127 L158 184
    Q161 192 174 193 Q300 197 424 193 Q436 192 438 182 L444 126 V68 Q452 67 452 62 V50
    Q450 44 440 43 L400 39 Z
    M456 74 V152 H462 Q470 151 470 142 V84 Q470 75 462 74 Z`,
  windows: `M158 131 L174 176 Q176 180 181 180 H238 Q243 180 243 175 V136 Q243 131 238 131 Z
    M262 131 Q257 131 257 136 V175 Q257 180 262 180 H322 Q327 180 327 175 V136 Q327 131 322 131 Z
    M348 131 Q343 131 343 136 V175 Q343 180 348 180 H416 Q422 180 423 175 L427 136 Q427 131 422 131 Z`,
  windowFrame: 'black',
  screens: 'M132 131 L154 181 H162 L142 131 Z',
  pillars: '',
  seams: `M146 126 V56 Q146 49 153 49 H298 L322 98 H335 V186 H170 Z M250 186 V49
    M14 110 L146 117 M160 187 H438`,
  fittings: `M443 96 H448 V80 Q448 74 454 74 H460 V152 H454
    Q448 152 448 146 V130 H443 Z M132 40 L136 31 H298 L302 40 Z`,
  handles: [
    [232, 110],
    [316, 111],
  ],
  headrests: [
    [232, 152],
    [318, 152],
  ],
  blackPanels: `M30 99 H444 V102.5 H30 Z M0 38 H24 L36 69 H0 Z M404 38 H454 V69 H398 Z
    M444 70 H457 V156 H444 Z`,
  mirror: [158, 133],
  headlamp: { at: [3, 92], size: [26, 15], tilt: 0 },
  tailLamp: { at: [446, 72], size: [18, 13], tilt: 0 },
};

export const pickup: Shape = {
  length: 570,
  height: 192,
  axles: [98, 450],
  tyreRadius: 43,
  rimRadius: 27,
  arches: 'clad',
  face: 'grille',
  sill: 38,
  shoulder: [110, 120],
  body: `M24 35 L8 41 Q1 46 0 58 V72 L4 77 V108 Q5 120 20 123 Q76 131 138 131
    C158 150 178 174 198 184 C225 193 320 193 360 189 Q371 187 373 177 L381 134 H562
    Q567 133 566 127 V78 Q571 76 570 68 V58 Q568 51 558 50 L500 43 L390 38 Z`,
  windows: `M158 123 C172 146 190 169 206 176 C230 182 310 182 345 180 Q353 179 354 171 L358 138
    Q358 131 350 131 H204 Q192 123 180 123 Z`,
  windowFrame: 'black',
  screens: 'M134 132 L186 188 L195 180 C180 169 166 149 152 130 Z M368 178 H376 L384 138 H374 Z',
  pillars: 'M270 126 L274 184 M275 126 L279 184',
  seams: `M154 122 C150 100 154 68 160 48 H356 Q366 50 366 62 L364 131 M272 130 V48
    M381 134 V38 M22 118 Q80 125 152 125 M381 129 H566`,
  fittings: 'M154 39 L158 30 H372 L376 39 Z M382 132 V137 H562 L565 132 Z',
  handles: [
    [252, 111],
    [344, 112],
  ],
  headrests: [
    [264, 152],
    [342, 153],
  ],
  mirror: [170, 129],
  headlamp: { at: [4, 95], size: [38, 20], tilt: 2 },
  tailLamp: { at: [568, 92], size: [20, 32], tilt: 0 },
};
