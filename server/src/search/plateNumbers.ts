import { range } from 'd3-array';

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

/** Every run of consecutive digits: 123 gives 1, 12, 123, 2, 23 and 3. */
export const listSubstrings = (number: string) =>
  range(number.length).flatMap(start =>
    range(start, number.length).map(last => number.slice(start, last + 1)),
  );

/** The shapes that fit `pattern`, a whole number written with digits, `?` and letters. */
export function findShapes(pattern: string) {
  const underLetters = (text: string) =>
    shapeOf([...pattern.matchAll(/[A-Z]/g)].map(({ index }) => text[index]).join(''));
  const expected = underLetters(pattern);
  const shapes = shapesOfLength(pattern.length).filter(shape => underLetters(shape) === expected);
  return shapes.map(Number);
}
