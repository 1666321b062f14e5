import { compareText } from './text';

/** A wall clock with its offset: "2027-01-07T08:10:00+09:00". Its day is read from the text. */
export type Stamp = string;
/** "2027-01-07". */
export type Day = string;
/** "2027-01". */
export type Month = string;

const DAY_MS = 86_400_000;

const twoDigits = (value: number): string => String(value).padStart(2, '0');
const utcMidnight = (day: Day): number => Date.parse(`${day}T00:00:00Z`);
const utcDay = (epochMs: number): Day => new Date(epochMs).toISOString().slice(0, 10);

export const dayOf = (stamp: Stamp): Day => stamp.slice(0, 10);
export const monthOf = (stampOrDay: Stamp | Day): Month => stampOrDay.slice(0, 7);
export const dayOfMonth = (stampOrDay: Stamp | Day): number => Number(stampOrDay.slice(8, 10));
/** "08:10". */
export const timeOf = (stamp: Stamp): string => stamp.slice(11, 16);
const offsetOf = (stamp: Stamp): string => stamp.slice(19);

/** An instant on the device's wall clock. */
export function stampOf(date: Date): Stamp {
  const east = -Math.round(date.getTimezoneOffset());
  const wallClock = new Date(date.getTime() + east * 60_000).toISOString().slice(0, 19);
  const minutes = Math.abs(east);
  return `${wallClock}${east < 0 ? '-' : '+'}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** A day and a time ("08:10" or "08:10:30") in the device's zone. */
export function localDate(day: Day, time: string = '00:00'): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hours, minutes, seconds);
}

/** That very wall clock, with the offset that the device's zone has then. */
export function stampAt(day: Day, time: string): Stamp {
  return `${day}T${time.padEnd(8, ':00')}${offsetOf(stampOf(localDate(day, time)))}`;
}

/** Another wall clock for the same event. One that took place in another zone stays in it. */
export function movedTo(stamp: Stamp, day: Day, time: string): Stamp {
  const moved = stampAt(day, time);
  return stampOf(new Date(stamp)) === stamp ? moved : moved.slice(0, 19) + offsetOf(stamp);
}

/** A real date from 1900 to 2199; a half-typed year is not one. */
export function isDay(text: string): boolean {
  const midnight = /^(19|20|21)\d\d-\d\d-\d\d$/.test(text) ? utcMidnight(text) : NaN;
  return !Number.isNaN(midnight) && utcDay(midnight) === text;
}

export function shiftDay(day: Day, days: number): Day {
  return utcDay(utcMidnight(day) + days * DAY_MS);
}

export function shiftMonth(month: Month, months: number): Month {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1 + months;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

export function daysIn(month: Month): number {
  return dayOfMonth(shiftDay(`${shiftMonth(month, 1)}-01`, -1));
}

export function everyDayOf(month: Month): Day[] {
  return Array.from({ length: daysIn(month) }, (_, index) => `${month}-${twoDigits(index + 1)}`);
}

/** That day of the month, or the last day of a shorter month. */
export function clampedDay(month: Month, day: number): Day {
  return `${month}-${twoDigits(Math.min(day, daysIn(month)))}`;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(utcMidnight(day)).getUTCDay();
}

/** Orders by the moment itself, wherever each clock was. Text decides when the offsets agree. */
export function compareInstants(a: Stamp, b: Stamp): number {
  return a.endsWith(offsetOf(b)) ? compareText(a, b) : Date.parse(a) - Date.parse(b);
}
