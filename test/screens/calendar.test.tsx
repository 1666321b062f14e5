import { within } from 'expo-router/testing-library';
import { phone } from '@/test/doubles/phone';
import { diaryOf, record } from '@/test/support/diaries';
import { button, choice, field, keys, launch, screen, tab, tag, tap } from '@/test/support/screens';
import { installDiary } from '@/test/support/services';

const cell = (day) => within(screen.getByTestId(`cell-${day}`));

async function openCalendar(records) {
  installDiary(diaryOf(records));
  await launch();
  await tap(tab('Calendar'));
}

test('a day shows its total in full, and opens its records', async () => {
  await openCalendar([
    record({ name: 'Desk', amount: 33_334, at: '2027-01-05' }),
    record({ amount: 33_333, at: '2027-02-05' }),
  ]);
  expect(cell('2027-01-05').getByText('33,334')).toBeVisible();
  expect(screen.getByText('No records on this day')).toBeVisible();

  await tap('Next month');
  expect(button('Friday, February 5, 33,333 KRW, includes scheduled')).toBeVisible();
  expect(screen.getByText('includes ₩33,333 scheduled')).toBeVisible();
  await tap('Next month');
  expect(screen.getByText('No records in this month')).toBeVisible();

  await tap('March 2027');
  await tap('Tuesday, January 5');
  await tap('Desk');
  expect(field('Amount')).toHaveDisplayValue('₩33,334');
});

test('a day’s [+] records on that day, and the Calendar shows it on return', async () => {
  await openCalendar([]);
  await tap('Previous month');
  await tap('Thursday, December 24');
  await tap('Add to Thu 24 Dec 2026');
  await tap('Text only');
  await keys('9000');
  await tap(tag('gifts'));
  await tap('Save');
  await tap('Back');
  expect(cell('2026-12-24').getByText('9,000')).toBeVisible();
  expect(button('gifts, ₩9,000')).toBeVisible();
});

test('a cell shows the chosen currency, and a dot for any other', async () => {
  await openCalendar([record(), record({ amount: 4550, currency: 'NOK' }), record({ at: '2027-01-05' })]);
  expect(cell('2027-01-06').getByText('4,500')).toBeVisible();
  expect(cell('2027-01-06').getByTestId('other-currencies')).toBeVisible();
  expect(cell('2027-01-05').queryByTestId('other-currencies')).toBeNull();

  await tap(choice('NOK'));
  expect(cell('2027-01-06').getByText('45.50')).toBeVisible();
  expect(cell('2027-01-05').queryByText('4,500')).toBeNull();
  expect(cell('2027-01-05').getByTestId('other-currencies')).toBeVisible();
});

test.each([
  ['Sun', 1, 2],
  ['Mon', 2, 3],
  ['Sat', 7, 1],
])('the week starts on %s where the phone says so', async (name, firstWeekday, daysInFirstWeek) => {
  phone.firstWeekday = firstWeekday;
  await openCalendar([]);
  const [firstHeading] = screen.getAllByText(/^(Sat|Sun|Mon)$/, { includeHiddenElements: true });
  expect(firstHeading).toHaveTextContent(name);
  expect(within(screen.getAllByTestId('week')[0]).getAllByRole('button')).toHaveLength(daysInFirstWeek);
});
