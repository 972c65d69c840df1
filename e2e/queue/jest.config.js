// Runs the app's queue in plain Node, where axios speaks real HTTP.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/e2e/queue'],
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/', '<rootDir>/(e2e/support|scripts)/'],
  moduleNameMapper: { '^expo-crypto$': '<rootDir>/e2e/queue/crypto.js' },
  testTimeout: 600_000,
};
