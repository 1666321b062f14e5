import { installPackages } from './install.mjs';
import { run } from './run.mjs';

const TARGETS = {
  web: ['--platform', 'web'],
  phones: ['--platform', 'ios', '--platform', 'android', '--output-dir', '.cache/phones'],
};
// The Hermes compiler is not built for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

installPackages();
run('expo', ['export', ...TARGETS[process.argv[2]], ...bytecode]);
