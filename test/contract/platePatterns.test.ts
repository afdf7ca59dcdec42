import { platePatterns } from '@sikka/contract/plates';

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
};

const everyNumber = Array.from({ length: 99_999 }, (_, index) => String(index + 1));

test.each(Object.entries(platePatterns))('%s holds for all 99,999 numbers', (name, pattern) => {
  const expected = everyNumber.filter(text =>
    statements[name]([...text].map(Number), Number(text)),
  );
  expect(everyNumber.filter(pattern.matches)).toEqual(expected);
  expect(expected).toContain(pattern.example);
});
