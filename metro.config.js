const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Metro's default tries .json before .ts, unlike TypeScript, Jest and Vite. It would resolve
    // "content/sessions" to sessions.json instead of the sessions.ts beside it.
    sourceExts: ['js', 'jsx', 'ts', 'tsx', 'json'],
  },
  transformer: {
    getTransformOptions: async () => ({
      // Metro's import transform gives smaller bytecode than Babel's. It has no live bindings, so
      // an exported variable must not be reassigned. babel.config.js turns Babel's off for Metro.
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
});
