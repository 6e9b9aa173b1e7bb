// The proxy and the content build are native ES modules, so their tests run without Babel.
export default {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['<rootDir>/server', '<rootDir>/content', '<rootDir>/dev/proxy'],
  testMatch: ['**/*.test.js'],
  transform: {},
  maxWorkers: 2,
  testTimeout: 120_000,
};
