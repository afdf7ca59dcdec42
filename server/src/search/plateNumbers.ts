/** Which places hold the same character: 7337 and XYYX both have the shape 1221. */
export function shapeOf(characters: string) {
  const distinct = [...new Set(characters)];
  return Number([...characters].map(character => distinct.indexOf(character) + 1).join(''));
}

/** Each place repeats an earlier digit or brings a new one, so five places have only 52 shapes. */
const shapesOfLength = (length: number): string[] =>
  length === 0
    ? ['']
    : shapesOfLength(length - 1).flatMap(shape =>
        Array.from({ length: new Set(shape).size + 1 }, (_, digit) => `${shape}${digit + 1}`),
      );

// No typed word holds a #, so free text never finds these terms.
export const asTerm = (fragment: string) => `#${fragment}`;

/** Each digit in its place: 12?4 gives 1???, ?2?? and ???4. */
export const placedDigits = (pattern: string) =>
  [...pattern.matchAll(/\d/g)].map(({ 0: digit, index }) =>
    digit.padStart(index + 1, '?').padEnd(pattern.length, '?'),
  );

/** Lets the text index find a number by any run of its digits, or by any digit in its place. */
export function numberTerms(number: string) {
  const anchored = [...`^${number}$`];
  const runs = anchored.flatMap((_, start) =>
    anchored.slice(start).map((__, extra) => anchored.slice(start, start + extra + 1).join('')),
  );
  return [...runs.filter(run => /\d/.test(run)), ...placedDigits(number)].map(asTerm);
}

/** The shapes that fit `pattern`, a whole number written with digits, `?` and letters. */
export function findShapes(pattern: string) {
  const underLetters = (text: string) =>
    shapeOf([...pattern.matchAll(/[A-Z]/g)].map(({ index }) => text[index]).join(''));
  const expected = underLetters(pattern);
  const shapes = shapesOfLength(pattern.length).filter(shape => underLetters(shape) === expected);
  return shapes.map(Number);
}
