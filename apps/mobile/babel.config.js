module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // A phone has no environment, so the entry points get their settings at build time.
      test: fileName => /apps[\\/]mobile[\\/](dev[\\/])?index\.js$/.test(fileName ?? ''),
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
