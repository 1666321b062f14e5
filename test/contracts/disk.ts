// What every disk must do. Each case is a plain function of the disk, so that it can run inside a page too.

const bytes = (text) => new TextEncoder().encode(text);

export const DISK_CASES = [
  {
    name: 'reads back what was written, as text and as bytes',
    expected: ['phở 커피', 12, 12],
    async run(disk) {
      await disk.write('a/b/c.txt', [bytes('phở '), bytes('커피')]);
      return [
        await disk.readText('a/b/c.txt'),
        (await disk.readBytes('a/b/c.txt')).length,
        await disk.size('a/b/c.txt'),
      ];
    },
  },
  {
    name: 'writes only the part of a buffer that it is given, and leaves no tail of a longer file',
    expected: 'bc',
    async run(disk) {
      await disk.write('file', [bytes('a long text')]);
      await disk.write('file', [bytes('abcd').subarray(1, 3)]);
      return disk.readText('file');
    },
  },
  {
    name: 'writes a file piece by piece',
    expected: 'onetwo',
    async run(disk) {
      const writer = await disk.openWriter('tmp/file');
      await writer.write(bytes('one'));
      await writer.write(bytes('two'));
      await writer.close();
      return disk.readText('tmp/file');
    },
  },
  {
    name: 'reads parts of a file in any order, and stops at its end',
    expected: [6, 'ef', 'bcd'],
    async run(disk) {
      await disk.write('file', [bytes('abcdef')]);
      const reader = await disk.openReader('file');
      const parts = [await reader.read(4, 10), await reader.read(1, 3)];
      reader.close();
      return [reader.size, ...parts.map((part) => String.fromCharCode(...part))];
    },
  },
  {
    name: 'moves a file over another, and into a new folder',
    expected: ['new', null, null],
    async run(disk) {
      await disk.write('old', [bytes('the old one')]);
      await disk.write('new', [bytes('new')]);
      await disk.move('new', 'old');
      await disk.move('old', 'folder/moved');
      return [await disk.readText('folder/moved'), await disk.size('new'), await disk.size('old')];
    },
  },
  {
    name: 'reads a long text in pieces, and cuts no character',
    expected: true,
    async run(disk) {
      const text = '커피 phở '.repeat(300_000);
      await disk.write('long', [new TextEncoder().encode(text)]);
      let read = '';
      await disk.readTextInPieces('long', async (piece) => void (read += piece));
      return read === text;
    },
  },
  {
    name: 'lists files and folders, and removes both',
    expected: [['folder', 'top'], ['inner'], [], []],
    async run(disk) {
      await disk.write('top', []);
      await disk.write('folder/inner', []);
      const listed = [(await disk.list('')).sort(), await disk.list('folder')];
      await disk.remove('top');
      await disk.remove('folder');
      return [...listed, await disk.list(''), await disk.list('folder')];
    },
  },
  {
    name: 'takes a missing file calmly, unless it is to be read or moved',
    expected: [null, 'fulfilled', 'rejected', 'rejected'],
    async run(disk) {
      const outcomes = await Promise.allSettled([
        disk.remove('no/file'),
        disk.readText('none'),
        disk.move('none', 'other'),
      ]);
      return [await disk.size('no/file'), ...outcomes.map(({ status }) => status)];
    },
  },
];
