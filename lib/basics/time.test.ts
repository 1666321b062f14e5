import { setTimeZone } from '@/test/support/clock';
import { exifDate } from './exifDate';
import { clampedDay, compareInstants, isDay, movedTo, shiftDay, shiftMonth, stampAt, stampOf } from './time';
import { dayLabel } from './timeLabels';

test.each([
  ['Asia/Hong_Kong', '2027-04-28T23:30:00Z', '2027-04-29T07:30:00+08:00'],
  ['America/Mexico_City', '2027-04-11T00:30:00Z', '2027-04-10T18:30:00-06:00'],
  ['America/St_Johns', '2027-01-01T02:00:00Z', '2026-12-31T22:30:00-03:30'],
  ['UTC', '2027-01-01T02:00:00Z', '2027-01-01T02:00:00+00:00'],
])('in %s the day is the local one', (zone, instant, stamp) => {
  setTimeZone(zone);
  expect(stampOf(new Date(instant))).toBe(stamp);
});

test('a chosen day takes the offset of that day', () => {
  setTimeZone('Europe/Oslo');
  expect(stampAt('2027-07-01', '12:00')).toBe('2027-07-01T12:00:00+02:00');
  expect(movedTo('2027-01-07T08:10:00+01:00', '2027-07-01', '08:10')).toBe('2027-07-01T08:10:00+02:00');
});

test('a record from abroad keeps its zone when its time is mended at home', () => {
  setTimeZone('Europe/Oslo');
  expect(movedTo('2027-03-31T20:30:00-06:00', '2027-03-31', '20:45')).toBe('2027-03-31T20:45:00-06:00');
});

test('instants are ordered across zones', () => {
  expect(compareInstants('2027-01-07T20:00:00+01:00', '2027-01-07T18:00:00-05:00')).toBeLessThan(0);
});

test('calendar arithmetic crosses months, years and leap days', () => {
  expect(shiftDay('2027-01-01', -1)).toBe('2026-12-31');
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
  expect([clampedDay('2027-02', 31), clampedDay('2028-02', 31)]).toEqual(['2027-02-28', '2028-02-29']);
  expect(['2027-02-28', '2027-02-29', '0002-01-01', 'soon'].map(isDay)).toEqual([true, false, false, false]);
});

test('days are named from today', () => {
  const labels = ['2027-01-07', '2027-01-06', '2027-01-05', '2026-12-31'].map((day) =>
    dayLabel(day, '2027-01-07'),
  );
  expect(labels).toEqual(['Today', 'Yesterday', 'Tue 5 Jan', 'Thu 31 Dec 2026']);
});

test.each([
  [{ DateTimeOriginal: '2022:08:14 14:12:31', OffsetTimeOriginal: '+03:00' }, '2022-08-14T14:12:31+03:00'],
  [{ DateTimeOriginal: '2022:08:14 14:12:31' }, '2022-08-14T14:12:31+09:00'],
  [{ DateTimeOriginal: '0000:00:00 00:00:00', DateTime: '2024:02:29 07:00:00' }, '2024-02-29T07:00:00+09:00'],
  [{ DateTimeOriginal: '    :  :     :  :  ' }, undefined],
  [{}, undefined],
])('EXIF %j dates a photo %s', (tags, stamp) => {
  expect(exifDate((name) => tags[name])).toBe(stamp);
});
