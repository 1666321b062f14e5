import { createDrafts } from '@/lib/actions/drafts';
import { createFileKeeper } from '@/lib/actions/fileKeeper';
import type { Services } from '@/lib/actions/services';
import { firstCurrency } from '@/lib/basics/currencies';
import { success, type Result } from '@/lib/basics/result';
import { isUnfinished } from '@/lib/diary/entry/draft';
import { freshDiary } from '@/lib/diary/settings';
import type { Device } from '@/lib/ports/device';
import type { Condition } from '@/lib/ports/recordStore';
import { draftFile } from '@/lib/store/draftFile';
import { openStore } from '@/lib/store/openStore';

type Opened = { services: Services; recovery: Condition['recovery'] };

/** Opens the diary and the drafts on a device. `onPart` runs between the parts of a long diary. */
export async function openServices(
  device: Device,
  onPart?: (services: Services) => Promise<void>,
): Promise<Result<Opened>> {
  const fresh = freshDiary(firstCurrency(device.locale().currency));
  const opening = openStore(device.disk, fresh, async () => onPart?.(await assembled));
  const draftStore = draftFile(device.disk);
  const assembled: Promise<Services> = draftStore.read().then((stored) => {
    const files = createFileKeeper(device.disk, opening);
    return { device, store: opening.store, files, drafts: createDrafts(stored, draftStore, files) };
  });

  const [services, whole] = await Promise.all([assembled, opening.whole]);
  if (!whole.ok) return whole;
  for (const draft of services.drafts.all()) {
    if (!isUnfinished(services.store.diary(), draft)) await services.drafts.discard(draft.values.id);
  }
  return success({ services, recovery: whole.value.recovery });
}
