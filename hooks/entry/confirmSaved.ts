import type { Undo } from '@/lib/actions/changes';
import { showMoney, type Money } from '@/lib/basics/money';
import { useHandOff } from '@/lib/state/handOff';
import { useLive } from '@/lib/state/live';
import { announce } from '@/lib/state/notices';

/** The tick, the notice with its Undo, and the Timeline's turn to where the record landed. */
export function confirmSaved(saved: Money & { id: string }, undo: Undo): void {
  const { services, moneyStyle } = useLive.getState();
  services.device.tick();
  useHandOff.setState({ landed: services.store.get(saved.id)?.record });
  announce(`Saved ${showMoney(saved, moneyStyle)}`, undo);
}
