import { parse } from 'csv-parse/sync';
import { Image } from 'expo-image';
import { withBalance } from '@/lib/diary/balances';
import { deleteRecord } from '@/lib/diary/plans/instalments';
import { deleteItem, setItemActive } from '@/lib/diary/recurring/items';
import { withSettings } from '@/lib/diary/settings';
import { phone } from '@/test/doubles/phone';
import { backupOf, storedPhoto, wholeOf } from '@/test/support/backups';
import { diaryOf } from '@/test/support/diaries';
import { daysIn, each, edited, entered, on } from '@/test/support/entries';
import { launch, pass, screen, tab, tap } from '@/test/support/screens';
import { installDiary, storedDiary } from '@/test/support/services';

const TODAY = '2027-01-07';

/** A split plan that has been edited and has lost a payment, items in every state, a split bill and a balance. */
function household() {
  const files = new Map();
  const plan = { at: '2026-12-20', amount: 100_000, share: 50_000, months: 4, tagIds: ['credit'] };
  let diary = entered(diaryOf([]), { ...plan, photo: storedPhoto(files, 'tv') });
  diary = edited(diary, 1, { amount: 130_000, paidBack: 500 }, TODAY);
  diary = deleteRecord(diary, each(diary, 'id')[2], 'thisOne');

  for (const at of ['2026-12-25', '2026-12-26', '2026-12-27'])
    diary = entered(diary, { at, amount: 9_000, share: 3_000, repeats: true });
  diary = setItemActive(deleteItem(diary, diary.recurring[2].id), diary.recurring[1].id, false, on(TODAY));
  diary = entered(diary, { at: '2027-01-06', amount: 60_000, share: 20_000, paidBack: 5_000 });
  diary = withBalance(diary, { means: 'bank', currency: 'KRW' }, -1_000, on('2027-01-06'));
  return { diary: withSettings(diary, { cardStatementDay: 14 }), files };
}

async function restoreOnNewPhone(contents) {
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  const content = await backupOf(contents);
  await launch('/settings');
  phone.documentPicks.push({ name: 'backup.zip', content });
  await tap('Restore from backup file');
  await tap('Replace');
  await pass(1_000);
}

test('plans, recurring items, shares and balances survive backup and restore', async () => {
  const contents = household();
  await restoreOnNewPhone(contents);
  expect(wholeOf({ diary: storedDiary() })).toEqual(wholeOf(contents));
  await tap(tab('Settings'));
  await tap('Spare money');
  // The bank's −1,000, less 12,500 on the card, 3,000 recurring and a payment of 12,000.
  expect(screen.getByTestId('spare-result')).toHaveTextContent(/−₩28,500/);
});

test('restoring an older backup makes the recurring instances that it lacks', async () => {
  await restoreOnNewPhone({ diary: entered(diaryOf([]), { at: '2026-11-05', amount: 900, repeats: true }) });
  expect(daysIn(storedDiary())).toEqual(['2026-11-05', '2026-12-05', '2027-01-05']);
});

test('the export’s my amount is the figure on each record’s row', async () => {
  const { diary, files } = household();
  installDiary(diary, files);
  await launch('/settings');
  await tap('Export CSV');
  const rows = parse(Buffer.from(phone.files.get(phone.shares[0].uri)), { bom: true, columns: true });
  expect(rows).toHaveLength(7);

  await tap(tab('Calendar'));
  await tap('Previous month');
  for (const { date, 'my amount': mine } of rows.reverse()) {
    const cell = `cell-${date.slice(0, 10)}`;
    for (let steps = 0; steps < 2 && !screen.queryByTestId(cell); steps++) await tap('Next month');
    await tap(screen.getByTestId(cell));
    const figure = `₩${Number(mine).toLocaleString('en-US')}`;
    expect(screen.getByTestId('record-row')).toHaveTextContent(new RegExp(`${figure}of ₩`));
  }
});
