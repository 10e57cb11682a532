// Builds a platform's minified release JS bundle into build/, and compiles it with Hermes.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const HERMESC_PATH_BY_HOST = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);

export const projectRoot = path.resolve(import.meta.dirname, '../..');

function resolvePackageFile(packageName, filePath) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

function runCommand(command, args) {
  execFileSync(command, args, { cwd: projectRoot, stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Returns the path of the bundle. */
export function buildBundle(platform) {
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
    // As in the Gradle and Xcode builds: Metro's cache ignores changes to babel.config.js.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

/** Returns the path of the bytecode file. */
export function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = resolvePackageFile(
    'hermes-compiler',
    HERMESC_PATH_BY_HOST[process.platform],
  );
  runCommand(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}
