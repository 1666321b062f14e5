// One door for a dynamic import. With several, the bundler would load what they share at launch.
export { createBackup, createExport } from './outgoing';
export { offerRestore } from './restore';
