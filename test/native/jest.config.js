module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testEnvironment: 'node',
  globalSetup: '<rootDir>/test/native/prebuildProjects.ts',
  globalTeardown: '<rootDir>/test/native/removeOutputDirectory.ts',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  testTimeout: 600_000,
};
