const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Without `module`, @hookform/resolvers/valibot resolves to its CommonJS build, which adds
    // second, CommonJS copies of valibot and react-hook-form to the bundle.
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
    blockList: [
      // server/contract must resolve the app's copy of valibot, not a second one.
      /[/\\]server[/\\]node_modules[/\\].*/,
      // Vite and Playwright replace these directories while Metro runs, which crashes its watcher.
      /[/\\]node_modules[/\\]\.vite.*/,
      /[/\\]test-results[/\\].*/,
    ],
  },
});
