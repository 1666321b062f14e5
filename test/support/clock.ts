import { runInThisContext } from 'node:vm';

/** A Thursday morning in Seoul, where every test starts. */
export const NOW = '2027-01-07T08:10:00+09:00';

export function setTimeZone(zone) {
  // Jest hands tests a copy of process.env, and only the real one moves the clock.
  runInThisContext('process').env.TZ = zone;
}
