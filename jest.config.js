// A zone with daylight saving time, so that date rules are tested across its transitions.
process.env.TZ = 'Europe/Berlin';

// The production entry is tested without a proxy URL, whatever the shell exports.
delete process.env.EXPO_PUBLIC_PROXY_URL;

// React Native packages ship untranspiled source, and the others are ES modules only.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?react-native',
  '@notifee',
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

const PRECOMPILED_FILE_PATTERN = '/node_modules/.*/lib/commonjs/.*[.]js$';

// Android repeats the acceptance checks and the tests of code that differs by platform.
const TEST_DIRECTORIES = {
  ios: ['app', 'test/acceptance'],
  android: ['app/__tests__', 'app/src/features/{settings,wallet/components}', 'test/acceptance'],
};

export default {
  maxWorkers: 2,
  testSequencer: './test/support/PresetSequencer.cjs',
  // With an empty cache, the first test of a worker also compiles the app.
  testTimeout: 300_000,
  projects: Object.entries(TEST_DIRECTORIES).map(([platform, directories]) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      PRECOMPILED_FILE_PATTERN,
    ],
  })),
};
