import { findForbiddenModules, findLeakedAccounts } from './bundleChecks.js';

test.each([
  'dev/accounts.json',
  'test/setup.js',
  'server/dev/main.js',
  'server/test/support/factories.js',
  'server/src/config.js',
  'server/node_modules/valibot/dist/index.js',
])('forbids the module %s', relativePath => {
  expect(findForbiddenModules([`/app/${relativePath}`], '/app')).toEqual([relativePath]);
});

test.each([
  'src/App.js',
  'server/contract/money.js',
  'node_modules/react-native/src/private/devsupport/devmenu/DevMenu.js',
])('allows the module %s', relativePath => {
  expect(findForbiddenModules([`/app/${relativePath}`], '/app')).toEqual([]);
});

test('ignores a dev directory above the project root', () => {
  expect(findForbiddenModules(['/home/dev/app/index.js'], '/home/dev/app')).toEqual([]);
});

test('finds only the account whose password is in the bundle', () => {
  const accounts = { officer: { password: 'first-secret' }, admin: { password: 'second-secret' } };

  expect(findLeakedAccounts('var p="second-secret";', accounts)).toEqual(['admin']);
});
