import { spawnSync } from 'node:child_process';
import { version } from '@/package.json';
import { expect, test } from './app';

const spendroll = (...args) =>
  spawnSync(process.execPath, ['bin/spendroll.js', ...args], { encoding: 'utf8' });

test('spendroll prints its version and its help', () => {
  expect(spendroll('--version')).toMatchObject({ status: 0, stdout: `${version}\n` });
  expect(spendroll('--help').stdout).toContain('--port N');
});

test('spendroll names a bad option, a bad port and a port that is taken', ({ baseURL }) => {
  const refusals = [
    [['--prot'], "Unknown option '--prot'"],
    [['--port', '70000'], 'from 1 to 65535'],
    [['--port', new URL(baseURL).port], 'is taken'],
  ];
  for (const [args, words] of refusals) {
    expect(spendroll(...args)).toMatchObject({ status: 1, stderr: expect.stringContaining(words) });
  }
});
