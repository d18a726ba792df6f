const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@sentry',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
  'victory',
];
const transformIgnorePatterns = [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`];

/** Code that imports nothing from React Native runs once, on plain Node. */
const LOGIC_DIRECTORIES = ['<rootDir>/mobile/src/(api|store|utils)/', '<rootDir>/dev/'];

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/mobile'],
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: LOGIC_DIRECTORIES,
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupNativeMocks.js'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/mobile', '<rootDir>/dev'],
      testMatch: ['**/mobile/src/{api,store,utils}/**/*.test.js', '**/dev/**/*.test.js'],
      transform: { '\\.js$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
