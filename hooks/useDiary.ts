import { useCallback } from 'react';
import { changeDiary } from '@/lib/actions/changes';
import type { Services } from '@/lib/actions/services';
import { showMoney, type Money, type MoneyStyle } from '@/lib/basics/money';
import type { Result } from '@/lib/basics/result';
import { dayOf, type Day, type Stamp } from '@/lib/basics/time';
import type { Moment, Revision } from '@/lib/diary/change';
import { isScheduled, photoOf } from '@/lib/diary/records';
import type { Diary, DiaryRecord, Photo, Tag } from '@/lib/diary/shape';
import { useLive } from '@/lib/state/live';
import { announce } from '@/lib/state/notices';

/** For other hooks; a component gets at the device only through one of those. */
export function useServices(): Services {
  return useLive((live) => live.services);
}

/** The whole diary: the caller is redrawn at every change. */
export function useDiary(): Diary {
  return useLive((live) => live.diary);
}

/** A part of the diary. `select` must return a stored value or a primitive, not a new object. */
export function useDiaryPart<Part>(select: (diary: Diary) => Part): Part {
  return useLive((live) => select(live.diary));
}

export function useTags(): readonly Tag[] {
  return useDiaryPart((diary) => diary.tags);
}

export function usePhotoOf(record: DiaryRecord): Photo | undefined {
  return useDiaryPart((diary) => photoOf(diary, record));
}

export function useNow(): Stamp {
  return useLive((live) => live.now);
}

export function useToday(): Day {
  return useLive((live) => dayOf(live.now));
}

export function useIsScheduled(record: Pick<DiaryRecord, 'occurredAt'>): boolean {
  return useLive((live) => isScheduled(record, live.now));
}

export function useMoneyStyle(): MoneyStyle {
  return useLive((live) => live.moneyStyle);
}

export function useShowMoney(): (money: Money) => string {
  const style = useMoneyStyle();
  return useCallback((money: Money) => showMoney(money, style), [style]);
}

type SaveChange = (change: (diary: Diary, moment: Moment) => Result<Diary>) => Promise<Result<Revision>>;

/** Saves a pure change. A failure carries words for the user, and nothing has changed. */
export function useChange(): SaveChange {
  const services = useServices();
  return useCallback(
    (change) => changeDiary(services, (diary) => change(diary, services.device)),
    [services],
  );
}

/** As `useChange`, for a control that has no place of its own for an error: a failure becomes a notice. */
export function useChangeOrSay(): (...change: Parameters<SaveChange>) => void {
  const save = useChange();
  return useCallback(
    (change) => void save(change).then((saved) => saved.ok || announce(saved.reason)),
    [save],
  );
}
