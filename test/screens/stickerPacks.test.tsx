import { documentFiles, phone } from '@/test/doubles/phone';
import { diaryOf, record } from '@/test/support/diaries';
import { field, launch, screen, tap, type } from '@/test/support/screens';
import { installDiary, storedDiary } from '@/test/support/services';
import { PACKS, photoWith } from '@/test/support/stickers';

const pack = (name) => screen.getByRole('radio', { name });
const placedIds = () =>
  storedDiary().months[0].photos.flatMap(({ placements }) => placements.map((one) => one.stickerId));

async function openUsedPacks() {
  const records = [
    record({ photo: photoWith('heart', 'banner') }),
    record({ photo: photoWith('heart', 'star') }),
  ];
  installDiary(diaryOf(records, PACKS), new Map(PACKS.stickers.map(({ filePath }) => [filePath, 'x'])));
  await launch('/stickers');
}

test('a pack is made, filled and renamed, past bad names and an unreadable image', async () => {
  await launch('/settings');
  await tap('Sticker packs');
  expect(screen.getByText('No sticker packs yet')).toBeVisible();
  await tap('New pack');
  await tap('Create');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a name for the pack/);
  await type('Pack name', 'Cats');
  await tap('Create');
  await tap('Add images');
  expect(screen.getByText('No stickers in this pack')).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();

  phone.picks.push([{}, { content: 'not an image' }, {}]);
  await tap('Add images');
  expect(screen.getByText('2 stickers')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/Added 2 of 3 images/);

  await tap('Rename pack');
  await type('Pack name', 'x'.repeat(31));
  await tap('Rename');
  expect(screen.getByText(/at most 30 characters/)).toBeVisible();
  await type('Pack name', '고양이');
  await tap('Rename');
  expect(pack('고양이')).toBeChecked();
  expect(documentFiles('stickers/')).toHaveLength(2);
});

test('deleting a sticker or a pack says how many photos it is on, and takes it off them', async () => {
  await openUsedPacks();
  await tap('Delete sticker 1');
  expect(screen.getByText(/It is on 2 photos/)).toBeVisible();
  await tap('Delete');
  expect(placedIds()).toEqual(['banner', 'star']);

  await tap(pack('Words'));
  await tap('Delete pack');
  expect(screen.getByText(/taken off 1 photo\./)).toBeVisible();
  await tap(screen.getByText('Delete'));
  expect(placedIds()).toEqual(['star']);
  expect(documentFiles('stickers/')).toEqual(['stickers/star.png']);
  expect(pack('Shapes')).toBeChecked();
  expect(screen.queryByText('Cancel')).toBeNull();
});

test('a failed write says so and changes nothing', async () => {
  await openUsedPacks();
  const before = storedDiary();
  phone.room = 0;
  await tap('Delete pack');
  await tap(screen.getByText('Delete'));
  expect(screen.getByRole('alert')).toHaveTextContent(/Not enough space/);
  await tap('Cancel');
  await tap('New pack');
  await type('Pack name', 'Cats');
  await tap('Create');
  expect(screen.getByRole('alert')).toHaveTextContent(/Not enough space/);
  expect(field('Pack name')).toHaveDisplayValue('Cats');
  expect(storedDiary()).toEqual(before);
  expect(documentFiles('stickers/')).toHaveLength(3);
});
