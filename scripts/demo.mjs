import { installPackages } from './install.mjs';
import { run } from './run.mjs';

installPackages();
run('tsx', ['dev/demo/writeBackup.ts', ...process.argv.slice(2)]);
