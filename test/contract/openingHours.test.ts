import { formatOpeningHours, isOpenAt } from '@sikka/contract/openingHours';

const WHOLE_DAY = [{ opens: '09:00', closes: '21:00' }];
const TWO_SHIFTS = [
  { opens: '09:00', closes: '12:00' },
  { opens: '16:30', closes: '01:00' },
];
const HOURS = [WHOLE_DAY, WHOLE_DAY, WHOLE_DAY, WHOLE_DAY, TWO_SHIFTS, [], WHOLE_DAY];

test.each([
  ['Monday at opening time', '2027-01-04T09:00', true],
  ['Monday at closing time', '2027-01-04T21:00', false],
  ['Friday between shifts', '2027-01-08T14:00', false],
  ['Friday’s shift after midnight', '2027-01-09T00:30', true],
  ['a closed Saturday', '2027-01-09T10:00', false],
])('%s', (_name, uaeTime, expected) => {
  expect(isOpenAt(HOURS, Date.parse(`${uaeTime}+04:00`))).toBe(expected);
});

test('consecutive days with the same hours share a row', () => {
  expect(formatOpeningHours(HOURS, 'en')).toEqual([
    { days: 'Monday – Thursday', times: '9:00 AM – 9:00 PM' },
    { days: 'Friday', times: '9:00 AM – 12:00 PM\n4:30 PM – 1:00 AM' },
    { days: 'Saturday', times: 'Closed' },
    { days: 'Sunday', times: '9:00 AM – 9:00 PM' },
  ]);
});
