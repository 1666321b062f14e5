import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Services } from '@/lib/actions/services';
import { success, type Result } from '@/lib/basics/result';
import { openServices } from '@/lib/state/openServices';
import { nodeDevice } from './nodeDevice';

export function orThrow<T>(result: Result<T>): T {
  if (!result.ok) throw new Error(result.reason);
  return result.value;
}

/** Runs the app, without its screens, on a fresh diary in a folder that is deleted afterwards. */
export async function inTempFolder<T>(task: (services: Services, root: string) => Promise<T>): Promise<T> {
  const root = mkdtempSync(join(tmpdir(), 'spendroll-'));
  try {
    const { services } = orThrow(await openServices(nodeDevice(root)));
    // Waits for the first launch's own save, which must not outlive the folder.
    orThrow(await services.store.change(success));
    return await task(services, root);
  } finally {
    rmSync(root, { recursive: true });
  }
}
