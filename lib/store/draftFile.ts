import type { Draft } from '@/lib/diary/entry/draft';
import { SCHEMA_VERSION } from '@/lib/diary/shape';
import type { Disk } from '@/lib/ports/disk';
import type { DraftStore } from '@/lib/ports/draftStore';
import { generationsOf, writeSwapped } from './swappedFile';

// Apart from the diary, because it is written at every key.
const DRAFTS_FILE = 'drafts.json';

/** An older copy of the file may name a photo that has been cleared away since. */
async function withoutLostPhoto(disk: Disk, draft: Draft): Promise<Draft> {
  const { photo, ...values } = draft.values;
  return photo && (await disk.size(photo.filePath)) === null ? { ...draft, values } : draft;
}

export function draftFile(disk: Disk): DraftStore {
  return {
    async read() {
      const names = await disk.list('');
      for (const path of generationsOf(DRAFTS_FILE).filter((name) => names.includes(name))) {
        try {
          const { drafts } = JSON.parse(await disk.readText(path)) as { drafts: Draft[] };
          return await Promise.all(drafts.map((draft) => withoutLostPhoto(disk, draft)));
        } catch {
          // Cut short by a stop; an older copy may be whole.
        }
      }
      return [];
    },
    write(drafts) {
      const content = JSON.stringify({ schemaVersion: SCHEMA_VERSION, drafts });
      return writeSwapped(disk, DRAFTS_FILE, [new TextEncoder().encode(content)]);
    },
  };
}
