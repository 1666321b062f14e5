// Runs a tool from dev/ that drives the browser build.
import { installPackages } from './install.mjs';
import { installBrowser } from './installBrowser.mjs';
import { run } from './run.mjs';

installPackages();
installBrowser();
run('node', ['scripts/build.mjs', 'web']);
run('tsx', process.argv.slice(2));
