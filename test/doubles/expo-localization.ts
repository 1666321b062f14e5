import { phone } from './phone';

export const Weekday = { SUNDAY: 1, MONDAY: 2 };
export const getLocales = () => [phone.locale];
export const getCalendars = () => [
  { firstWeekday: phone.firstWeekday, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone },
];
