import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { MAX_AMOUNT, toMinor } from '@/lib/basics/money';
import { withTagFields } from '@/lib/diary/tags';
import { documentBytes, startWith } from '@/test/support/backups';
import { setTimeZone } from '@/test/support/clock';
import { diaryOf, record, valueOf } from '@/test/support/diaries';
import { createExport } from '.';

async function exportsOf(diary) {
  const services = await startWith({ diary });
  const read = async (format) => documentBytes(valueOf(await createExport(services, format)).path).toString();
  const text = await read('csv');
  return { text, csv: parse(text, { bom: true, columns: true }), json: JSON.parse(await read('json')) };
}

const exportsOfRecords = (...records) => exportsOf(diaryOf(records.map(record)));

test('a row has the ten columns, with tag names and my amount', async () => {
  const tagIds = ['credit', 'drinks', 'friends', 'meal'];
  const { text, json } = await exportsOfRecords(
    {
      at: '2027-01-07 08:10',
      name: 'Dinner',
      amount: 60000,
      splitShare: 20000,
      reimbursed: 5000,
      tagIds,
      rating: 'satisfied',
      memo: 'Late',
    },
    { at: '2026-12-31 23:59', amount: 1200, currency: 'USD', tagIds: [] },
  );
  expect(text.split('\r\n')).toEqual([
    '\uFEFFdate,name,amount,my amount,currency,purpose,context,means,rating,memo',
    '2027-01-07 08:10,Dinner,60000,15000,KRW,meal;drinks,with friends,credit card,satisfied,Late',
    '2026-12-31 23:59,,12.00,12.00,USD,,,,none,',
    '',
  ]);
  expect(json).toHaveLength(2);
  expect(json[0]).toEqual({
    date: '2027-01-07T08:10:00+09:00',
    name: 'Dinner',
    amount: 60000,
    'my amount': 15000,
    currency: 'KRW',
    purpose: 'meal;drinks',
    context: 'with friends',
    means: 'credit card',
    rating: 'satisfied',
    memo: 'Late',
  });
});

test('an empty diary gives no rows', async () => {
  expect(await exportsOfRecords()).toMatchObject({ csv: [], json: [] });
});

test('Greek, Korean and Vietnamese, a quote, a comma and a line break come back from a CSV reader', async () => {
  const typed = { name: 'Apple, Banana', memo: 'καφές "커피"\nphở' };
  expect(await exportsOfRecords(typed)).toMatchObject({ csv: [typed], json: [typed] });
});

test('LYD keeps its three decimals', async () => {
  const { csv, json } = await exportsOfRecords({ amount: 463872, currency: 'LYD' });
  expect([csv[0].amount, json[0].amount]).toEqual(['463.872', 463.872]);
});

test('a date is the record’s own wall clock, wherever the phone is', async () => {
  setTimeZone('Europe/Oslo');
  const { csv } = await exportsOfRecords(
    { occurredAt: '2026-04-29T07:30:00+08:00' },
    { occurredAt: '2026-04-10T18:30:00-06:00' },
  );
  expect(csv.map((row) => row.date)).toEqual(['2026-04-29 07:30', '2026-04-10 18:30']);
});

test.each(['=1+1', '+1', '-1', '@A1', '＝1', '=1\n2'])(
  'the text %j gets an apostrophe in CSV only',
  async (text) => {
    const { csv, json } = await exportsOf(
      withTagFields(diaryOf([record({ name: text, memo: text })]), 'cafe', { name: text }),
    );
    expect(csv).toMatchObject([{ name: `'${text}`, memo: `'${text}`, purpose: `'${text}` }]);
    expect(json).toMatchObject([{ name: text, memo: text, purpose: text }]);
  },
);

test('any text and any amount can be read back exactly', () => {
  const unit = fc.oneof(
    fc.constantFrom('"', ',', '\n', '\r', ' ', ';'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  const fields = fc.record({
    memo: fc.string({ unit }).map((text) => `a${text}`),
    amount: fc.integer({ min: 1, max: MAX_AMOUNT }),
    currency: fc.constantFrom('VND', 'NOK', 'KWD', 'CLF'),
  });
  return fc.assert(
    fc.asyncProperty(fields, async (typed) => {
      const { csv, json } = await exportsOfRecords(typed);
      const read = [...csv, ...json].map(({ memo, amount, currency }) => ({
        memo,
        currency,
        amount: valueOf(toMinor(String(amount), currency)),
      }));
      expect(read).toEqual([typed, typed]);
    }),
  );
});
