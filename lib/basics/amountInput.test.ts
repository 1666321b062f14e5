import * as fc from 'fast-check';
import { EN_US, valueOf } from '@/test/support/diaries';
import {
  bareText,
  editAtCaret,
  leavingCurrency,
  minorOf,
  NO_AMOUNT,
  prefilledAmount,
  pressKey,
  showAmountInput,
  typedAmount,
} from './amountInput';
import { searchCurrencies } from './currencies';
import { MAX_AMOUNT, showMoney } from './money';

const NL_BE = { decimal: ',', group: '.', defaultCurrency: 'EUR' };
const read = (currency, text, device = EN_US) => minorOf(typedAmount(text), currency, device);
const keyed = (keys, currency, start = NO_AMOUNT) =>
  [...keys].reduce((input, key) => valueOf(pressKey(input, key, currency, EN_US)), start);

describe('typed or pasted text', () => {
  test.each([
    ['NOK', '45,50', 4550],
    ['NOK', '45.50', 4550],
    ['NOK', 'kr 45,-', 4500],
    ['NOK', '1 234,5 kr.', 123450],
    ['NOK', 'nok.50', 50],
    ['USD', '4,500', 450000],
    ['USD', '$.50', 50],
    ['USD', 'US$ 12', 1200],
    ['USD', '1.10', 110],
    ['USD', '19.99 usd', 1999],
    ['AUD', 'A$7', 700],
    ['EUR', '1.234,56', 123456],
    ['EUR', '1\u202F234,56\u00A0€', 123456],
    ['CHF', '1’234.50', 123450],
    ['INR', 'Rs.1,23,456', 12345600],
    ['VND', '45.000', 45000],
    ['VND', '45.000đ', 45000],
    ['KRW', ' 4,500원\n', 4500],
    ['KRW', '￦４５００', 4500],
    ['KRW', '1,000,000,000,000', MAX_AMOUNT],
    ['LYD', '463.872', 463872],
  ])('%s “%s” is %d minor units', (currency, text, minor) => {
    expect(valueOf(read(currency, text))).toBe(minor);
  });

  test.each([
    ['VND', '45,5', 'VND has no decimals'],
    ['USD', '-5', 'An amount cannot be negative'],
    ['USD', '$-5', 'An amount cannot be negative'],
    ['USD', '−$5', 'An amount cannot be negative'],
    ['USD', '1e3', '“e” is not part of an amount in USD'],
    ['USD', '12 50', 'The separators in “12 50” are out of place'],
    ['USD', '1.2.3', 'The separators in “1.2.3” are out of place'],
    ['USD', '1,234,56', 'The separators in “1,234,56” are out of place'],
    ['USD', '3.499', 'USD has only 2 decimals'],
    ['USD', '0,125', 'USD has only 2 decimals'],
    ['KRW', '$12', '“$” is not part of an amount in KRW'],
    ['KRW', '5k', '“k” is not part of an amount in KRW'],
    ['KRW', '1000000000001', 'That amount is too large'],
    ['KRW', '9'.repeat(400), 'That amount is too large'],
    ['KRW', '₩', 'Enter an amount'],
  ])('%s “%s” is refused: %s', (currency, text, reason) => {
    expect(read(currency, text)).toEqual({ ok: false, reason });
  });

  test('a lone mark that is the device’s decimal mark never groups', () => {
    expect(valueOf(read('EUR', '2,55', NL_BE))).toBe(255);
    expect(valueOf(read('EUR', '4.500', NL_BE))).toBe(450000);
    expect(read('EUR', '4,500', NL_BE).reason).toBe('EUR has only 2 decimals');
  });

  test('any amount comes back from its display, its edit text and its keys, in any currency and locale', () => {
    const currencies = fc.constantFrom(...searchCurrencies('').map(({ code }) => code));
    const marks = fc.constantFrom('.,', ',.', ',\u00A0', ',\u202F', '.’');
    const amounts = fc.oneof(fc.integer({ min: 1, max: 99_999 }), fc.integer({ min: 1, max: MAX_AMOUNT }));
    const roundTrips = (amount, currency, [decimal, group], isDefault) => {
      const style = { decimal, group, defaultCurrency: isDefault ? currency : 'KRW' };
      const prefilled = prefilledAmount({ amount, currency });
      const inputs = [
        prefilled,
        keyed(prefilled.text, currency),
        typedAmount(bareText(prefilled, style)),
        typedAmount(showMoney({ amount, currency }, style)),
      ];
      for (const input of inputs)
        expect(minorOf(input, currency, style)).toEqual({ ok: true, value: amount });
    };
    fc.assert(fc.property(amounts, currencies, marks, fc.boolean(), roundTrips), { numRuns: 3000 });
  });
});

describe('the keypad', () => {
  test('digits are major units', () => {
    expect(valueOf(minorOf(keyed('45', 'NOK'), 'NOK', EN_US))).toBe(4500);
    expect(keyed(['00', '4', '000'], 'KRW').text).toBe('4000');
    expect(keyed('.05', 'NOK').text).toBe('0.05');
    expect(showAmountInput(keyed('1234.', 'EUR'), 'EUR', NL_BE)).toBe('€1.234,');
  });

  test.each([
    ['4.50', 'NOK', '1', 'NOK has only 2 decimals'],
    ['4.5', 'NOK', '00', 'NOK has only 2 decimals'],
    ['4.5', 'NOK', '.', 'There is a decimal mark already'],
    ['100000000000', 'KRW', '1', 'That amount is too large'],
  ])('after %s in %s, “%s” is refused', (keys, currency, key, reason) => {
    expect(pressKey(keyed(keys, currency), key, currency, EN_US)).toEqual({ ok: false, reason });
  });

  test('the first digit replaces a prefill, and Backspace edits it', () => {
    const prefill = prefilledAmount({ amount: 4500, currency: 'KRW' });
    expect(keyed('48', 'KRW', prefill).text).toBe('48');
    expect(keyed(['erase', '9'], 'KRW', prefill).text).toBe('4509');
    expect(keyed(['clear'], 'KRW', prefill).text).toBe('');
  });
});

test('a hardware keyboard goes on from the keypad, and replaces a prefill', () => {
  const prefill = prefilledAmount({ amount: 4500, currency: 'KRW' });
  expect(editAtCaret(keyed('4500', 'KRW'), '₩4,5000', 'KRW', EN_US).text).toBe('45000');
  expect(editAtCaret(prefill, '₩4,5007', 'KRW', EN_US).text).toBe('7');
  expect(editAtCaret(prefill, '7₩4,500', 'KRW', EN_US).text).toBe('7');
  expect(editAtCaret(prefill, '₩4,50', 'KRW', EN_US).text).toBe('450');
});

test('erasing inside a grouped amount never turns its group mark into a decimal mark', () => {
  const style = { ...EN_US, defaultCurrency: 'USD' };
  expect(editAtCaret(keyed('4560', 'USD'), '$4,60', 'USD', style).text).toBe('460');
  expect(editAtCaret(keyed('4560', 'USD'), '$4,5960', 'USD', style).text).toBe('45960');
});

test('changing currency carries the value and never the text', () => {
  const carried = (text, from, to) => minorOf(leavingCurrency(typedAmount(text), from, EN_US), to, EN_US);
  expect(carried('45.50', 'NOK', 'VND').reason).toBe('VND has no decimals');
  expect(carried('45.500', 'KWD', 'VND').reason).toBe('VND has no decimals');
  expect(carried('45.00', 'NOK', 'VND').value).toBe(45);
  expect(carried('45.000', 'VND', 'KWD').value).toBe(45_000_000);
});

test.each([
  ['$4,56', 5, 6, 45_600],
  ['$4,860', 3, 4, 486_000],
  ['$4,80', 1, 6, 480],
  ['4,60', 0, 6, 460],
])('$4,560 made into %s by replacing a selection keeps its own comma out', (edited, start, end, minor) => {
  const style = { decimal: '.', group: ',', defaultCurrency: 'USD' };
  const input = editAtCaret(prefilledAmount({ amount: 456_000, currency: 'USD' }), edited, 'USD', style, {
    start,
    end,
  });
  expect(minorOf(input, 'USD', style).value).toBe(minor);
});
