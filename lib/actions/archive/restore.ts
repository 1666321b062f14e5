import type { Manifest } from '@/lib/archive/manifest';
import { openBackup, type Backup } from '@/lib/archive/openBackup';
import { checkRoomToUnpack, unpackBackup } from '@/lib/archive/unpackBackup';
import { eachWatched } from '@/lib/archive/watch';
import type { Watch } from '@/lib/basics/progress';
import type { Result } from '@/lib/basics/result';
import type { Revision } from '@/lib/diary/change';
import { TEMP_FOLDER } from '@/lib/diary/files';
import type { ByteReader } from '@/lib/ports/disk';
import type { ChosenFile } from '@/lib/ports/fileExchange';
import type { Services } from '../services';
import { attempt, clearAway } from './attempt';

/** An open backup that waits for the user's answer. Exactly one of the two must be called. */
export type RestoreOffer = {
  manifest: Manifest;
  accept(watch?: Watch): Promise<Result<Revision>>;
  decline(): Promise<void>;
};

/** Until the store's one swap, all that happens outside `folder` is that unused files appear. */
async function swapIn(
  { device, store, files }: Services,
  backup: Backup,
  folder: string,
  watch: Watch,
): Promise<Result<Revision>> {
  let release = (): void => undefined;
  const swapped = await store.replaceAll((current) =>
    attempt('The backup could not be unpacked on this device. Try again.', async () => {
      const { diary, moves } = await unpackBackup(device, backup, current, folder, watch);
      // Letting go clears these away again, unless the diary names them by then.
      release = files.hold(moves.map(({ to }) => to));
      await eachWatched(watch, 'Putting photos in place', moves, ({ from, to }) =>
        device.disk.move(from, to),
      );
      return diary;
    }),
  );
  release();
  return swapped;
}

/** Checks a chosen file's manifest, its limits and the free space. Nothing is unpacked or changed yet. */
export async function offerRestore(services: Services, chosen: ChosenFile): Promise<Result<RestoreOffer>> {
  const { device, files } = services;
  const folder = `${TEMP_FOLDER}/restore-${device.makeId()}`;
  let file: ByteReader | undefined;

  async function close(): Promise<void> {
    file?.close();
    await clearAway(device.disk, folder);
  }

  const offer = await attempt('That file could not be read. Try again.', async (): Promise<RestoreOffer> => {
    // In the keeper's queue, where launch empties the temporary folder.
    file = await files.whileKept(() => chosen.open(`${folder}/backup.zip`));
    const backup = await openBackup(file);
    await checkRoomToUnpack(device.disk, backup);
    return {
      manifest: backup.manifest,
      accept: (watch = {}) => files.whileKept(() => swapIn(services, backup, folder, watch).finally(close)),
      decline: close,
    };
  });
  if (!offer.ok) await close();
  return offer;
}
