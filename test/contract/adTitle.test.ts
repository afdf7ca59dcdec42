import { adTitle } from '@sikka/contract/adTitle';

const createCar = names => ({ kind: 'car', year: 2017, ...names });

test('a Range Rover is titled without its make', () => {
  const car = createCar({ makeName: 'Land Rover', modelName: 'Range Rover Sport' });
  expect(adTitle(car, 'en')).toBe('2017 Range Rover Sport');
});

test('in Arabic, a right-to-left mark separates a Latin model name from the year', () => {
  const car = createCar({ makeName: 'Lexus', makeNameAr: 'لكزس', modelName: 'LX' });
  expect(adTitle(car, 'ar')).toBe('لكزس LX\u200F 2017');
});
