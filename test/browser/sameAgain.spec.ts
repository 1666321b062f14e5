import { diaryOf, record } from '@/test/support/diaries';
import { expect, expectPicture, test } from './app';
import { jpegFile } from './photos';

const twoLattes = () => diaryOf([record({ name: 'Latte' }), record({ name: 'Latte' })]);

test('acceptance check 6: same again', async ({ app }) => {
  await app.open();
  await app.addRecord({ amount: '4300', name: 'latte', photo: await jpegFile() });
  await app.addRecord({ amount: '4500', name: 'Latte' });
  await app.tap('Same again: Latte');
  await expect(app.text('Same again · 2 times · last ₩4,500')).toBeVisible();
  await expect(app.field('Amount')).toHaveValue('₩4,500');
  await expect(app.field('Name')).toHaveValue('Latte');
  await expect(app.tag('café')).toBeChecked();
  await expectPicture(app.button('Enlarge photo'));
});

test('the same again, held, takes one gesture', async ({ app }) => {
  await app.open({ diary: twoLattes() });
  await app.hold('Same again: Latte');
  await expect(app.day('2027-01-07')).toContainText('₩4,500');
  expect(app.gestures).toBe(1);
  await app.tap('Undo');
  await expect(app.rows()).toHaveCount(2);
});

test('the same again at a new price takes two gestures', async ({ app, page }) => {
  await app.open({ diary: twoLattes() });
  await app.tap('Same again: Latte');
  await expect(app.field('Amount')).toBeFocused();
  await page.keyboard.type('4800');
  await app.save();
  await expect(app.day('2027-01-07')).toContainText('₩4,800');
  expect(app.gestures).toBe(2);
});

test('a photo shared through a template outlives its other records, and goes after the last', async ({
  app,
  page,
}) => {
  async function deleteLast(left) {
    await app.tap(app.rows().last());
    await app.tap('Delete');
    await app.tap('Delete');
    await expect(app.rows()).toHaveCount(left);
  }
  await app.open();
  await app.addRecord({ amount: '1', photo: await jpegFile() });
  await app.addRecord({ amount: '2' });
  await app.hold('Same again: café');
  await expect(app.rows()).toHaveCount(3);
  await deleteLast(2);
  await deleteLast(1);
  await expect(app.button('Undo')).toBeHidden();
  await page.reload();
  await expectPicture(app.rows());

  await deleteLast(0);
  await expect.poll(() => app.listFiles('photos'), { timeout: 30_000 }).toEqual([]);
});
