import type { Shape } from './shape';

export const sportsCoupe: Shape = {
  length: 452,
  height: 129,
  axles: [100, 346],
  tyreRadius: 35,
  rimRadius: 28.5,
  arches: 'painted',
  face: 'smooth',
  sill: 14,
  shoulder: [68, 84],
  body: `M16 14 L4 15 Q1 17 6 22 Q0 32 0 42 Q2 52 20 60 C45 76 70 83 100 84 L136 88
    C160 103 180 119 202 125 C230 132 270 130 305 121 C350 109 395 94 428 86 L444 86
    Q447 84 442 79 L446 68 Q453 60 452 50 Q450 34 440 25 Q420 19 385 18 L305 14 Z`,
  windows: `M162 87 C178 102 194 115 210 120 C235 126 268 123 294 116 Q322 108 338 99
    Q338 93 322 92 Q250 86 162 87 Z`,
  windowFrame: 'black',
  screens: `M132 89 L194 130 L200 123 C184 114 168 100 154 87 Z
    M302 128 L384 102 L372 98 Q338 111 300 120 Z`,
  pillars: 'M278 86 L270 124',
  seams: `M156 84 C147 65 148 40 156 24 H250 C272 30 283 60 280 89 M62 73 Q100 81 150 84`,
  handles: [[256, 75]],
  headrests: [[260, 103]],
  mirror: [176, 87],
  headlamp: { at: [22, 51], size: [38, 11], tilt: 25 },
  tailLamp: { at: [448, 68], size: [50, 8], tilt: 3 },
};

export const muscleCoupe: Shape = {
  length: 480,
  height: 137,
  axles: [92, 368],
  tyreRadius: 36,
  rimRadius: 28,
  arches: 'painted',
  face: 'grille',
  sill: 16,
  shoulder: [78, 91],
  body: `M16 15 L2 16 Q0 19 7 23 Q3 36 4 48 L0 70 Q2 78 16 82 C60 95 115 99 166 100
    C190 114 210 128 230 133 C255 139 290 138 320 132 C360 123 400 109 436 103 L474 105
    Q478 103 474 98 L471 74 Q481 66 480 56 Q478 40 468 30 Q445 22 408 21 L325 16 Z`,
  windows: `M192 98 C206 111 222 123 238 127 C262 132 292 130 314 125 Q345 117 364 107
    Q350 100 330 99 Z`,
  windowFrame: 'black',
  screens: `M162 101 L222 138 L227 131 C212 123 198 111 184 99 Z
    M324 138 L424 109 L410 105 Q368 119 322 130 Z`,
  pillars: 'M310 96 L302 132',
  seams: `M172 95 C163 75 163 45 169 26 H280 C302 34 314 65 311 98 M22 79 Q90 93 172 95 L184 99`,
  handles: [[288, 84]],
  headrests: [[290, 112]],
  mirror: [202, 98],
  headlamp: { at: [5, 64], size: [42, 10], tilt: 9 },
  tailLamp: { at: [476, 78], size: [30, 16], tilt: 0 },
};

export const convertible: Shape = {
  length: 456,
  height: 128,
  axles: [90, 358],
  tyreRadius: 35,
  rimRadius: 28,
  arches: 'painted',
  face: 'grille',
  sill: 15,
  shoulder: [70, 87],
  body: `M16 15 L4 16 Q1 18 6 23 Q1 34 1 46 Q0 58 8 64 C35 82 100 92 164 93 L186 90 Q250 90 306 95
    Q325 101 350 101 Q400 100 428 96 L446 97 Q450 95 446 90 L449 72 Q457 64 456 54 Q454 38 445 28
    Q425 21 396 20 L315 15 Z`,
  windows: 'M160 92 Q192 114 222 128 L228 126 Q206 110 186 91 Z',
  windowFrame: 'black',
  screens: '',
  pillars: 'M188 90 Q208 110 229 127',
  seams: 'M172 90 C163 70 163 45 169 25 H272 C294 33 304 62 301 94 M50 75 Q100 87 172 89',
  fittings: `M270 88 L278 104 Q281 107 284 106 L285 116 Q288 122 295 120 Q300 118 298 111 L294 88 Z
    M302 92 L306 110 Q309 115 315 113 L346 99 Z
    M190 88 Q204 100 218 97 L222 88 Z M232 88 L226 101 Q227 105 230 103 L237 88 Z`,
  handles: [[278, 79]],
  headrests: [],
  mirror: [196, 90],
  headlamp: { at: [10, 55], size: [46, 11], tilt: 17 },
  tailLamp: { at: [451, 76], size: [52, 10], tilt: 2 },
};

export const supercar: Shape = {
  length: 456,
  height: 118,
  axles: [106, 368],
  tyreRadius: 35,
  rimRadius: 29,
  arches: 'painted',
  face: 'smooth',
  sill: 12,
  shoulder: [62, 88],
  body: `M18 12 L1 13 Q0 16 9 19 L6 31 L0 39 C25 60 62 78 100 81 L116 82
    C148 98 178 112 208 116 C240 121 275 118 305 112 Q370 99 424 94 L452 96 Q455 94 451 90
    L446 72 L456 60 Q455 42 444 26 L406 17 L325 12 Z`,
  windows: `M146 78 C170 94 194 107 216 111 C245 115 280 111 304 105 L326 97 Q300 88 270 85 Z`,
  windowFrame: 'black',
  screens: `M110 82 L200 122 L206 113 C184 106 160 92 138 80 Z
    M312 116 L412 98 L398 93 Q352 100 312 108 Z`,
  pillars: 'M274 82 L282 116',
  seams: 'M156 77 C149 60 150 40 158 22 H254 Q278 46 274 85',
  blackPanels: 'M284 76 L326 82 Q328 81 326 78 Q312 62 306 42 Q304 38 302 42 Q298 62 283 73 Z',
  handles: [[252, 74]],
  headrests: [[260, 99]],
  mirror: [166, 81],
  headlamp: { at: [20, 44], size: [50, 9], tilt: 23 },
  tailLamp: { at: [451, 78], size: [42, 8], tilt: 2 },
};
