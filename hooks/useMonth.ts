import { useMemo } from 'react';
import { monthOf, type Month } from '@/lib/basics/time';
import { useBrowsing } from '@/lib/state/browsing';
import { useLive } from '@/lib/state/live';
import { spendingIn, type MonthSpending } from '@/lib/views/month';
import { useServices } from './useDiary';
import { useDiaryInFront, useInFront, type SeenDiary } from './useSeenDiary';

/** The month and the currency that the user has turned to. */
export function useMonth(): SeenDiary & { spending: MonthSpending } {
  const { diary, now } = useDiaryInFront();
  const { month = monthOf(now), currency } = useInFront(useBrowsing);
  return useMemo(
    () => ({ diary, now, spending: spendingIn(diary, month, now, currency) }),
    [diary, month, now, currency],
  );
}

/** The present month is not pinned, so that an app left open moves on with the date. */
export function turnToMonth(month: Month | undefined): void {
  useBrowsing.setState({ month: month === monthOf(useLive.getState().now) ? undefined : month });
}

export function turnToCurrency(currency: string): void {
  useBrowsing.setState({ currency });
}

/** 0 is Sunday. */
export function useFirstWeekday(): number {
  const { device } = useServices();
  return useMemo(() => device.firstWeekday(), [device]);
}
