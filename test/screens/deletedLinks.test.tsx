import { router } from 'expo-router';
import { act, within } from 'expo-router/testing-library';
import { diaryOf, record } from '@/test/support/diaries';
import { entered } from '@/test/support/entries';
import { field, launch, screen, tap } from '@/test/support/screens';
import { installDiary } from '@/test/support/services';

async function deleteRow(rowName) {
  await tap(rowName);
  await tap('Delete');
  const dialog = screen.getByLabelText(/^Delete this/);
  await tap(within(dialog).getByRole('button', { name: 'Delete' }));
}

async function openLink(path) {
  await act(async () => router.push(path));
}

test('a link to a deleted record shows its form after Undo', async () => {
  const latte = record({ name: 'Latte' });
  installDiary(diaryOf([latte]));
  await launch();
  await deleteRow('Latte');
  await openLink(`/record/${latte.id}`);
  expect(screen.getByText('This record is gone')).toBeVisible();

  await tap('Undo');

  expect(field('Name')).toHaveDisplayValue('Latte');
});

test('a link to a deleted recurring item shows its form after Undo', async () => {
  const diary = entered(diaryOf([]), { at: '2026-12-25', name: 'Rent', amount: 500_000, repeats: true });
  installDiary(diary);
  await launch('/recurring');
  await deleteRow('Rent');
  await openLink(`/recurring/${diary.recurring[0].id}`);
  expect(screen.getByText('This item is gone')).toBeVisible();

  await tap('Undo');

  expect(field('Name')).toHaveDisplayValue('Rent');
});
