import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from './dates';
import { formatDateInput, parseTypedDate } from './typedDates';

test.each([
  '08/01/2027',
  '8/1/27',
  '8-1-2027',
  '8.1.2027',
  '08012027',
  '080127',
  ' 8 Jan 2027 ',
  '8 JANUARY, 2027',
  '2027-01-08',
])('reads "%s" as 8 January 2027', (text) => {
  expect(parseTypedDate(text)).toBe('2027-01-08');
});

test.each(['', '31/02/2027', '01/13/2027', '8/0/2027', '8/1', '8/1/202', '8 Foo 2027', '8012027'])(
  'refuses "%s"',
  (text) => {
    expect(parseTypedDate(text)).toBeNull();
  },
);

test('reads back every date that it formats', () => {
  fc.assert(
    fc.property(fc.nat(40_000), (dayCount) => {
      const date = addDays('1970-01-01', dayCount);
      expect(parseTypedDate(formatDateInput(date))).toBe(date);
    }),
  );
});
