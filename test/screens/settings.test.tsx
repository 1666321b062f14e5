import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { device } from '@/lib/device';
import { documentFiles, phone, putDocument } from '@/test/doubles/phone';
import { backupOf, fullDiary, smallDiary } from '@/test/support/backups';
import {
  addRecord,
  button,
  field,
  launch,
  pass,
  savedRecords,
  screen,
  tap,
  type,
} from '@/test/support/screens';
import { installDiary, storedDiary } from '@/test/support/services';
import { jsonIn } from '@/test/support/zips';

let zip, clearMemoryCache;
beforeEach(async () => {
  zip = await backupOf(fullDiary());
  clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockReset().mockResolvedValue(true);
});

async function openSettings({ diary, files } = smallDiary()) {
  installDiary(diary, files);
  await launch('/settings');
}

async function chooseFile(content, details) {
  phone.documentPicks.push({ name: 'backup.zip', content, ...details });
  await tap('Restore from backup file');
}

/** Holds up the next hash, and with it a backup or a restore, until the returned function is called. */
function holdWork() {
  const { sha256 } = device;
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const spy = jest.spyOn(device, 'sha256').mockImplementation((bytes) => resumed.then(() => sha256(bytes)));
  return () => (spy.mockRestore(), resume(), pass());
}

const sharedBytes = () => Buffer.from(phone.files.get(phone.shares.at(-1).uri));
const savedNames = () => savedRecords().map((record) => record.name);

test('the default currency is changed from Settings', async () => {
  await openSettings();
  await tap('Default currency');
  await type('Search', 'nok');
  await tap('NOK');
  expect(storedDiary().settings.defaultCurrency).toBe('NOK');
});

test.each([
  ['CSV', 'text/csv'],
  ['JSON', 'application/json'],
])('Export %s hands the share sheet a file that is still there afterwards', async (format, mimeType) => {
  await openSettings(fullDiary());
  await tap(`Export ${format}`);
  const uri = expect.stringContaining(`/spendroll-export-2027-01-07-0810.${format.toLowerCase()}`);
  expect(phone.shares).toEqual([{ uri, mimeType }]);
  expect(sharedBytes().toString()).toContain('καφές 커피 phở');
  expect(screen.getByText(`${format} file created`)).toBeVisible();
});

test('a backup says what it holds and lacks, and can be shared again', async () => {
  const contents = fullDiary();
  contents.files.delete('photos/latte.jpg');
  await openSettings(contents);
  await tap('Create full backup file');
  expect(screen.getByText('Backup file created')).toBeVisible();
  expect(screen.getByText(/4 records, 2 photos and 1 sticker/)).toBeVisible();
  expect(screen.getByText(/1 image file that was already missing or damaged/)).toBeVisible();
  await tap('Share again');
  expect(phone.shares).toHaveLength(2);
  expect(jsonIn(sharedBytes(), 'database.json')).toEqual(storedDiary());

  phone.shareSheet = { then: (_, reject) => reject(new Error('No activity')) };
  await tap('Share again');
  expect(screen.getByText(/share sheet could not be opened/)).toBeVisible();
});

if (Platform.OS === 'android') {
  test('a backup can be saved to a folder, and is called saved only then', async () => {
    await openSettings();
    await tap('Create full backup file');
    await tap('Save to a folder');
    expect(screen.queryByText('Saved to the folder.')).toBeNull();

    phone.pickedFolder = 'content://storage/Documents';
    await tap('Save to a folder');
    expect(screen.getByText('Saved to the folder.')).toBeVisible();
    const copy = phone.files.get(`${phone.pickedFolder}/spendroll-backup-2027-01-07-0810.zip`);
    expect(sharedBytes().equals(copy)).toBe(true);

    Object.assign(phone, { pickedFolder: 'content://storage/Download', room: 10 });
    await tap('Save to a folder');
    expect(screen.getByText(/^Not enough space/)).toBeVisible();
  });
}

test('low storage during a backup says “Not enough space”', async () => {
  await openSettings();
  phone.room = 1000;
  await tap('Create full backup file');
  expect(screen.getByText(/^Not enough space/)).toBeVisible();
  expect([phone.shares, documentFiles('tmp')]).toEqual([[], []]);
});

test('a backup shows its progress and can be cancelled', async () => {
  await openSettings();
  const resume = holdWork();
  await tap('Create full backup file');
  expect(screen.getByRole('progressbar', { name: 'Copying records' })).toBeVisible();
  expect(button('Restore from backup file')).toBeDisabled();
  await tap('Cancel');
  await resume();
  expect(button('Create full backup file')).toBeEnabled();
  expect([phone.shares, documentFiles('tmp')]).toEqual([[], []]);
});

test('a backup that ends behind another screen is shared on the return to Settings', async () => {
  await openSettings();
  const resume = holdWork();
  await tap('Create full backup file');
  await tap(field('Spending'));
  await resume();
  expect(phone.shares).toEqual([]);
  await tap(field('Settings'));
  expect(phone.shares).toHaveLength(1);
});

test('“No records yet” restores a zip of unknown type and size, and touches only its own copy', async () => {
  await launch();
  await chooseFile(zip, { name: 'download', mimeType: 'application/octet-stream', size: null });
  expect(screen.getByText(/Thu 7 Jan at 08:10 and holds 4 records, 2 photos and 1 sticker/)).toBeVisible();
  expect(screen.getByText(/will be replaced/)).toBeVisible();
  await tap('Replace');
  expect(button('Latte')).toBeVisible();
  expect(screen.getByText('Restored 4 records')).toBeVisible();
  expect(clearMemoryCache).toHaveBeenCalled();
  const outside = [...phone.files.keys()].filter((uri) => !uri.startsWith(phone.documents));
  expect(outside).toEqual(Platform.OS === 'android' ? ['content://downloads/download'] : []);
  expect([documentFiles('tmp'), phone.openHandles]).toEqual([[], 0]);
});

test('a restore ends Undo', async () => {
  await launch();
  await addRecord({ amount: '100' });
  await tap(field('Settings'));
  expect(screen.getByText('Undo')).toBeVisible();
  await chooseFile(zip);
  const resume = holdWork();
  await tap('Replace');
  expect(screen.queryByText('Undo')).toBeNull();
  await resume();
});

test('cancelling the picker, the question or the work changes nothing', async () => {
  await openSettings();
  await tap('Restore from backup file');
  await chooseFile(zip);
  await tap('Cancel');
  await chooseFile(zip);
  const resume = holdWork();
  await tap('Replace');
  expect(screen.getByRole('progressbar')).toBeVisible();
  await tap('Cancel');
  await resume();
  expect(screen.queryByText('Cancel')).toBeNull();
  expect([savedNames(), documentFiles('tmp'), phone.openHandles]).toEqual([['old'], [], 0]);
});

test('a double tap opens one picker', async () => {
  await openSettings();
  let pick;
  phone.documentPicks.push(new Promise((resolve) => (pick = resolve)));
  await tap('Restore from backup file');
  await tap('Restore from backup file');
  expect(screen.queryByRole('alert')).toBeNull();
  pick({ name: 'backup.zip', content: zip });
  await pass();
  expect(button('Replace')).toBeVisible();
});

test('a truncated file shows its cause, and another can then be chosen', async () => {
  await openSettings();
  await chooseFile(zip.subarray(0, 2000));
  expect(screen.getByText(/cut short/)).toBeVisible();
  expect(savedNames()).toEqual(['old']);
  await tap('Close');
  await chooseFile(zip);
  await tap('Replace');
  expect(savedNames()).toContain('Latte');
});

test('launch clears what an interrupted restore left', async () => {
  putDocument('tmp/left', 'over');
  await openSettings();
  expect(documentFiles('tmp')).toEqual([]);
});

test('About says what stays on the device, iCloud included', async () => {
  await openSettings();
  await tap('About');
  expect(screen.getByText(/iCloud backup can include the diary/)).toBeVisible();
});
