// Used by Jest. Metro applies the same preset by default.
const PRESET_OPTIONS = { unstable_transformProfile: 'hermes-stable' };

module.exports = {
  presets: [['babel-preset-expo', PRESET_OPTIONS]],
  overrides: [
    {
      // Jest has no UI thread, and compiling the library's own worklets doubles a cold start.
      test: /node_modules[\\/]react-native-reanimated[\\/]/,
      presets: [['babel-preset-expo', { ...PRESET_OPTIONS, worklets: false, reanimated: false }]],
    },
  ],
};
