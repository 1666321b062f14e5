import type { Diary, DiaryRecord } from './shape';

/** By identity, which is enough because a change shares whatever it leaves alone. */
export function onlyIn<Item>(these: readonly Item[], others: readonly Item[]): readonly Item[] {
  if (these === others) return [];
  if (these.length === 0 || others.length === 0) return these;
  const shared = new Set(others);
  return these.filter((item) => !shared.has(item));
}

type RecordDifference = { removed: readonly DiaryRecord[]; added: readonly DiaryRecord[] };

/** An edited record is on both sides. Only the months that differ are read. */
export function recordDifference(before: Diary['months'], after: Diary['months']): RecordDifference {
  const old = onlyIn(before, after).flatMap((page) => page.records);
  const current = onlyIn(after, before).flatMap((page) => page.records);
  return { removed: onlyIn(old, current), added: onlyIn(current, old) };
}
