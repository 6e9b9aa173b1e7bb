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

// SWC compiles the other libraries, several times faster. The carousel needs Babel's worklets
// plugin, as the app does, and the picker's test helper needs Babel's writable exports.
const BABEL_PACKAGES = [
  'react-native-reanimated-carousel',
  '@react-native-community/datetimepicker',
];
const SWC_FILE_PATTERN = `/node_modules/(?!${BABEL_PACKAGES.join('|')}).*`;
const FLOW_PARSER = { syntax: 'flow', jsx: true, enums: true, components: true };

// Android repeats the acceptance checks and the tests of code that differs by platform.
const TEST_DIRECTORIES = {
  ios: ['app', 'test/acceptance'],
  android: ['app/__tests__', 'app/src/features/{settings,wallet/components}', 'test/acceptance'],
};

function createSwcTransformer(platform, parser) {
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
    optimizer: { globals: { envs: { EXPO_OS: JSON.stringify(platform) } }, simplify: false },
  };
  return ['@swc/jest', { jsc: { parser, transform } }];
}

export default {
  maxWorkers: 2,
  // With an empty cache, the first test of a worker also compiles the app.
  testTimeout: 300_000,
  projects: Object.entries(TEST_DIRECTORIES).map(([platform, directories]) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
    // Jest's sandbox makes each lookup of any other global slow.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    moduleNameMapper: {
      '^@expo/ui/jetpack-compose$': '<rootDir>/test/support/mockJetpackCompose.js',
    },
    transform: {
      [`${SWC_FILE_PATTERN}[.]tsx?$`]: createSwcTransformer(platform, { syntax: 'typescript' }),
      [`${SWC_FILE_PATTERN}[.]js$`]: createSwcTransformer(platform, FLOW_PARSER),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      PRECOMPILED_FILE_PATTERN,
    ],
  })),
};
