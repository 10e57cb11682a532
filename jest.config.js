// In UTC, code that confuses a local date with a UTC date would pass.
process.env.TZ ??= 'Pacific/Honolulu';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transformIgnorePatterns: ['node_modules/(?!(@?react-native|@react-navigation))'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    { displayName: 'node', testEnvironment: 'node', roots: ['<rootDir>/dev', '<rootDir>/test'] },
  ],
};
