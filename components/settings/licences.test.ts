import { readFileSync } from 'node:fs';
import { LICENCES } from './licences';

const packageIn = (folder) => JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));

function titleOf(name) {
  if (/^@?expo\b/.test(name)) return 'Expo and its modules';
  return { react: 'React', 'react-dom': 'React', 'react-native': 'React Native' }[name] ?? name;
}

test('About lists each of the app’s libraries under the licence that it declares', () => {
  // sirv only serves the browser build.
  const shipped = Object.keys(packageIn('.').dependencies).filter((name) => name !== 'sirv');
  const isListed = (name) => LICENCES[packageIn(`node_modules/${name}`).license]?.includes(titleOf(name));
  expect(shipped.filter((name) => !isListed(name))).toEqual([]);
});
