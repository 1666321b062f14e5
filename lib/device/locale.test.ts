import { phone } from '@/test/doubles/phone';
import { firstWeekday } from './firstWeekday';
import { locale } from './locale';

test.each([
  [',', '\u00A0', ',\u00A0'],
  [null, null, '.,'],
  [',', null, ',.'],
  ['٫', '٬', '.,'],
])('separators %j and %j become %j', (decimalSeparator, digitGroupingSeparator, marks) => {
  Object.assign(phone.locale, { decimalSeparator, digitGroupingSeparator });
  expect(locale().decimal + locale().group).toBe(marks);
});

test.each([
  [1, 0],
  [7, 6],
  [null, 1],
])('the system’s first weekday %j is day %d counted from Sunday', (reported, weekday) => {
  phone.firstWeekday = reported;
  expect(firstWeekday()).toBe(weekday);
});
