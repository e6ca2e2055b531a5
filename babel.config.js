const path = require('node:path');
const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Told the runtime's version, Babel imports its helpers instead of copying them into each module.
  presets: [
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  plugins: [
    ['react-compiler', { sources: [path.join(__dirname, 'src')] }],
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: file => /src.config.environment\.ts$/.test(file),
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
