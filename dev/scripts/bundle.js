// Builds the release JS bundles into build/, checks their content and compiles them with Hermes.
import fs from 'node:fs';
import accounts from '../accounts.json' with { type: 'json' };
import { findForbiddenModules, findLeakedAccounts } from './bundleChecks.js';
import { buildBundle, compileBytecode, projectRoot } from './releaseBundle.js';

function listViolations(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenModules = findForbiddenModules(sources, projectRoot);
  const leakedAccounts = findLeakedAccounts(fs.readFileSync(bundlePath, 'utf8'), accounts);
  return [
    ...forbiddenModules.map(modulePath => `the module ${modulePath}`),
    ...leakedAccounts.map(key => `the password of "${key}" in dev/accounts.json`),
  ];
}

function formatFileSize(filePath) {
  return `${Math.round(fs.statSync(filePath).size / 1000)} kB`;
}

for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  const violations = listViolations(bundlePath);
  if (violations.length > 0) {
    console.error(`The ${platform} release bundle must not contain:\n  ${violations.join('\n  ')}`);
    process.exit(1);
  }
  const bytecodePath = compileBytecode(bundlePath);
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} minified, ${formatFileSize(bytecodePath)} bytecode`,
  );
}
