import { putDocument } from '@/test/doubles/phone';
import { diaryOf, record } from '@/test/support/diaries';
import { button, launch, screen, tap } from '@/test/support/screens';
import { installDiary } from '@/test/support/services';

test('the user is told of a damaged diary file before the earlier copy opens', async () => {
  putDocument('database.json', '{"schemaVersion":1,');
  putDocument('database.json.prev', JSON.stringify(diaryOf([record({ name: 'Latte' })])));
  await launch();
  expect(screen.getByText('The diary file was damaged')).toBeVisible();
  await tap('Continue');
  expect(button('Latte')).toBeVisible();
});

test('a diary of a newer version stops the app with a message', async () => {
  installDiary({ ...diaryOf([]), schemaVersion: 2 });
  await launch();
  expect(screen.getByText(/newer version of Spendroll/)).toBeVisible();
  expect(screen.queryByLabelText('Add record')).toBeNull();
});

test.each([
  ['/record/deleted', 'This record is gone'],
  ['/nowhere', 'There is no such page'],
])('%s has a page with a way back', async (address, title) => {
  await launch(address);
  expect(screen.getByText(title)).toBeVisible();
  await tap('Back to the Timeline');
  expect(screen.getByText('No records yet')).toBeVisible();
});
