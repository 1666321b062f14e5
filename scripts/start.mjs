import { once } from 'node:events';
import { createServer } from 'node:net';
import { PORT, portFault } from '../bin/port.js';
import { installPackages } from './install.mjs';
import { run } from './run.mjs';

installPackages();

// Expo would offer another port, where the browser would show an empty diary.
try {
  const probe = createServer().listen(PORT);
  await once(probe, 'listening');
  await once(probe.close(), 'close');
} catch (fault) {
  console.error(portFault(PORT, fault));
  process.exit(1);
}

const hasDisplay = process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY;
const isUnattended = !hasDisplay && !process.stdout.isTTY;

console.log(`Spendroll in a browser: http://localhost:${PORT}`);
run(
  'expo',
  ['start', '--port', String(PORT), ...(isUnattended ? ['--localhost'] : []), ...process.argv.slice(2)],
  isUnattended ? { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' } : {},
);
