const { availableParallelism } = require('node:os');

const { SCRIPT_PATTERN } = require('./tests/support/transformer');

// Workers and dev servers inherit the time zone.
process.env.TZ = 'Asia/Shanghai';

const ES_MODULE_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|jose|@noble|nativewind|victory|d3-|internmap|delaunator|robust-predicates';

function createProject(displayName, platform, testMatch, options) {
  return {
    displayName,
    // Projects with one id share their compiled files and their module resolver, so each platform needs its own.
    id: `farelane-${platform}`,
    testMatch,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev'],
    setupFiles: [
      '<rootDir>/tests/support/pinned-clock.ts',
      '<rootDir>/tests/support/stackless-errors.ts',
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/native-modules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    transform: { [SCRIPT_PATTERN]: ['<rootDir>/tests/support/transformer.js', { platform }] },
    // Reading a global from Jest's sandbox is slow, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect', 'process'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES}))`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    ...options,
  };
}

const SERVER_HOOKS = {
  globalSetup: '<rootDir>/tests/support/start-servers.ts',
  globalTeardown: '<rootDir>/tests/support/stop-servers.ts',
};

module.exports = {
  projects: [
    createProject('unit', 'ios', ['<rootDir>/{src,dev}/**/*.test.ts?(x)', '!**/*.android.test.*']),
    createProject('acceptance', 'ios', ['<rootDir>/tests/acceptance/*.test.tsx'], SERVER_HOOKS),
    // What differs by platform, and one whole flow.
    createProject(
      'android',
      'android',
      [
        '<rootDir>/src/**/*.android.test.ts?(x)',
        '<rootDir>/src/components/keyboard.test.tsx',
        '<rootDir>/tests/acceptance/company-creation.test.tsx',
      ],
      SERVER_HOOKS,
    ),
  ],
  // A worker and its server together use one core. The limit keeps the servers within PostgreSQL's connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Freeing a worker's heap of over 1 GB can exceed the default of 500 ms on a busy machine.
  workerGracefulExitTimeout: 5_000,
  // The first run compiles React Native.
  testTimeout: 240_000,
};
