import { create } from 'zustand';
import type { Services } from '@/lib/actions/services';
import type { MoneyStyle } from '@/lib/basics/money';
import { stampOf, type Stamp } from '@/lib/basics/time';
import type { Diary } from '@/lib/diary/shape';

type Live = { services: Services; diary: Diary; now: Stamp; moneyStyle: MoneyStyle };

/** What the screens read. No screen is mounted until `publish` has filled it. */
export const useLive = create<Live>(() => ({}) as Live);

/** Shows the store's diary. The time moves with it, or a record just saved would look scheduled. */
export function publish(services: Services): void {
  const diary = services.store.diary();
  const { defaultCurrency } = diary.settings;
  useLive.setState((shown) => ({
    services,
    diary,
    now: stampOf(services.device.now()),
    moneyStyle:
      shown.services === services && shown.moneyStyle.defaultCurrency === defaultCurrency
        ? shown.moneyStyle
        : { ...services.device.locale(), defaultCurrency },
  }));
}
