import * as fc from 'fast-check';
import { diaryOf, longDiary, photo, record } from '@/test/support/diaries';
import { adoptBytes, diaryChunks, diarySplitter } from './diaryBytes';
import { putPurchase } from './records';

const diary = diaryOf([
  record({ memo: 'two\nlines, 커피 \u2028 }', photo: photo() }),
  record({ at: '2026-12-01' }),
  record({ at: '2026-11-01' }),
]);
const fileOf = (content) => Buffer.concat(diaryChunks(content));

test.each([diaryOf([]), diary])('the file is plain JSON', (content) => {
  expect(JSON.parse(fileOf(content))).toEqual(content);
});

test('after a launch, a save takes the unchanged months from the file that was read', () => {
  const file = new Uint8Array(fileOf(diary));
  const opened = JSON.parse(Buffer.from(file));
  adoptBytes(opened, file);
  const changed = putPurchase(opened, { record: record() });
  expect(diaryChunks(changed).filter((chunk) => chunk.buffer === file.buffer)).toHaveLength(2);
  expect(JSON.parse(fileOf(changed))).toEqual(changed);
});

test.each([
  ['on one line', JSON.stringify(diary)],
  ['indented', JSON.stringify(diary, null, 1)],
  ['with Windows line ends', fileOf(diary).toString().replaceAll('\n', '\r\n')],
])('a file laid out %s is written back whole', (_, text) => {
  const opened = JSON.parse(text);
  adoptBytes(opened, Buffer.from(text));
  expect(JSON.parse(fileOf(opened))).toEqual(diary);
});

test('text that comes in pieces of any size is cut into documents that hold every month once', () => {
  const long = longDiary();
  const text = String(fileOf(long));
  const holdsEveryMonth = (first, size) => {
    const splitter = diarySplitter();
    const parts = [...splitter.partsWith(text.slice(0, first))];
    for (let at = first; at < text.length; at += size)
      parts.push(...splitter.partsWith(text.slice(at, at + size)));
    const months = [...parts, splitter.lastPart()].flatMap((part) => JSON.parse(part).months);
    return parts.length > 1 && JSON.stringify(months) === JSON.stringify(long.months);
  };
  fc.assert(fc.property(fc.nat(6000), fc.integer({ min: 50_000, max: 3_000_000 }), holdsEveryMonth), {
    numRuns: 15,
  });
});
