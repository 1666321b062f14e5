import { EN_US } from '@/test/support/diaries';
import { decimalsOf, firstCurrency, searchCurrencies } from './currencies';
import { divideEvenly, showMoney } from './money';

test('decimal places are those of ISO 4217', () => {
  expect(['VND', 'KRW', 'JPY'].map(decimalsOf)).toEqual([0, 0, 0]);
  expect(['NOK', 'AUD', 'MXN', 'IDR', 'HUF'].map(decimalsOf)).toEqual([2, 2, 2, 2, 2]);
  expect(['KWD', 'LYD'].map(decimalsOf)).toEqual([3, 3]);
});

test('the first default currency is the device’s, else KRW', () => {
  expect(['NOK', null, 'XXX', 'HRK'].map(firstCurrency)).toEqual(['NOK', 'KRW', 'KRW', 'KRW']);
});

test.each([
  ['vnd', 'VND'],
  ['norway', 'NOK'],
  ['vietnam', 'VND'],
  ['Mexican peso', 'MXN'],
  ['guilder', 'XCG'],
])('searching for “%s” finds %s first', (query, code) => {
  expect(searchCurrencies(query)[0].code).toBe(code);
});

test.each([
  [4500, 'KRW', 'KRW', '₩4,500'],
  [1200, 'USD', 'USD', '$12'],
  [450, 'USD', 'USD', '$4.50'],
  [5, 'USD', 'USD', '$0.05'],
  [450, 'MXN', 'USD', 'MXN\u00A04.50'],
  [463872, 'LYD', 'USD', 'LYD\u00A0463.872'],
  [-1500, 'KRW', 'KRW', '−₩1,500'],
])('%d %s, with %s as the default, shows as %s', (amount, currency, defaultCurrency, shown) => {
  expect(showMoney({ amount, currency }, { ...EN_US, defaultCurrency })).toBe(shown);
});

test('display uses the device’s separators', () => {
  expect(
    showMoney({ amount: 123456, currency: 'EUR' }, { decimal: ',', group: '.', defaultCurrency: 'EUR' }),
  ).toBe('€1.234,56');
});

test('an even division puts its remainder first', () => {
  expect(divideEvenly(100_000, 3)).toEqual([33_334, 33_333, 33_333]);
});

test('a currency is found by what people call it', () => {
  const names = [
    'Vietnamese dong',
    'Japanese yen',
    'Thai baht',
    'British pound',
    'Chinese',
    'Korean won',
    'euro',
  ];
  expect(names.map((name) => searchCurrencies(name)[0].code).join()).toBe('VND,JPY,THB,GBP,CNY,KRW,EUR');
});
