import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import sirv from 'sirv';
import { launchOptions } from '@/scripts/browser';
import { putDiary } from './browserDisk';
import type { Demo } from './demo/demoDiary';

type OpenBrowser = (contents: Demo, options?: BrowserContextOptions) => Promise<BrowserContext>;

/** Serves the browser build while `task` runs, and lets it open phone-sized browsers that hold a diary. */
export async function withServedApp(task: (openBrowser: OpenBrowser) => Promise<void>): Promise<void> {
  const server = createServer(sirv('dist', { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const usual = { ...launchOptions(), baseURL, viewport: { width: 390, height: 844 } };
  const contexts: BrowserContext[] = [];
  try {
    await task(async ({ diary, files }, options) => {
      // A profile on disk, since a private one keeps its files in memory.
      const context = await chromium.launchPersistentContext('', { ...usual, ...options });
      contexts.push(context);
      await putDiary(context.pages()[0]!, diary, files);
      return context;
    });
  } finally {
    for (const context of contexts) await context.close();
    server.close();
  }
}
