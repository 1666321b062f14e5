// Makes the README's picture from the demo diary.
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { demoDiary } from './demo/demoDiary';
import { withServedApp } from './servedApp';

const NOW = '2027-01-21T20:40:00+09:00';
const [WIDTH, HEIGHT, GAP] = [390, 844, 16];

const tap = (page: Page, name: string): Promise<void> => page.getByRole('button', { name }).first().click();

const SHOTS: { path: string; colorScheme: 'light' | 'dark'; control?: string }[] = [
  { path: '/', colorScheme: 'light' },
  { path: '/', colorScheme: 'light', control: 'Same again: Latte' },
  { path: '/', colorScheme: 'dark', control: 'Show tags' },
  { path: '/calendar', colorScheme: 'light' },
  { path: '/dashboard', colorScheme: 'dark' },
];

void withServedApp(async (openBrowser) => {
  const demo = await demoDiary({ records: 200, perDay: 3, oneOffs: 0, seed: 114, now: NOW });
  const page = await (await openBrowser(demo, { locale: 'en-US', timezoneId: 'Asia/Seoul' })).newPage();
  await page.clock.setSystemTime(new Date(NOW));
  const screens = [];
  for (const [index, { path, colorScheme, control }] of SHOTS.entries()) {
    await page.emulateMedia({ colorScheme });
    await page.goto(path);
    if (control) await tap(page, control);
    await page.waitForTimeout(1_500);
    screens.push({ input: await page.screenshot(), left: GAP + index * (WIDTH + GAP), top: GAP });
  }
  const size = { width: GAP + SHOTS.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#CBD2DA' } })
    .composite(screens)
    .png({ palette: true })
    .toFile('docs/screens.png');
});
