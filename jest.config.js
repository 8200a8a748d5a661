const nativePreset = require('jest-expo/jest-preset');

const everywhere = {
  modulePathIgnorePatterns: ['<rootDir>/functions/.dev', '<rootDir>/dist'],
};

const inNode = {
  ...everywhere,
  testEnvironment: 'node',
  transform: nativePreset.transform,
  // This package comes only as an ES module.
  transformIgnorePatterns: ['/node_modules/(?!request-filtering-agent/)'],
};

module.exports = {
  testTimeout: 90_000,
  maxWorkers: 2,
  // A worker's heap grows with each file. At 2 GB, freeing it takes longer than Jest waits at the end.
  workerIdleMemoryLimit: '512MB',
  testSequencer: '<rootDir>/test/jest/sequencer.js',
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
    {
      ...everywhere,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/{acceptance,screens}/**/*.test.tsx'],
      testEnvironment: '<rootDir>/test/jest/phoneEnvironment.js',
      resolver: '<rootDir>/test/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/jest/nativeModules.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/jest/closeConnections.ts'],
    },
    {
      ...everywhere,
      displayName: 'device',
      // Sentry starts timers as it loads, and never stops them.
      fakeTimers: { enableGlobally: true, advanceTimers: true },
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/device/**/*.test.ts?(x)'],
      resolver: '<rootDir>/test/jest/resolver.js',
    },
  ],
};
