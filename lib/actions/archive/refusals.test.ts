import { zipSync } from 'fflate';
import { documentFiles, phone } from '@/test/doubles/phone';
import {
  backupOf,
  documentBytes,
  fullDiary,
  offer,
  restore,
  smallDiary,
  startWith,
  wholeOf,
  wholeOnPhone,
} from '@/test/support/backups';
import { valueOf } from '@/test/support/diaries';
import { rezipped, withDatabase, withDeclared, withManifest } from '@/test/support/zips';
import { createExport } from '.';

let zip;
beforeEach(async () => (zip = await backupOf(fullDiary())));

/** Why the file is refused, having made sure that nothing on the phone has changed. */
async function refusalOf(file, attempt = restore) {
  const old = smallDiary();
  const services = await startWith(old);
  const paths = documentFiles();
  const { reason } = await attempt(services, file);
  expect([wholeOnPhone(services), documentFiles(), phone.openHandles]).toEqual([wholeOf(old), paths, 0]);
  return reason;
}

const bytes = (text) => Buffer.from(text);
const withFile = (path, content = 'x') => rezipped(zip, (files) => ({ ...files, [path]: bytes(content) }));
const withoutFile = (path) => rezipped(zip, (files) => void delete files[path]);
const exported = async (format, contents) =>
  documentBytes(valueOf(await createExport(await startWith(contents), format)).path);

/** The three records that end a ZIP64 file, which are all that is read of one with too many entries. */
function zip64Ending(entries) {
  const ending = Buffer.alloc(98);
  ending.write('PK\x06\x06');
  ending.writeUInt32LE(entries, 32);
  ending.write('PK\x06\x07', 56);
  ending.write('PK\x05\x06', 76);
  return ending.fill(0xff, 84, 96);
}

test.each([
  ['an empty file', () => bytes(''), 'This file is empty'],
  ['a truncated file', () => zip.subarray(0, -10), 'cut short'],
  ['a photo', () => bytes('\xff\xd8\xff\xe0 JFIF'), 'not a zip'],
  ['a CSV export', () => exported('csv', fullDiary()), 'This is a CSV export'],
  ['a JSON export', () => exported('json', fullDiary()), 'This is a JSON export'],
  ['an empty JSON export', () => exported('json'), 'This is a JSON export'],
  ['another app’s zip', () => zipSync({ 'data.db': bytes('x') }), 'not a Spendroll backup'],
  [
    'another app’s manifest',
    () => withFile('manifest.json', '{"schemaVersion":7}'),
    'not a Spendroll backup',
  ],
  ['a backup without its manifest', () => withoutFile('manifest.json'), 'it has no manifest.json'],
  ['a cut manifest', () => withFile('manifest.json', '{"app":'), 'manifest.json is not valid JSON'],
  [
    'a manifest without its list',
    () => withManifest(zip, (manifest) => delete manifest.files),
    'in manifest.json, files is missing',
  ],
  [
    'two backups in one zip',
    () => rezipped(zip, (files) => ({ old: files, new: files })),
    'more than one backup',
  ],
  [
    'a newer version',
    () => withFile('manifest.json', '{"app":"spendroll","schemaVersion":2}'),
    'newer version',
  ],
  [
    'a promised photo that is absent',
    () => withoutFile('photos/latte.jpg'),
    '“photos/latte.jpg” is in its manifest but missing',
  ],
  [
    'an absent database',
    () => withoutFile('database.json'),
    '“database.json” is in its manifest but missing',
  ],
  [
    'a photo of another size',
    () => withFile('photos/latte.jpg'),
    '“photos/latte.jpg” does not have the size',
  ],
  ...['../x.jpg', 'photos/../../x.jpg', '..\\x.jpg', '/x.jpg', 'C:\\x.jpg'].map((path) => [
    `the path ${path}`,
    () => withFile(path),
    'a path that leaves the app’s folders',
  ]),
  ['a password', () => withDeclared(rezipped(zip), 'manifest.json', 'flags', 1), 'has a password'],
  ['LZMA', () => withDeclared(zip, 'manifest.json', 'method', 14), 'compressed in an unusual way'],
  [
    'a database past the limit',
    () => withDeclared(rezipped(zip), 'database.json', 'size', 200_000_001),
    '“database.json” is larger than the 200 MB',
  ],
  [
    'a photo past the limit',
    () => withDeclared(rezipped(zip), 'photos/latte.jpg', 'size', 100_000_001),
    '“photos/latte.jpg” is larger than the 100 MB',
  ],
  ['too many entries', () => zip64Ending(500_001), 'at most 500,000 files'],
  [
    'too many records',
    () => withManifest(zip, ({ counts }) => (counts.records = 200_001)),
    'at most 200,000 records',
  ],
])('%s is refused before the question is asked', async (_, make, words) => {
  expect(await refusalOf(await make(), offer)).toContain(words);
});

const flippedIn = (text) => Buffer.from(zip).fill('#', zip.indexOf(text), zip.indexOf(text) + 1);

test.each([
  [
    'a flipped byte in a photo',
    () => flippedIn('pixels of photos/latte.jpg'),
    '“photos/latte.jpg” has changed',
  ],
  ['a flipped byte in a record', () => flippedIn('Latte'), '“database.json” has changed'],
  [
    'a deflated file that lies about its size',
    () => withDeclared(withFile('photos/latte.jpg', '0'.repeat(1e6)), 'photos/latte.jpg', 'size', 26),
    '“photos/latte.jpg” cannot be unpacked',
  ],
  [
    'a manifest that omits the database',
    () => withManifest(zip, ({ files }) => files.shift()),
    'its manifest lacks database.json',
  ],
  [
    'a manifest that omits a sticker',
    () => withManifest(zip, ({ files }) => files.pop()),
    'disagree about “stickers/star.png”',
  ],
  [
    'a manifest that miscounts',
    () => withManifest(zip, ({ counts }) => counts.records++),
    'does not hold as many records',
  ],
])('%s is refused while unpacking', async (_, make, words) => {
  expect(await refusalOf(make())).toContain(words);
});

const RECORD = 'months.0.records.0';
const PHOTO = 'months.0.photos.0';
const twice = (list) => [list[0], ...list];

test.each([
  ['schemaVersion', 2, 'newer version'],
  ['settings', undefined, 'settings is missing'],
  ['settings.defaultCurrency', 'ABC', 'is not a known currency'],
  ['tags', twice, 'the tag “meal” appears twice'],
  ['tags.0.name', ' Café', 'the tag name “purpose: café” appears twice'],
  ['tags.0.name', 'a;b', 'tags.0.name has a value that it cannot have'],
  ['stickerPacks', [], 'the sticker pack “pack” is used but does not exist'],
  ['stickers', [], 'the sticker “star” is used but does not exist'],
  ['stickers.0.filePath', 'database.json', 'is not the path of an image inside stickers/'],
  ['instalments', [], 'is a payment of no plan'],
  ['instalments.0.total', 9000, 'the instalment plan “plan” does not agree with its payments'],
  ['instalments.0.splitShare', 2000, 'does not agree with its payments'],
  ['instalments.0.currency', 'NOK', 'does not agree with its payments'],
  ['instalments.0.startMonth', '2027-01', 'does not agree with its payments'],
  [`${RECORD}.parentId`, 'plan', 'is in a plan but is no payment'],
  ['recurring.0.tagIds', ['gone'], 'the tag “gone” is used but does not exist'],
  ['recurring.0.lastGenerated', '2026-13', 'is not a month'],
  ['recurring.0.splitShare', 901, 'has a share above its amount'],
  ['balances', twice, 'the balance “bank NOK” appears twice'],
  ['months', (pages) => pages.toReversed(), 'is out of order'],
  ['months', twice, 'the month “2027-01” appears twice'],
  ['months.0', null, 'months.0 has a value that it cannot have'],
  ['months.0.records', [], 'months.0.records is empty'],
  ['months.0.records', twice, 'appears twice'],
  ['months.0.records', (records) => records.toReversed(), 'is out of order'],
  ['months.0.records', () => Array(200_001).fill(0), 'at most 200,000 records'],
  [`${RECORD}.colour`, 'blue', `${RECORD}.colour is not a known field`],
  [`${RECORD}.amount`, 45.5, 'is not a whole number from 1'],
  [`${RECORD}.amount`, 0, 'is not a whole number from 1'],
  [`${RECORD}.amount`, '4500', 'has a value that it cannot have'],
  [`${RECORD}.currency`, 'krw', `${RECORD}.currency is not a known currency`],
  [`${RECORD}.name`, () => 'x'.repeat(101), 'name is longer than 100 characters'],
  [`${RECORD}.memo`, () => 'x'.repeat(2001), 'memo is longer than 2,000 characters'],
  [`${RECORD}.occurredAt`, '2027-01-06T12:00:00Z', 'is not a date and time'],
  [`${RECORD}.occurredAt`, '2027-02-29T12:00:00+09:00', 'is not a date and time'],
  [`${RECORD}.occurredAt`, '2027-02-28T12:00:00+09:00', 'is filed under the wrong month'],
  [`${RECORD}.splitShare`, 4501, 'has a share above its amount'],
  [`${RECORD}.reimbursed`, 4501, 'has more paid back than its share'],
  [`${RECORD}.tagIds`, twice, 'the tag “cafe” appears twice'],
  [`${RECORD}.photoId`, 'gone', 'the photo “gone” is used but does not exist'],
  [`${RECORD}.photoId`, 'again', 'the photo “again” appears twice'],
  [`${PHOTO}.filePath`, 'photos/../../x.jpg', 'is not the path of an image inside photos/'],
  [`${PHOTO}.sha256`, () => '0'.repeat(64), 'stands for two different images'],
  [`${PHOTO}.placements.0.x`, 1.5, 'x has a value that it cannot have'],
  [`${PHOTO}.placements.0.photoId`, 'again', 'has a sticker of another photo'],
])('a database with %s set to %p is refused: %s', async (path, value, words) => {
  const keys = path.split('.');
  const field = keys.pop();
  const file = withDatabase(zip, (diary) => {
    const owner = keys.reduce((part, key) => part[key], diary);
    owner[field] = typeof value === 'function' ? value(owner[field]) : value;
  });
  expect(await refusalOf(file)).toContain(words);
});
