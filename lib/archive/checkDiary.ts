import type { InferOutput } from 'valibot';
import type { Watch } from '@/lib/basics/progress';
import type { Diary } from '@/lib/diary/shape';
import { checkRecordCount } from './backupLimits';
import { checkCoherence } from './coherence';
import { headSchema, pageSchema } from './diarySchema';
import { flawIn } from './fields';
import { imagesOf, mentionedImages } from './images';
import { planFlaw } from './planFlaw';
import type { Refusal } from './refusal';
import { eachWatched } from './watch';

type Accepted = Omit<InferOutput<typeof headSchema>, 'months'> & { months: InferOutput<typeof pageSchema>[] };

/** Every field as a pair of its path and a type that it can have. TypeScript compares nested types only so deep. */
type Leaves<T, Path extends string = ''> = T extends readonly (infer Item)[]
  ? Leaves<Item, `${Path}[]`>
  : T extends object
    ? { [Key in keyof T & string]: Leaves<T[Key], `${Path}.${Key}`> }[keyof T & string]
    : [Path, T];

/** A Diary only while the schema and lib/diary/shape.ts agree exactly. Otherwise this file does not compile. */
type Checked = [Leaves<Accepted>, Leaves<Diary>] extends [Leaves<Diary>, Leaves<Accepted>]
  ? Diary
  : 'diarySchema.ts must be brought in step with shape.ts';

/** Gives `document` back untouched if it is a sound diary, and throws `refusal` of its first flaw if not. */
export async function checkDiary(
  document: unknown,
  watch: Watch,
  refusal: (flaw: string) => Refusal,
): Promise<Diary> {
  function refuse(flaw: string): never {
    throw refusal(flaw);
  }

  const flaw = flawIn(headSchema, document);
  if (flaw) refuse(flaw);
  const diary: Diary = document as Checked;
  // The pages are unchecked so far, and too many records must not cost the time of checking them.
  checkRecordCount(
    diary.months.reduce((count, page) => count + (Array.isArray(page?.records) ? page.records.length : 0), 0),
  );

  const checkPage = checkCoherence(diary, refuse);
  await eachWatched(watch, 'Checking records', [...diary.months.entries()], ([index, page]) => {
    const pageFlaw = flawIn(pageSchema, page, `months.${index}`);
    if (pageFlaw) refuse(pageFlaw);
    checkPage(page);
  });

  const mismatch = planFlaw(diary);
  if (mismatch) refuse(mismatch);
  const images = imagesOf(diary);
  for (const { filePath, size, sha256 } of mentionedImages(diary)) {
    const image = images.get(filePath);
    if (image?.sha256 !== sha256 || image.size !== size)
      refuse(`“${filePath}” stands for two different images`);
  }
  return diary;
}
