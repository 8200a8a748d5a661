const nativePreset = require('jest-expo/jest-preset');

const everywhere = {
  modulePathIgnorePatterns: ['<rootDir>/functions/.dev', '<rootDir>/dist'],
};

const inNode = {
  ...everywhere,
  testEnvironment: 'node',
  transform: nativePreset.transform,
};

module.exports = {
  testTimeout: 90_000,
  maxWorkers: 2,
  slowTestThreshold: 120,
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,functions/src,test/catalog}/**/*.test.ts'],
    },
    {
      ...inNode,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{browser,functions,rules,sync}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/jest/closeConnections.ts'],
    },
  ],
};
