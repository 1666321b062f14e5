import type { Page } from '@playwright/test';
import { diaryChunks } from '@/lib/diary/diaryBytes';
import { DATABASE_FILE } from '@/lib/diary/files';
import type { Diary } from '@/lib/diary/shape';

type Files = ReadonlyMap<string, Uint8Array>;

/** Writes files into the browser's storage for the app's address, from a page on which the app is not running. */
export async function putFiles(page: Page, files: Files): Promise<void> {
  const contents = [...new Set(files.values())];
  await page.route('**/seed/*', (route) => {
    const content = contents[Number(route.request().url().split('/').at(-1))];
    return route.fulfill(
      content
        ? { body: Buffer.from(content) }
        : { contentType: 'text/html', body: '<link rel="icon" href="data:,">' },
    );
  });
  await page.goto('/seed/page');
  await page.evaluate(
    async (entries) => {
      const blobs: Blob[] = [];
      for (const { names, content } of entries) {
        let folder = await navigator.storage.getDirectory();
        for (const name of names.slice(0, -1))
          folder = await folder.getDirectoryHandle(name, { create: true });
        const stream = await (await folder.getFileHandle(names.at(-1)!, { create: true })).createWritable();
        await stream.write((blobs[content] ??= await (await fetch(`/seed/${content}`)).blob()));
        await stream.close();
      }
    },
    [...files].map(([path, bytes]) => ({ names: path.split('/'), content: contents.indexOf(bytes) })),
  );
  await page.unroute('**/seed/*');
}

export function putDiary(page: Page, diary: Diary, files: Files = new Map()): Promise<void> {
  return putFiles(page, new Map([...files, [DATABASE_FILE, Buffer.concat(diaryChunks(diary))]]));
}
