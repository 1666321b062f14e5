import { within } from 'expo-router/testing-library';
import { diaryOf, photo, record } from '@/test/support/diaries';
import { button, card, launch, pickDate, savedRecords, screen, tab, tag, tap } from '@/test/support/screens';
import { installDiary } from '@/test/support/services';
import { swipe } from '@/test/support/swipe';

async function openCafeAlbum() {
  installDiary(
    diaryOf([
      record({ name: 'Latte', at: '2027-01-06', photo: photo() }),
      record({ name: 'Mocha', at: '2026-12-20', amount: 9000, splitShare: 3000 }),
      record({ name: 'Taxi', at: '2026-12-01', tagIds: ['taxi'] }),
      record({ name: 'Tea', at: '2026-11-02' }),
    ]),
  );
  await launch();
  await tap('Show tags');
  await tap('café, 3 records');
}

test('acceptance check 7: tab toggle', async () => {
  installDiary(diaryOf([record()]));
  await launch();
  await tap(tab('Spending'));
  expect(button('café, 1 record')).toBeVisible();
  expect(screen.queryByTestId('timeline')).toBeNull();
  await tap(tab('Spending'));
  expect(screen.getByTestId('timeline')).toBeVisible();
  expect(screen.queryByTestId('albums')).toBeNull();
});

test('the header button toggles too, and coming from another tab does not', async () => {
  await launch();
  await tap('Show tags');
  await tap(tab('Calendar'));
  await tap(tab('Spending'));
  expect(screen.getByText('No albums yet')).toBeVisible();
  await tap('Show timeline');
  await tap(tab('Calendar'));
  await tap(tab('Spending'));
  expect(screen.getByText('No records yet')).toBeVisible();
});

test('a text-only record has a text tile, and the viewer turns by swipe and by button', async () => {
  await openCafeAlbum();
  expect(screen.getAllByTestId('record-tile')).toHaveLength(3);
  expect(within(button('Mocha')).getByText('₩3,000')).toBeVisible();
  await tap('Mocha');
  expect(card('Mocha, ₩3,000, of ₩9,000')).toBeVisible();
  expect(screen.getByText('2 of 3')).toBeVisible();

  await swipe('pages', -200);
  await swipe('pages', -200);
  expect(card('Tea')).toBeVisible();
  expect(button('Next record')).toBeDisabled();
  await swipe('pages', 200);
  await tap('Previous record');
  expect(card('Latte')).toBeVisible();
  expect(button('Previous record')).toBeDisabled();
});

test('the viewer shows a rating, changes it and clears it', async () => {
  await openCafeAlbum();
  await tap('Latte');
  await tap(tag('Regretted'));
  expect(tag('Regretted')).toBeChecked();
  expect(savedRecords()[0].rating).toBe('regretted');
  await tap(tag('Regretted'));
  expect(savedRecords()[0].rating).toBe('none');
});

test('the viewer follows a record to its new date, and moves on when it leaves the album', async () => {
  await openCafeAlbum();
  await tap('Latte');
  await tap('Open record');
  await tap('Date and time');
  await pickDate('Date', new Date('2026-10-01T12:00:00+09:00'));
  await tap('Done');
  await tap('Save');
  expect(card('Latte')).toBeVisible();
  expect(screen.getByText('3 of 3')).toBeVisible();

  await tap('Open record');
  await tap(tag('meal'));
  await tap(tag('café'));
  await tap('Save');
  expect(card('Tea')).toBeVisible();
  await tap('Back');
  expect(screen.getByText('2 records')).toBeVisible();
});

test('an album whose last record is deleted says so, and Undo brings it back', async () => {
  await openCafeAlbum();
  await tap('Back');
  await tap('taxi');
  await tap('Taxi');
  await tap('Open record');
  await tap('Delete');
  await tap('Delete');
  expect(screen.getByText('This album is empty')).toBeVisible();
  await tap('Undo');
  expect(card('Taxi')).toBeVisible();
});

test.each(['/album/none', '/viewer'])('%s leads back to Spending', async (address) => {
  await launch(address);
  await tap('Back to Spending');
  expect(screen.getByText('No records yet')).toBeVisible();
});
