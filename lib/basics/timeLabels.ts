import { format } from 'date-fns/format';
import { dayOf, localDate, shiftDay, timeOf, type Day, type Month, type Stamp } from './time';

/** "Tue 5 Jan", with the year when it is not this one. */
export function dateLabel(day: Day, today: Day): string {
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return format(localDate(day, '12:00'), isThisYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "Today", "Yesterday" or the date. */
export function dayLabel(day: Day, today: Day): string {
  if (day === today) return 'Today';
  return day === shiftDay(today, -1) ? 'Yesterday' : dateLabel(day, today);
}

/** "Today 08:10". */
export function stampLabel(stamp: Stamp, today: Day): string {
  return `${dayLabel(dayOf(stamp), today)} ${timeOf(stamp)}`;
}

/** "January 2027". */
export function monthLabel(month: Month): string {
  return format(localDate(`${month}-15`), 'MMMM yyyy');
}

/** "Tuesday, January 5", for a screen reader. */
export function spokenDate(day: Day): string {
  return format(localDate(day, '12:00'), 'EEEE, MMMM d');
}
