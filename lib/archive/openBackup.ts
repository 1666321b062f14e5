import { DATABASE_FILE } from '@/lib/diary/files';
import type { ByteReader } from '@/lib/ports/disk';
import { checkRecordCount } from './backupLimits';
import { MANIFEST_FILE, notABackup, parseManifest, type Manifest } from './manifest';
import { damaged, quoted, Refusal } from './refusal';
import { checkEntry, listZip, unpackEntry, type ZipFiles } from './zipReader';

/** A zip that has every file that its manifest promises, at the promised size. No hash is checked yet. */
export type Backup = { manifest: Manifest; files: ZipFiles };

const WHAT_TO_CHOOSE = 'Choose the .zip file that “Create full backup file” made.';

async function whyNoZip(file: ByteReader): Promise<string> {
  if (file.size === 0) return 'This file is empty. It may not have been copied or downloaded in full.';
  const start = new TextDecoder().decode(await file.read(0, 64));
  if (start.startsWith('PK')) {
    return 'This zip is cut short or damaged. It may not have been copied or downloaded in full.';
  }
  const format = /^\s*\[\s*(\]|\{\s*"date")/.test(start) ? 'JSON' : /^\W*date\W+name/.test(start) && 'CSV';
  if (format) return `This is a ${format} export, which cannot be restored. ${WHAT_TO_CHOOSE}`;
  return `This file is not a zip, so it is not a backup. ${WHAT_TO_CHOOSE}`;
}

/** A backup that was zipped again on a computer may lie inside a folder. */
function besideManifest(files: ZipFiles): ZipFiles {
  const folders = [...files.keys()]
    .filter((path) => path === MANIFEST_FILE || path.endsWith(`/${MANIFEST_FILE}`))
    .map((path) => path.slice(0, -MANIFEST_FILE.length));
  const withDatabase = folders.filter((name) => files.has(name + DATABASE_FILE));
  if (withDatabase.length > 1) throw new Refusal('This zip holds more than one backup. Zip each by itself.');

  const folder = withDatabase[0] ?? folders[0];
  if (folder === undefined) throw notABackup();
  if (folder === '') return files;
  const inside = [...files].filter(([path]) => path.startsWith(folder));
  return new Map(inside.map(([path, entry]) => [path.slice(folder.length), entry]));
}

/** Checks all that can be told from the zip's directory and the manifest. Throws a Refusal. */
export async function openBackup(file: ByteReader): Promise<Backup> {
  const listed = await listZip(file).catch(async (fault: unknown) => {
    throw fault instanceof Refusal ? fault : new Refusal(await whyNoZip(file));
  });
  const files = besideManifest(listed);
  files.forEach((entry, path) => checkEntry(path, entry));

  const manifest = parseManifest(await unpackEntry(MANIFEST_FILE, files.get(MANIFEST_FILE)!));
  checkRecordCount(manifest.counts.records);
  for (const { path, size } of manifest.files) {
    const entry = files.get(path);
    if (!entry) throw damaged(`${quoted(path)} is in its manifest but missing from the zip`);
    if (entry.size !== size) throw damaged(`${quoted(path)} does not have the size that its manifest gives`);
  }
  return { manifest, files };
}
