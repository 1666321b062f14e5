import { NoSpaceError } from '@/lib/basics/faults';
import { DISK_CASES } from '@/test/contracts/disk';
import { phone } from '@/test/doubles/phone';
import { disk } from './disk';

afterEach(() => expect(phone.openHandles).toBe(0));

test.each(DISK_CASES)('the phone’s disk $name', async ({ run, expected }) => {
  expect(await run(disk)).toEqual(expected);
});

test('a write that cannot fit is refused before it starts', async () => {
  phone.room = 1000;
  await expect(disk.write('file', [new Uint8Array(10)])).rejects.toThrow(NoSpaceError);
  expect(await disk.size('file')).toBeNull();
});

test('a disk that fills up in mid-write is recognised, in whatever language it says so', async () => {
  phone.beforeDiskStep = (step) => step === 'write' && (phone.room = 0);
  await expect(disk.write('file', [new Uint8Array(10)])).rejects.toThrow(NoSpaceError);
});

test('unknown free space does not stop a write', async () => {
  phone.reportedRoom = null;
  await disk.write('file', [new Uint8Array(10)]);
  expect([await disk.size('file'), await disk.freeSpace()]).toEqual([10, null]);
});
