import type { Manifest } from '@/lib/archive/manifest';
import { openBackup } from '@/lib/archive/openBackup';
import { writeBackup } from '@/lib/archive/writeBackup';
import { writeExport, type ExportFormat } from '@/lib/archive/writeExport';
import type { Watch } from '@/lib/basics/progress';
import type { Result } from '@/lib/basics/result';
import { dayOf, stampOf, timeOf } from '@/lib/basics/time';
import { TEMP_FOLDER } from '@/lib/diary/files';
import type { ByteWriter, Disk } from '@/lib/ports/disk';
import type { Services } from '../services';
import { attempt, clearAway } from './attempt';

export type OutgoingKind = ExportFormat | 'zip';

/** A file that is ready to be handed over. It stays until the next of its kind, or the next launch. */
export type OutgoingFile = { path: string; mimeType: string };
export type CreatedBackup = OutgoingFile & { size: number; manifest: Manifest };

const MIME_TYPES: Record<OutgoingKind, string> = {
  csv: 'text/csv',
  json: 'application/json',
  zip: 'application/zip',
};

function createFile<Made>(
  { device, files }: Services,
  kind: OutgoingKind,
  make: (file: OutgoingFile) => Promise<Made>,
): Promise<Result<Made>> {
  const now = stampOf(device.now());
  const folder = `${TEMP_FOLDER}/${kind}`;
  const name = `spendroll-${kind === 'zip' ? 'backup' : 'export'}-${dayOf(now)}-${timeOf(now).replace(':', '')}.${kind}`;

  async function makeOrLeaveNothing(): Promise<Made> {
    try {
      await device.disk.remove(folder);
      return await make({ path: `${folder}/${name}`, mimeType: MIME_TYPES[kind] });
    } catch (fault) {
      await clearAway(device.disk, folder);
      throw fault;
    }
  }
  // The keeper also waits until a long diary has been read to its end.
  return attempt('The file could not be written. Try again.', () => files.whileKept(makeOrLeaveNothing));
}

async function writeWith(
  disk: Disk,
  path: string,
  write: (output: ByteWriter) => Promise<void>,
): Promise<void> {
  const output = await disk.openWriter(path);
  try {
    await write(output);
  } catch (fault) {
    // Closing a half-written file fails too, and the first fault is the one to report.
    await output.close().catch(() => undefined);
    throw fault;
  }
  await output.close();
}

export function createExport(
  services: Services,
  format: ExportFormat,
  watch: Watch = {},
): Promise<Result<OutgoingFile>> {
  const { device, store } = services;
  return createFile(services, format, async (file) => {
    await writeWith(device.disk, file.path, (output) => writeExport(store.diary(), format, output, watch));
    return file;
  });
}

/** Backs up the diary as it is when the work starts. It can be changed meanwhile. */
export function createBackup(services: Services, watch: Watch = {}): Promise<Result<CreatedBackup>> {
  const { device, store } = services;
  return createFile(services, 'zip', async (file) => {
    await writeWith(device.disk, file.path, (output) => writeBackup(device, store.diary(), output, watch));
    // Opened as a restore would open it, so that a file that would be refused never leaves the app.
    const written = await device.disk.openReader(file.path);
    const { manifest } = await openBackup(written).finally(written.close);
    return { ...file, size: written.size, manifest };
  });
}
