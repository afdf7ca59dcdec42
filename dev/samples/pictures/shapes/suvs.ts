import type { Shape } from './shape';

export const largeSuv: Shape = {
  length: 510,
  height: 194,
  axles: [94, 390],
  tyreRadius: 42,
  rimRadius: 29,
  arches: 'painted',
  face: 'grille',
  sill: 33,
  shoulder: [103, 115],
  body: `M24 31 L10 35 Q2 42 1 56 Q-1 68 3 76 L4 100 Q5 112 20 116 Q70 126 134 127
    C154 147 174 170 194 180 C220 190 400 189 482 184 Q489 182 486 177 L481 175 Q494 152 502 128
    Q506 110 505 80 Q511 76 510 64 Q510 50 502 43 L440 36 L340 33 Z`,
  windows: `M156 124 C170 144 186 165 202 172 C230 179 390 178 452 175 Q468 158 474 138
    Q472 131 460 131 L396 130 Q384 126 366 126 Z`,
  windowFrame: 'chrome',
  screens: `M130 128 L182 184 L191 176 C176 165 162 145 148 126 Z
    M470 175 H488 L506 132 L490 133 Q483 156 470 175 Z`,
  pillars: 'M262 122 L269 180 M376 124 L364 180 M383 124 L371 180',
  seams: `M152 120 C146 100 148 66 154 43 H326 C334 70 346 88 364 97 Q377 106 377 126
    M262 124 Q257 80 259 43 M22 111 Q80 120 152 120`,
  fittings: `M226 184 Q234 194 250 195 H440 L458 184 H446 L436 191 H346 V184 H336 V191 H252 L242 184 Z
    M146 34 L150 26 H334 L338 34 Z`,
  handles: [
    [240, 107],
    [348, 110],
  ],
  headrests: [
    [276, 148],
    [356, 149],
    [436, 150],
  ],
  mirror: [168, 127],
  headlamp: { at: [5, 91], size: [50, 16], tilt: 4 },
  tailLamp: { at: [508, 101], size: [48, 19], tilt: 0 },
};

export const luxurySuv: Shape = {
  length: 494,
  height: 176,
  axles: [90, 387],
  tyreRadius: 41,
  rimRadius: 31.5,
  arches: 'painted',
  face: 'grille',
  sill: 27,
  shoulder: [95, 111],
  body: `M22 25 L8 29 Q3 33 4 40 Q-1 54 1 68 L2 88 Q4 100 20 104 Q70 116 134 118
    C160 136 184 158 208 167 C245 177 370 175 462 164 Q468 162 464 158 L455 155 Q474 139 487 122
    Q491 108 489 84 Q495 78 494 66 Q493 50 484 40 L436 31 L340 27 Z`,
  windows: `M156 115 C176 134 196 153 214 160 C250 168 350 166 416 159 Q436 146 446 132
    Q440 124 424 123 Z`,
  windowFrame: 'chrome',
  screens: `M130 119 L196 172 L204 164 C186 154 168 135 148 117 Z
    M438 156 H462 L490 125 L470 126 Q456 140 438 156 Z`,
  pillars: 'M260 114 L269 170 M372 118 L360 168',
  seams: `M150 111 C143 92 144 60 150 38 H324 C332 66 344 85 362 94 Q374 102 374 121
    M260 117 Q254 76 257 38 M22 100 Q80 110 150 111`,
  fittings: 'M236 170 Q248 177 264 177 Q350 178 412 173 L428 166 Z',
  handles: [
    [238, 101],
    [346, 105],
  ],
  headrests: [
    [276, 138],
    [366, 140],
  ],
  mirror: [170, 117],
  headlamp: { at: [4, 83], size: [52, 13], tilt: 6 },
  tailLamp: { at: [492, 100], size: [58, 13], tilt: 0 },
};

export const crossover: Shape = {
  length: 460,
  height: 170,
  axles: [93, 364],
  tyreRadius: 37,
  rimRadius: 26.5,
  arches: 'clad',
  face: 'grille',
  sill: 25,
  shoulder: [87, 108],
  body: `M22 24 L8 28 Q3 31 4 38 Q-1 52 1 66 Q1 82 9 89 Q24 100 56 105 Q88 110 118 112
    C146 131 170 151 196 159 C235 169 340 167 426 156 Q432 154 428 150 L420 147 Q440 132 452 116
    Q456 102 454 82 Q461 74 460 62 Q459 46 450 37 L408 29 L320 25 Z`,
  windows: `M138 107 C160 127 182 146 202 152 C238 160 320 158 372 152 Q390 146 400 139
    Q384 120 360 116 Z`,
  windowFrame: 'chrome',
  screens: `M114 113 L184 164 L192 156 C172 147 152 128 132 111 Z
    M404 148 H426 L455 119 L436 120 Q420 132 404 148 Z`,
  pillars: 'M244 106 L254 162 M350 112 L340 160',
  seams: `M144 106 C139 88 142 58 148 36 H306 C313 62 324 80 340 90 Q353 98 353 115
    M244 110 Q238 72 241 36 M54 100 Q90 106 132 109`,
  fittings:
    'M222 162 Q232 170 250 171 Q320 172 384 166 L400 158 L380 163 Q320 168 250 167 L238 162 Z',
  handles: [
    [223, 96],
    [326, 101],
  ],
  headrests: [
    [260, 131],
    [344, 133],
  ],
  mirror: [155, 110],
  headlamp: { at: [6, 77], size: [54, 13], tilt: 10 },
  tailLamp: { at: [457, 98], size: [54, 14], tilt: 1 },
};

export const flagshipSuv: Shape = {
  length: 505,
  height: 186,
  axles: [88, 388],
  tyreRadius: 42,
  rimRadius: 32,
  arches: 'painted',
  face: 'grille',
  sill: 28,
  shoulder: [104, 114],
  body: `M22 26 L8 30 Q3 34 4 42 Q-1 56 1 72 L3 100 Q5 113 22 116 Q70 123 132 124
    C156 144 180 167 202 177 C235 187 380 185 474 176 Q479 174 476 171 L470 169 Q487 148 498 126
    Q505 104 504 82 Q506 62 498 50 L440 34 L340 28 Z`,
  windows: 'M156 125 C174 143 192 163 208 170 C240 177 380 175 448 169 Q464 150 473 130 Z',
  windowFrame: 'black',
  screens: `M128 125 L190 180 L198 172 C182 162 164 142 146 124 Z
    M462 168 H476 L501 130 H486 Q476 150 462 168 Z`,
  pillars: 'M262 122 L269 180 M374 124 L366 180',
  seams: `M146 122 C142 100 144 62 149 39 H324 C332 68 344 88 362 97 Q375 106 375 126
    M262 124 Q257 80 259 39 M20 110 L145 114`,
  blackRoof: true,
  blackPanels: 'M156 99 H186 L190 103 H156 Z',
  handles: [
    [240, 106],
    [348, 108],
  ],
  headrests: [
    [258, 148],
    [356, 149],
  ],
  mirror: [168, 126],
  headlamp: { at: [4, 94], size: [52, 12], tilt: 2 },
  tailLamp: { at: [506, 84], size: [16, 32], tilt: 0 },
};
