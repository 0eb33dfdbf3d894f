module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/release'],
  testEnvironment: 'node',
  moduleNameMapper: { '^src/(.*)$': '<rootDir>/src/$1' },
  // The beforeAll hooks run expo prebuild and expo export.
  testTimeout: 600_000,
};
