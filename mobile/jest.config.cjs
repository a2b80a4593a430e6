const ES_MODULES = [
  'immer',
  '@reduxjs',
  'react-redux',
  'redux-saga',
  '@redux-saga',
  '@sentry',
  'p-limit',
  'yocto-queue',
  'uuid',
  'intl-pluralrules',
];

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...others] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/.expo/'],
    setupFilesAfterEnv: ['<rootDir>/test/device/setup.js'],
    transformIgnorePatterns: [
      untransformed.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
      ...others,
    ],
    moduleNameMapper: {
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
    },
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: 2,
  // A first run compiles React Native inside the test.
  testTimeout: 180_000,
};
