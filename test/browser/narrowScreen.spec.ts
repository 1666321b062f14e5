import { diaryOf } from '@/test/support/diaries';
import { entered } from '@/test/support/entries';
import { expect, test } from './app';

test.use({ viewport: { width: 320, height: 640 } });

for (const expectedLabel of ['3/3', 'Scheduled']) {
  test(`a scheduled instalment row shows “${expectedLabel}” at a width of 320 px`, async ({ app }) => {
    const diary = entered(diaryOf([]), { at: '2027-01-06', name: 'TV', amount: 1_000_000, months: 3 });
    await app.open({ diary });

    await app.tap('Scheduled');

    await expect(app.rows().first().getByText(expectedLabel)).toBeInViewport({ ratio: 1 });
  });
}
