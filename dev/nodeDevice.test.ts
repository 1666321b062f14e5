import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openServices } from '@/lib/state/openServices';
import { DISK_CASES } from '@/test/contracts/disk';
import { record, valueOf } from '@/test/support/diaries';
import { nodeDevice, nodeDisk } from './nodeDevice';

let root;
beforeEach(() => (root = mkdtempSync(join(tmpdir(), 'spendroll-'))));
afterEach(() => rmSync(root, { recursive: true }));

test.each(DISK_CASES)('a real folder $name', async ({ run, expected }) => {
  expect(await run(nodeDisk(root))).toEqual(expected);
});

test('a diary saved in a real folder opens again', async () => {
  const open = async () => valueOf(await openServices(nodeDevice(root))).services.store;
  const latte = record({ name: 'Latte' });
  await (await open()).save({ record: latte });
  expect((await open()).list()).toEqual([latte]);
});
