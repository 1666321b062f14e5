import { State } from 'react-native-gesture-handler';
import { phone, readDocument } from '@/test/doubles/phone';
import { diaryOf, record } from '@/test/support/diaries';
import {
  addRecord,
  card,
  choice,
  launch,
  relaunch,
  savedRecords,
  screen,
  tab,
  tag,
  tap,
} from '@/test/support/screens';
import { installDiary } from '@/test/support/services';
import { swipe } from '@/test/support/swipe';

const ratings = () => savedRecords().map(({ rating }) => rating);

async function openRecap() {
  installDiary(diaryOf(['Bread', 'Taxi', 'Latte'].map((name) => record({ name }))));
  await launch();
  await tap(tab('Recap'));
}

test('acceptance check 8: recap', async () => {
  await openRecap();
  expect(card('Latte')).toBeVisible();
  expect(screen.getByText('3 records left')).toBeVisible();
  await tap('Satisfied');
  expect(card('Taxi')).toBeVisible();
  expect(screen.getByText('2 records left')).toBeVisible();

  await tap(tab('Spending'));
  await tap('Latte');
  expect(tag('Satisfied')).toBeChecked();
});

test('Skip stores nothing, and the skipped come round again', async () => {
  await openRecap();
  const stored = readDocument('database.json');
  for (const name of ['Latte', 'Taxi', 'Bread']) {
    expect(card(name)).toBeVisible();
    await tap('Skip');
  }
  expect(screen.getByText('That was the last one')).toBeVisible();
  expect(readDocument('database.json')).toBe(stored);
  await tap('Start again');
  expect(card('Latte')).toBeVisible();
});

test('a swipe to the right is satisfied, a flick to the left regretted, and half a swipe nothing', async () => {
  await openRecap();
  await swipe('top-card', 40);
  await swipe('top-card', 200, { ending: State.CANCELLED });
  expect(ratings()).toEqual(['none', 'none', 'none']);
  await swipe('top-card', 200);
  await swipe('top-card', -40, { velocityX: -900 });
  expect(ratings()).toEqual(['satisfied', 'regretted', 'none']);
});

test('the deck of all records shows each rating and changes it', async () => {
  await openRecap();
  for (let left = 3; left > 0; left--) await tap('Satisfied');
  expect(screen.getByText('No unrated records')).toBeVisible();
  await tap('Show all records');
  expect(choice('All')).toBeChecked();
  expect(card('Latte, ₩4,500, Yesterday 12:00, Satisfied')).toBeVisible();
  await tap('Regretted');
  expect(card('Taxi')).toBeVisible();

  await tap('Open record');
  await tap(tag('Satisfied'));
  await tap('Save');
  await tap(choice('Unrated'));
  expect(screen.getByText('1 record left')).toBeVisible();
  expect(ratings()).toEqual(['regretted', 'none', 'satisfied']);
});

test('a rating that cannot be written says so, and its card comes back', async () => {
  await openRecap();
  const { room } = phone;
  phone.room = 0;
  await swipe('top-card', 200);
  expect(screen.getByText(/^Not enough space/)).toBeVisible();
  expect(card('Latte')).toBeVisible();
  expect(ratings()).toEqual(['none', 'none', 'none']);

  phone.room = room;
  await tap('Regretted');
  await relaunch();
  expect(ratings()).toEqual(['regretted', 'none', 'none']);
});

test('with only scheduled records there is nothing to look back on', async () => {
  installDiary(diaryOf([record({ at: '2027-02-01' })]));
  await launch('/recap');
  expect(screen.getByText('Nothing to look back on yet')).toBeVisible();
  await addRecord({ amount: '900' });
  expect(card('café, ₩900')).toBeVisible();
});
