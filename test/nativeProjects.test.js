// Pins the native settings that protect users' data, and those that must match the JavaScript.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { dependencies, version } from '../package.json';

const projectRoot = path.resolve(__dirname, '..');

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

function listDirectory(relativePath, namePattern) {
  return fs
    .readdirSync(path.join(projectRoot, relativePath))
    .filter(name => namePattern.test(name));
}

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

const languages = listDirectory('src/locales', /^[a-z]{2}$/);
const fontFiles = listDirectory('src/assets/fonts', /\.ttf$/);

describe('Android', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const listPermissions = text => listCaptures(text, /android\.permission\.(\w+)/g);

  test('requests only the network permissions', () => {
    const permissions = listCaptures(manifest, /permission\.(\w+)"(?! tools:node="remove")/g);

    expect(permissions).toEqual(['INTERNET', 'ACCESS_NETWORK_STATE']);
  });

  test('requests or removes each permission that a library declares', () => {
    const libraryPermissions = Object.keys(dependencies)
      .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter(manifestPath => fs.existsSync(path.join(projectRoot, manifestPath)))
      .flatMap(manifestPath => listPermissions(readProjectFile(manifestPath)));

    expect(new Set(listPermissions(manifest))).toEqual(
      new Set(['INTERNET', ...libraryPermissions]),
    );
  });

  test('allows cleartext traffic only by build type', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
  });

  test('disables backup', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('excludes app data from a device transfer', () => {
    const [rulesName] = listCaptures(manifest, /dataExtractionRules="@xml\/(\w+)"/g);
    const rules = readProjectFile(`android/app/src/main/res/xml/${rulesName}.xml`);
    const [transferRules] = listCaptures(rules, /<device-transfer>(.*)<\/device-transfer>/gs);

    const domains = listCaptures(transferRules, /<exclude domain="(\w+)" path="\."/g);

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  test('assigns no signing configuration other than the upload key', () => {
    const scripts = ['android/app/build.gradle', 'android/app/release.gradle'].map(readProjectFile);

    expect(listCaptures(scripts.join('\n'), /signingConfigs\.(\w+)/g)).toEqual(['release']);
  });

  test('draws edge to edge on every version', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });

  test('declares each language in src/locales', () => {
    const localeConfig = readProjectFile('android/app/src/main/res/xml/locales_config.xml');

    expect(listCaptures(localeConfig, /android:name="(\w+)"/g)).toEqual(languages);
  });
});

describe('iOS', () => {
  const infoPlist = readProjectFile('ios/Tradehall/Info.plist');
  const xcodeProject = readProjectFile('ios/Tradehall.xcodeproj/project.pbxproj');

  function getPlistArray(key) {
    const [array] = listCaptures(infoPlist, new RegExp(`<key>${key}</key>(.*?)</array>`, 'gs'));
    return listCaptures(array, /<string>(.*)<\/string>/g);
  }

  test('has no transport security exception', () => {
    expect(infoPlist).not.toMatch(/NSExceptionDomains|<key>NSAllows\w+<\/key>\s*<true/);
  });

  test('has the version in package.json', () => {
    expect(listCaptures(xcodeProject, /MARKETING_VERSION = (.*);/g)).toEqual([version, version]);
  });

  test('declares each language in src/locales', () => {
    expect(getPlistArray('CFBundleLocalizations')).toEqual(languages);
  });

  test('copies each font in src/assets/fonts into the app', () => {
    const resources = listCaptures(xcodeProject, /(\S+\.ttf) in Resources \*\/,/g);

    expect(resources.sort()).toEqual(fontFiles);
  });

  test('registers Feather and each font in src/assets/fonts', () => {
    expect(getPlistArray('UIAppFonts')).toEqual(['Feather.ttf', ...fontFiles]);
  });
});

describe('ios/scripts/validate-release-settings.sh', () => {
  function runValidation({ configuration, envFiles }) {
    const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tradehall-'));
    const iosDirectory = path.join(rootDirectory, 'ios');
    fs.mkdirSync(iosDirectory);
    for (const [fileName, content] of Object.entries(envFiles)) {
      fs.writeFileSync(path.join(rootDirectory, fileName), content);
    }
    const result = spawnSync('sh', ['ios/scripts/validate-release-settings.sh'], {
      cwd: projectRoot,
      encoding: 'utf8',
      env: { ...process.env, CONFIGURATION: configuration, SRCROOT: iosDirectory },
    });
    fs.rmSync(rootDirectory, { recursive: true });
    return result;
  }

  test('accepts a release with an https API_BASE_URL', () => {
    const envFiles = { '.env.production': 'API_BASE_URL=https://tradehall.example.org\n' };

    expect(runValidation({ configuration: 'Release', envFiles }).status).toBe(0);
  });

  test('accepts a debug build without .env.production', () => {
    expect(runValidation({ configuration: 'Debug', envFiles: {} }).status).toBe(0);
  });

  test.each([
    { '.env': 'API_BASE_URL=https://staging.example.org' },
    { '.env.production': 'API_BASE_URL=' },
    { '.env.production': 'API_BASE_URL=http://localhost:3000' },
    { '.env.production': 'API_BASE_URL=https://a.example\nAPI_BASE_URL=http://b.example' },
  ])('rejects a release with %j', envFiles => {
    const result = runValidation({ configuration: 'Release', envFiles });

    expect(result.status).toBe(1);
    expect(result.stderr).toContain('API_BASE_URL must be an https URL in .env.production');
  });
});
