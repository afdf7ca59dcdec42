import { addDirectionMarks } from '../../src/components/ui/nativeText';

test.each([
  ['BMW X5 للبيع', '\u200FBMW X5 للبيع'],
  ['2019 BMW للبيع', '\u200F2019 BMW للبيع'],
  ['للبيع BMW', 'للبيع BMW'],
  ['للبيع\nGCC مواصفات', 'للبيع\n\u200FGCC مواصفات'],
  ['050 123 4567', '050 123 4567'],
])('right-to-left text %j becomes %j', (text, expected) => {
  expect(addDirectionMarks(text, true)).toBe(expected);
});

test.each([
  ['سعيد · 2 hours ago', '\u200Eسعيد · 2 hours ago'],
  ['Hello, سعيد', 'Hello, سعيد'],
])('left-to-right text %j becomes %j', (text, expected) => {
  expect(addDirectionMarks(text, false)).toBe(expected);
});
