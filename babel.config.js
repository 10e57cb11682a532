const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the runtime's version, Babel copies every helper newer than 7.0 into each module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
  },
};
