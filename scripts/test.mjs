import { installPackages } from './install.mjs';
import { installBrowser } from './installBrowser.mjs';
import { run } from './run.mjs';

installPackages();
installBrowser();
run('jest', []);
run('node', ['scripts/build.mjs', 'web']);
run('playwright', ['test']);
