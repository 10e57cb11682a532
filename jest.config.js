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

function createTimeZoneProject(timeZone, utcOffset) {
  return {
    displayName: timeZone,
    testEnvironment: '<rootDir>/test/timeZones/TimeZoneEnvironment.js',
    globals: { timeZone, utcOffset },
    roots: ['<rootDir>/test/timeZones'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/dev', '<rootDir>/test'],
      testPathIgnorePatterns: ['<rootDir>/test/timeZones'],
    },
    createTimeZoneProject('Pacific/Honolulu', '-10:00'),
    createTimeZoneProject('Pacific/Guam', '+10:00'),
  ],
};
