// Jest runs what needs React Native. Rules, server and sync tests use Node's own runner.
module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/__tests__/app'],
  testMatch: ['**/*.test.ts?(x)'],
  globalSetup: '<rootDir>/__tests__/app/support/startServer.js',
  globalTeardown: '<rootDir>/__tests__/app/support/stopServer.js',
  setupFiles: ['<rootDir>/__tests__/app/support/setUp.js'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@rneui|@shopify|@dr.pogodin|@op-engineering|standard-navigation))',
  ],
};
