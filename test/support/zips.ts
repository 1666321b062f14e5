import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import { unzipSync, zipSync } from 'fflate';
import { fromBuffer } from 'yauzl';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
export const jsonIn = (zip, path) => JSON.parse(Buffer.from(unzipSync(zip)[path]));

/** The zip unpacked and zipped again. `edit` changes the files in place, or returns others. */
export function rezipped(zip, edit = () => {}, level = 6) {
  const files = unzipSync(zip);
  return Buffer.from(zipSync(edit(files) ?? files, { level }));
}

function editJson(files, path, edit) {
  const document = JSON.parse(Buffer.from(files[path]));
  edit(document);
  files[path] = Buffer.from(JSON.stringify(document));
}

export const withManifest = (zip, edit) => rezipped(zip, (files) => editJson(files, 'manifest.json', edit));

/** A backup whose database.json is edited, and whose manifest vouches for the edited file. */
export function withDatabase(zip, edit) {
  return rezipped(zip, (files) => {
    editJson(files, 'database.json', edit);
    const bytes = files['database.json'];
    editJson(files, 'manifest.json', (manifest) =>
      Object.assign(manifest.files[0], { size: bytes.length, sha256: sha256(bytes) }),
    );
  });
}

const DIRECTORY_FIELDS = { flags: [8, 2], method: [10, 2], size: [24, 4] };

/** A zip whose directory says something else about one file. */
export function withDeclared(zip, path, field, value) {
  const copy = Buffer.from(zip);
  const [offset, width] = DIRECTORY_FIELDS[field];
  copy.writeUIntLE(value, copy.lastIndexOf(path) - 46 + offset, width);
  return copy;
}

/** Each entry's hash as yauzl reads it. The app uses that library for nothing. */
export async function readIndependently(zip) {
  const archive = await promisify(fromBuffer)(zip, {});
  const entries = [];
  await once(
    archive.on('entry', (entry) => entries.push(entry)),
    'end',
  );
  const hashes = {};
  for (const entry of entries) {
    const bytes = await buffer(await promisify(archive.openReadStream).call(archive, entry));
    expect(crc32(bytes)).toBe(entry.crc32);
    hashes[entry.fileName] = sha256(bytes);
  }
  return hashes;
}
