// Dates in tests are read in one zone that has daylight saving, whatever the machine's zone is.
process.env.TZ = 'Europe/London';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'kysely',
  'lucide-react-native',
  'standard-navigation',
  'txml',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['src', 'dev', 'test'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/native/'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  testTimeout: 60_000,
  // Each screen suite leaves its module registry behind, so one process would run out of heap.
  workerIdleMemoryLimit: '1GB',
};
