import { importPhoto } from '@/lib/actions/importPhoto';
import { device } from '@/lib/device';
import { diaryChunks } from '@/lib/diary/diaryBytes';
import { openServices } from '@/lib/state/openServices';
import { phone, putDocument, readDocument } from '@/test/doubles/phone';
import { valueOf } from './diaries';

/** Starts the app without its screens, on the native adapters and the imaginary phone. */
export async function startServices() {
  return valueOf(await openServices(device)).services;
}

/** Puts a diary, and any files by relative path, on the phone before the app starts. */
export function installDiary(diary, files = new Map()) {
  putDocument('database.json', Buffer.concat(diaryChunks(diary)));
  for (const [path, bytes] of files) putDocument(path, bytes);
}

export const storedDiary = () => JSON.parse(readDocument('database.json'));

export async function takePhoto(services, pick = {}, source = 'camera') {
  phone.picks.push(pick);
  const [image] = valueOf(await device.picker.takePhoto());
  const job = importPhoto(services, image, source);
  return { result: await job.photo, release: job.release };
}

/** Lets all that is queued on promises run. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Fails the disk's nth step from now. After a `stop` every later step fails too, as in a dead process. */
export function breakDiskAt(step, how: 'fault' | 'stop') {
  const trap = { hasSprung: false, lift: () => (phone.beforeDiskStep = () => {}) };
  let steps = 0;
  phone.beforeDiskStep = () => {
    if (steps++ !== step && !(how === 'stop' && trap.hasSprung)) return;
    trap.hasSprung = true;
    throw new Error('I/O error');
  };
  return trap;
}
