import { expect, test } from 'vitest';
import { sameLastName } from './names';

test.each([
  ['o’brien', "O'Brien"],
  ['Munoz', 'Muñoz'],
  ['garcia lopez', 'García-López'],
  [' DeLaCruz ', 'de la Cruz'],
  ['Nguyen', 'Nguyễn'],
  ['Dang', 'Đặng'],
  ['Sorensen', 'Sørensen'],
  ['Walesa', 'Wałęsa'],
  ['Yilmaz', 'Yılmaz'],
  ['Kaai', 'Kaʻai'],
])('%s is the last name %s', (typed, listed) => {
  expect(sameLastName(typed, listed)).toBe(true);
});

test.each([
  ['Lee', 'Leed'],
  ['王', '李'],
  ['-', 'Lee'],
])('%s is not the last name %s', (typed, listed) => {
  expect(sameLastName(typed, listed)).toBe(false);
});
