import { createDrafts } from '@/lib/actions/drafts';
import { createFileKeeper } from '@/lib/actions/fileKeeper';
import type { Services } from '@/lib/actions/services';
import { firstCurrency } from '@/lib/basics/currencies';
import { success, type Result } from '@/lib/basics/result';
import { isUnfinished } from '@/lib/diary/entry/draft';
import { freshDiary } from '@/lib/diary/settings';
import type { Device } from '@/lib/ports/device';
import type { OpenedStore } from '@/lib/ports/recordStore';
import { draftFile } from '@/lib/store/draftFile';
import { openStore } from '@/lib/store/openStore';

type Opened = { services: Services; recovery: OpenedStore['recovery'] };

/** Opens the diary and the drafts on a device. */
export async function openServices(device: Device): Promise<Result<Opened>> {
  const draftStore = draftFile(device.disk);
  const [opened, storedDrafts] = await Promise.all([
    openStore(device.disk, () => freshDiary(firstCurrency(device.locale().currency))),
    draftStore.read(),
  ]);
  if (!opened.ok) return opened;

  const { store, recovery } = opened.value;
  const files = createFileKeeper(device.disk, opened.value);
  const drafts = createDrafts(storedDrafts, draftStore, files);
  for (const draft of storedDrafts) {
    if (!isUnfinished(store.diary(), draft)) await drafts.discard(draft.values.id);
  }
  return success({ services: { device, store, files, drafts }, recovery });
}
