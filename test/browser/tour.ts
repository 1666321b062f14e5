import { demoDiary } from '@/dev/demo/demoDiary';
import { NOW } from '@/test/support/clock';
import { chooseBackup, createBackup, download } from './backups';
import { jpegFile } from './photos';

const heading = (app, name) => app.page.getByRole('heading', { name, exact: true });

/** A step taps a control or runs a function, and names what must then be in view. */
async function follow(app, visit, steps) {
  for (const [control, arrival] of steps) {
    await (typeof control === 'function' ? control() : app.tap(control));
    if (!arrival) continue;
    await (typeof arrival === 'string' ? app.button(arrival) : arrival.first()).waitFor();
    await visit();
  }
}

const whileEmpty = (app) => [
  [() => app.open(), app.text('No records yet')],
  ['Show tags', 'Show timeline'],
  ...['Calendar', 'Dashboard', 'Recap', 'Settings'].map((tab) => [app.tab(tab), heading(app, tab)]),
  ...['Recurring items', 'Sticker packs', 'Spare money', 'About'].flatMap((row) => [[row, 'Back'], ['Back']]),
  [() => app.open({ path: '/nowhere' }), 'Back to the Timeline'],
  [() => app.open({ path: '/record/deleted' }), 'Back to the Timeline'],
];

const entering = (app) => [
  ['Add record', 'Save'],
  ['Save', app.text('Enter an amount')],
  ['Currency', app.field('Search')],
  ['Dismiss'],
  ['Date and time', 'Done'],
  ['Done'],
  ['All', heading(app, 'Bought the same again')],
  ['Same again: Latte', 'Enlarge photo'],
  ['Enlarge photo', 'Close photo'],
  ['Close photo'],
  ['Stickers'],
  ['Place sticker 1', app.choice('Sticker 1 on the photo')],
  ['Done'],
  ['More'],
  [() => app.field('My share').fill('x'), app.page.getByRole('alert')],
  [() => app.field('My share').fill('1000')],
  ['Done'],
  ['Memo', app.field('Memo')],
  [() => app.save(), 'Undo'],
  [app.rows().first(), 'Delete'],
  ['Delete', 'Cancel'],
  ['Cancel'],
  ['Close'],
  ['Add to Today', 'Text only'],
  [async () => app.choose('Choose', await jpegFile('pho', '2027:01:07 07:30:00')), app.text('07:30')],
  ['Back'],
  ['Scheduled', 'Laptop'],
  ['Laptop', heading(app, 'Edit plan')],
  ['Close'],
];

const lookingBack = (app) => [
  ['Show tags', 'Show timeline'],
  ['meal', app.page.getByTestId('record-tile')],
  [app.page.getByTestId('record-tile').first(), app.page.getByRole('group', { name: /meal/ })],
  ['Back'],
  ['Back'],
  [app.tab('Calendar'), app.page.getByTestId('calendar')],
  [app.tab('Dashboard'), app.page.getByTestId('donut')],
  [() => app.button('Spare money').scrollIntoViewIfNeeded(), 'Spare money'],
  [app.tab('Recap'), app.page.getByRole('group', { name: /\d\d:\d\d/ })],
];

const settings = (app) => [
  [app.tab('Settings')],
  ['Tags', 'New tag'],
  ['café', 'Rename'],
  ['Hide', 'café, hidden'],
  ['New tag', app.field('Tag name')],
  ['Cancel'],
  ['Back'],
  ['Recurring items', 'Rent'],
  ['Rent', app.field('Day of month')],
  [() => app.open({ path: '/stickers' }), 'Add images'],
  [() => app.open({ path: '/spare-money' }), 'Bank'],
  ['Bank', app.field('Balance')],
  [() => app.open({ path: '/settings' })],
  [() => download(app, 'Export CSV')],
  [async () => chooseBackup(app, await download(app, 'Export JSON')), app.page.getByRole('alert')],
  ['Close'],
  [async () => chooseBackup(app, await createBackup(app)), 'Replace'],
  ['Replace', app.page.getByRole('status').filter({ hasText: /^Restored/ })],
];

/** Goes through every screen, empty and then on a diary, and calls `visit` on each. */
export async function tourApp(app, visit, contents) {
  await follow(app, visit, whileEmpty(app));
  await app.open(contents ?? (await demoDiary({ records: 100, now: NOW, commitments: true })));
  await follow(app, visit, [...entering(app), ...lookingBack(app), ...settings(app)]);
}
