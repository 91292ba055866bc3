// Screen tests, once as each phone. `.test.ts` files run under Vitest.
process.env.TZ = 'America/Chicago';

// These are published as ES modules, Flow or JSX.
const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'immer',
  '@reduxjs',
  'react-redux',
];

module.exports = {
  // The first test of each phone compiles React Native, and each further worker would do so again.
  maxWorkers: 1,
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/set-up.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
    clearMocks: true,
  })),
};
