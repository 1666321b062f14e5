import { act } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { phone } from '@/test/doubles/phone';
import {
  button,
  keys,
  launch,
  pass,
  pickDate,
  returnToForeground,
  savedRecords,
  screen,
  tag,
  tap,
} from '@/test/support/screens';

const asset = (time, fields) => ({
  id: `ph://${time}`,
  creationTime: Date.parse(`2027-01-${time}:00+09:00`),
  ...fields,
});
const listed = () => screen.queryAllByLabelText(/^Photo at/).map((cell) => cell.props.accessibilityLabel);

async function openMonday(library) {
  Object.assign(phone.library, library);
  await launch();
  await tap('Add to Mon 4 Jan');
}

test('acceptance check 3: day photo picker', async () => {
  await openMonday({ assets: ['03T23:59', '04T19:30', '04T08:12', '05T00:00'].map((time) => asset(time)) });
  expect(listed()).toEqual(['Photo at 08:12', 'Photo at 19:30']);
  await tap('Photo at 19:30');
  expect(button('Date and time, Mon 4 Jan 19:30')).toBeVisible();

  await keys('13000');
  await tap(tag('meal'));
  await tap('Save');
  expect(savedRecords()).toMatchObject([
    { occurredAt: '2027-01-04T19:30:00+09:00', photoId: expect.any(String) },
  ]);
  expect(listed()).toEqual(['Photo at 08:12', 'Photo at 19:30, already used']);
  await tap('Next day');
  expect(listed()).toEqual(['Photo at 00:00']);
});

test('a day without photos offers text only and an own image, which keep the day', async () => {
  await openMonday({});
  expect(screen.getByText('No photos from this day')).toBeVisible();
  await tap('Text only');
  expect(button('Date and time, Mon 4 Jan 12:00')).toBeVisible();
  await tap('Close');

  phone.picks.push({ exif: { DateTimeOriginal: '2020:05:05 05:05:05' } });
  await tap('Own image');
  expect(button('Enlarge photo')).toBeVisible();
  expect(button('Date and time, Mon 4 Jan 12:00')).toBeVisible();
});

test('denied access says why, leads to settings, and is looked at again on return', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openMonday({ answer: 'denied', assets: [asset('04T08:12')] });
  expect(screen.getByText(/needs it to show the photos/)).toBeVisible();
  expect(button('Choose from the library')).toBeVisible();
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();

  phone.library.access = 'all';
  await returnToForeground();
  expect(listed()).toEqual(['Photo at 08:12']);
});

test('limited access shows the allowed photos, and more once they are chosen', async () => {
  await openMonday({ answer: 'limited', assets: [asset('04T08:12', { isChosen: true }), asset('04T19:30')] });
  expect(listed()).toEqual(['Photo at 08:12']);
  await tap('Choose more');
  expect(phone.library.isChoosing).toBe(true);

  phone.library.assets[1].isChosen = true;
  act(() => phone.library.listeners.forEach((listener) => listener()));
  await pass();
  expect(listed()).toHaveLength(2);
});

test('where the permission cannot be had, the system picker gives the day its time', async () => {
  await openMonday({ access: 'unavailable' });
  phone.picks.push({ exif: { DateTimeOriginal: '2027:01:02 17:48:00' } });
  await tap('Choose from the library');
  expect(button('Date and time, Mon 4 Jan 17:48')).toBeVisible();
});

test('a day of 1,000 photos mounts only the first rows', async () => {
  await openMonday({
    assets: Array.from({ length: 1000 }, (_, index) => asset('04T08:12', { id: `ph://${index}` })),
  });
  expect(listed()).toHaveLength(18);
});

test('"Earlier day…" reaches any day', async () => {
  await launch();
  await tap('Earlier day…');
  await pickDate('Day', new Date(2025, 4, 17, 12));
  await tap('Show its photos');
  expect(screen.getByText('Sat 17 May 2025')).toBeVisible();
});
