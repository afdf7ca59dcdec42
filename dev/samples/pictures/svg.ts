type Stop = [offset: number, color: string, opacity?: number];

const stopsOf = (stops: Stop[]) =>
  stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');

/** Runs from the top of whatever it fills to the bottom, where y points up as in a `Shape`. */
export const downwards = (id: string, ...stops: Stop[]) =>
  `<linearGradient id="${id}" x1="0" y1="1" x2="0" y2="0">${stopsOf(stops)}</linearGradient>`;

export const lengthwise = (id: string, ...stops: Stop[]) =>
  `<linearGradient id="${id}">${stopsOf(stops)}</linearGradient>`;

export const outwards = (id: string, ...stops: Stop[]) =>
  `<radialGradient id="${id}">${stopsOf(stops)}</radialGradient>`;

/** A soft-edged spot of colour, which costs far less to render than a blur. */
export const glow = (id: string, color: string) =>
  outwards(
    id,
    [0, color],
    [0.25, color, 0.84],
    [0.5, color, 0.48],
    [0.75, color, 0.14],
    [1, color, 0],
  );

export const fill = (path: string, paint: string, opacity = 1) =>
  `<path d="${path}" fill="${paint}" fill-opacity="${opacity}"/>`;

export const stroke = (path: string, paint: string, width: number, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;

export const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y} a${rx} ${ry} 0 1 0 ${2 * rx} 0 a${rx} ${ry} 0 1 0 ${-2 * rx} 0 Z`;

export const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y} h${width} v${height} h${-width} Z`;

export const moved = (transform: string, ...parts: string[]) =>
  `<g transform="${transform}">${parts.join('')}</g>`;

export const inside = (id: string, outline: string, ...parts: string[]) =>
  `<clipPath id="${id}"><path d="${outline}"/></clipPath><g clip-path="url(#${id})" style="isolation:isolate">${parts.join('')}</g>`;

export const around = (count: number, part: string) =>
  Array.from({ length: count }, (_, turn) => moved(`rotate(${(360 * turn) / count})`, part)).join(
    '',
  );
