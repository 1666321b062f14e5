#!/usr/bin/env node
const { existsSync } = require('node:fs');
const { createServer } = require('node:http');
const { join } = require('node:path');
const { parseArgs } = require('node:util');
const sirv = require('sirv');
const { version } = require('../package.json');
const { PORT, portFault } = require('./port');

const HELP = `Usage: spendroll [--port N]

Serves Spendroll, a photo-first spending diary, to a browser on this computer.

  --port N    the port to listen on (default ${PORT}); each port has a diary of its own
  --version   print the version
  --help      print this text`;

function stop(message) {
  console.error(`spendroll: ${message}`);
  process.exit(1);
}

function readOptions() {
  try {
    const flag = (short) => ({ type: 'boolean', short });
    const port = { type: 'string', default: String(PORT) };
    return parseArgs({ options: { port, version: flag('v'), help: flag('h') } }).values;
  } catch (fault) {
    return stop(`${fault.message}\nSee spendroll --help.`);
  }
}

function serve(port) {
  const dist = join(__dirname, '..', 'dist');
  if (!/^[1-9]\d*$/.test(port) || Number(port) > 65535)
    stop(`--port takes a number from 1 to 65535, not "${port}".`);
  if (!existsSync(dist)) stop('The browser build is missing. Make it with: npm run build:web');
  createServer(sirv(dist, { single: true, etag: true }))
    .on('error', (fault) => stop(portFault(port, fault)))
    .listen(Number(port), '127.0.0.1', () => console.log(`Spendroll is at http://localhost:${port}`));
}

const options = readOptions();
if (options.help) console.log(HELP);
else if (options.version) console.log(version);
else serve(options.port);
