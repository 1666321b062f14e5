import { EN_US } from '@/test/support/diaries';
import { fittedFigure } from './fittedFigure';

test.each([
  [33_334, 'KRW', 4.2, '33,334'],
  [999_999, 'KRW', 4.2, '999,999'],
  [0, 'KRW', 4.2, '0'],
  [4550, 'NOK', 4.2, '45.50'],
  [1_234_567, 'VND', 4.2, '1.23M'],
  [1_234_567, 'VND', 5, '1,234,567'],
  [123_456, 'EUR', 4.2, '1.23K'],
  [999_999, 'KRW', 3.2, '1M'],
  [463_872, 'LYD', 3.2, '~464'],
  [45_600_000_000, 'VND', 4.2, '45.6B'],
  [10 ** 12, 'KRW', 4.2, '1T'],
])('%d minor units of %s in %d ems read %s', (amount, currency, ems, text) => {
  expect(fittedFigure({ amount, currency }, EN_US, ems)).toBe(text);
});

test('a short form has the device’s decimal mark', () => {
  expect(fittedFigure({ amount: 1_250_000, currency: 'VND' }, { decimal: ',', group: '.' }, 4)).toBe('1,25M');
});
