const { availableParallelism } = require('node:os');

const SERVER_DIRECTORIES = [
  'domain',
  'functions',
  'tests/functions',
  'tests/rules',
  'tests/tooling',
];
const IGNORED_DIRECTORIES = ['benchmarks', 'tests/browser', ...SERVER_DIRECTORIES];

// `npm test` runs this file before the others, while the emulators are empty.
const FIRST_DAY_TEST = '<rootDir>/tests/acceptance/centre/firstDay.test.ts';

// Name prefixes of the packages that ship ES modules, Flow or TypeScript.
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@noble',
  '@react-native',
  '@react-navigation',
  'expo',
  'react-native',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/tests/support/jest/failOnConsoleError.ts'],
};

function getTestGlobs(directories) {
  return directories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`);
}

function createPhoneProject(platform, testMatch, ignoredPaths = []) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/tests/support/jest/resolveModule.js',
    testEnvironment: '<rootDir>/tests/support/jest/PhoneEnvironment.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/jest/mockNativeModules.ts',
    ],
    testMatch,
    testPathIgnorePatterns: [
      '/node_modules/',
      ...IGNORED_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
      ...ignoredPaths,
    ],
  };
}

// Expo's fetch needs a native module. Opting out of it leaves Node's fetch in place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  // The emulators need CPU time too.
  maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
  // The first render in a worker transpiles React Native's lazily required modules.
  testTimeout: 120_000,
  // Each test file loads its own copy of React Native, and Node keeps part of it.
  workerIdleMemoryLimit: '800MB',
  projects: [
    { ...sharedOptions, displayName: 'node', testMatch: getTestGlobs(SERVER_DIRECTORIES) },
    { ...createPhoneProject('ios', [FIRST_DAY_TEST]), displayName: 'firstDay' },
    createPhoneProject('ios', ['<rootDir>/**/*.test.{ts,tsx}'], [FIRST_DAY_TEST]),
    createPhoneProject('android', getTestGlobs(['tests/acceptance'])),
  ],
};
