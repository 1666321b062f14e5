import * as v from 'valibot';
import { SCHEMA_VERSION } from '@/lib/diary/shape';
import { flawIn, sha256, stamp, whole } from './fields';
import { damaged, Refusal } from './refusal';

export const MANIFEST_FILE = 'manifest.json';
export const APP_NAME = 'spendroll';

const manifestSchema = v.object({
  app: v.literal(APP_NAME),
  schemaVersion: v.literal(SCHEMA_VERSION),
  createdAt: stamp,
  counts: v.object({ records: whole(0), photos: whole(0), stickers: whole(0) }),
  files: v.array(v.object({ path: v.string(), size: whole(0), sha256 })),
  /** Images that the diary names, and that were already lost when the backup was made. */
  lost: v.array(v.object({ path: v.string(), reason: v.picklist(['missing', 'damaged']) })),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

export function notABackup(): Refusal {
  return new Refusal(`This zip is not a Spendroll backup: it has no ${MANIFEST_FILE} made by Spendroll.`);
}

export function parseJson(path: string, bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw damaged(`${path} is not valid JSON`);
  }
}

/** Comes before any other check, since a newer version may have changed all the rest. */
export function checkVersion(document: unknown): void {
  if (v.is(v.object({ schemaVersion: whole(SCHEMA_VERSION + 1) }), document)) {
    throw new Refusal('This backup was made by a newer version of Spendroll. Update the app to restore it.');
  }
}

export function parseManifest(bytes: Uint8Array): Manifest {
  const document = parseJson(MANIFEST_FILE, bytes);
  if (!v.is(v.pick(manifestSchema, ['app']), document)) throw notABackup();
  checkVersion(document);
  const flaw = flawIn(manifestSchema, document);
  if (flaw) throw damaged(`in ${MANIFEST_FILE}, ${flaw}`);
  return document as Manifest;
}
