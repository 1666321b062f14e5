import { isDay, stampAt, type Stamp } from './time';

const EXIF_DATE = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T]((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d)/;
const EXIF_OFFSET = /^[+-](0\d|1[0-4]):[0-5]\d$/;
const DATE_TAGS = [
  ['DateTimeOriginal', 'OffsetTimeOriginal'],
  ['DateTimeDigitized', 'OffsetTimeDigitized'],
  ['DateTime', 'OffsetTime'],
] as const;

/** The wall clock at which a photo was taken. Cameras that were never set write zeros or blanks. */
export function exifDate(tag: (name: string) => unknown): Stamp | undefined {
  for (const [dateTag, offsetTag] of DATE_TAGS) {
    const [, year, month, date, time] = EXIF_DATE.exec(String(tag(dateTag))) ?? [];
    const day = `${year}-${month}-${date}`;
    if (!time || !isDay(day)) continue;
    const offset = String(tag(offsetTag));
    return EXIF_OFFSET.test(offset) ? `${day}T${time}${offset}` : stampAt(day, time);
  }
  return undefined;
}
