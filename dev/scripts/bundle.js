// Builds the release JS bundles into build/, checks their content and compiles them with Hermes.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { findForbiddenModules, findLeakedAccounts } from './bundleChecks.js';

const HERMESC_PATH_BY_HOST = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const accounts = require('../accounts.json');
const projectRoot = path.resolve(import.meta.dirname, '../..');

function resolvePackageFile(packageName, filePath) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

function runCommand(command, args) {
  execFileSync(command, args, { cwd: projectRoot, stdio: ['ignore', 'ignore', 'inherit'] });
}

function buildBundle(platform) {
  const outputDirectory = path.join(projectRoot, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function listViolations(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenModules = findForbiddenModules(sources, projectRoot);
  const leakedAccounts = findLeakedAccounts(fs.readFileSync(bundlePath, 'utf8'), accounts);
  return [
    ...forbiddenModules.map(modulePath => `the module ${modulePath}`),
    ...leakedAccounts.map(key => `the password of "${key}" in dev/accounts.json`),
  ];
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = resolvePackageFile(
    'hermes-compiler',
    HERMESC_PATH_BY_HOST[process.platform],
  );
  runCommand(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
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
