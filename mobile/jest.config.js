const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.phone.test.js'],
  setupFiles: ['<rootDir>/testing/native-modules.js'],
  moduleNameMapper: {
    '^@/(.*)': '<rootDir>/src/$1',
    '^#(domain|testing)/(.*)': '<rootDir>/../$1/$2',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(uuid|'),
  ),
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/testing/start-server.mjs',
  globalTeardown: '<rootDir>/testing/stop-server.mjs',
  transform: {},
  testTimeout: 120_000,
};
