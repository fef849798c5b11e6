// A zone with daylight saving time and a negative offset exposes date arithmetic done in UTC.
process.env.TZ = 'America/Toronto';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins', '<rootDir>/scripts'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    createProject('android', ['**/src/platform/expo/**/*.test.ts?(x)']),
  ],
};
