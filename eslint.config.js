import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const FEATURES_DIRECTORY = './app/src/features';

// A feature imports only features of a later layer, and only through their index.js.
const FEATURE_LAYERS = [
  ['home', 'settings'],
  ['trace'],
  ['problems', 'flashcards'],
  ['tutor'],
  ['wallet', 'streak'],
];

const featureZones = FEATURE_LAYERS.flatMap((layer, layerIndex) => {
  const importableFeatures = FEATURE_LAYERS.slice(layerIndex + 1).flat();
  return layer.map((feature) => ({
    target: `${FEATURES_DIRECTORY}/${feature}`,
    from: FEATURES_DIRECTORY,
    except: [`./${feature}`, ...importableFeatures.map((name) => `./${name}/index.js`)],
    message: `Feature "${feature}" may import only the index.js of [${importableFeatures.join(', ')}].`,
  }));
});

const importZones = [
  ...featureZones,
  { target: './app/src/shared', from: FEATURES_DIRECTORY },
  { target: ['./app/src/shared', FEATURES_DIRECTORY], from: './app/src/app' },
  {
    target: './app/src/app',
    from: FEATURES_DIRECTORY,
    except: FEATURE_LAYERS.flat().map((name) => `./${name}/index.js`),
  },
  { target: ['./app', './server'], from: ['./dev', './test'] },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'app/android/', 'app/ios/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external', 'internal'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['app/**', 'server/**'],
    ignores: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  { ignores: ['app/src/**', 'dev/app/**'], languageOptions: { globals: globals.node } },
  { files: ['**/__tests__/**', 'test/**'], languageOptions: { globals: globals.jest } },
]);
