import { getRarity } from '@sikka/contract/plateRarity';
import { patternsOf, platePatterns } from '@sikka/contract/plates';

const runLengths = digits =>
  digits.reduce(
    (runs, digit, at) => (digit === digits[at - 1] ? runs.with(-1, runs.at(-1) + 1) : [...runs, 1]),
    [],
  );
const stepsBy = (digits, step) => digits.slice(1).every((digit, at) => digit - digits[at] === step);
const allSame = digits => digits.length >= 2 && new Set(digits).size === 1;
const countMostFrequent = digits =>
  Math.max(...digits.map(digit => digits.filter(other => other === digit).length));

// Each rule again, in arithmetic where the product uses text.
const statements = {
  allSame,
  repeating: digits => allSame(digits) || Math.max(...runLengths(digits)) >= 3,
  mirror: digits => digits.length >= 2 && digits.every((digit, at) => digit === digits.at(-1 - at)),
  sequence: digits => digits.length >= 3 && (stepsBy(digits, 1) || stepsBy(digits, -1)),
  round: (digits, value) => value >= 10 && value % 10 ** Math.min(digits.length - 1, 3) === 0,
  pairs: digits => runLengths(digits).length === 2 && Math.min(...runLengths(digits)) >= 2,
  alternating: digits =>
    digits.length >= 4 && !allSame(digits) && digits.every((digit, at) => digit === digits[at % 2]),
  threeOfADigit: digits => countMostFrequent(digits) >= 3,
  fourOfADigit: digits => countMostFrequent(digits) >= 4,
  year: (_digits, value) => value >= 1950 && value <= 2029,
};

const everyNumber = Array.from({ length: 99_999 }, (_, index) => String(index + 1));

test.each(Object.entries(platePatterns))('%s holds for all 99,999 numbers', (name, pattern) => {
  const expected = everyNumber.filter(text =>
    statements[name]([...text].map(Number), Number(text)),
  );
  expect(everyNumber.filter(pattern.matches)).toEqual(expected);
  expect(expected).toContain(pattern.example);
});

test.each([
  ['71727', ['threeOfADigit']],
  ['77712', ['repeating']],
  ['77177', ['mirror', 'fourOfADigit']],
  ['50000', ['repeating', 'round']],
  ['1971', ['year']],
])('%s is labelled %j', (number, expected) => {
  expect(patternsOf(number)).toEqual(expected);
});

test.each([1, 2, 3, 4, 5])('the rarity of every %d-digit number is its smallest class', length => {
  const numbers = everyNumber.filter(number => number.length === length);
  const classes = Object.values(platePatterns).map(
    ({ matches }) => new Set(numbers.filter(matches)),
  );
  const getSmallestSize = number =>
    Math.min(numbers.length, ...classes.filter(set => set.has(number)).map(set => set.size));
  expect(numbers.filter(number => getRarity(number).count !== getSmallestSize(number))).toEqual([]);
});

test.each([
  ['4774', { pattern: 'mirror', count: 90 }],
  ['777', { pattern: 'allSame', count: 9 }],
  ['418', { pattern: null, count: 900 }],
])('the rarity of %s is %j', (number, expected) => {
  expect(getRarity(number)).toEqual(expected);
});
