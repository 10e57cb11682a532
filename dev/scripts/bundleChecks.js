// Finds content that must not be in a release bundle.
import path from 'node:path';

const FORBIDDEN_MODULE_PATTERN = /(^|\/)(dev|test)\/|^server\/(src|node_modules)\//;

/** Returns the forbidden `modulePaths`, relative to `projectRoot`. */
export function findForbiddenModules(modulePaths, projectRoot) {
  return modulePaths
    .map(modulePath => path.relative(projectRoot, path.resolve(projectRoot, modulePath)))
    .map(relativePath => relativePath.replaceAll(path.sep, '/'))
    .filter(relativePath => FORBIDDEN_MODULE_PATTERN.test(relativePath));
}

/** Returns the keys of the `accounts` whose password occurs in `bundleSource`. */
export function findLeakedAccounts(bundleSource, accounts) {
  return Object.keys(accounts).filter(key => bundleSource.includes(accounts[key].password));
}
