// A zone with daylight saving time, so that date rules are tested across its transitions.
process.env.TZ = 'Europe/Berlin';

// React Native packages ship untranspiled source, and the others are ES modules only.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?react-native',
  '@notifee',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
  'marked',
  'refractor',
  'hast',
  'parse-entities',
  'character-',
  'decode-named-character-reference',
  'is-(alphabetical|alphanumerical|decimal|hexadecimal)',
  'property-information',
  '(comma|space)-separated-tokens',
];

export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{app,dev/app,test/acceptance}/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
  })),
};
