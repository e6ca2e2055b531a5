module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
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
