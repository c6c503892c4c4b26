module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: {'@recado': './src', '@i18n': './i18n'}}],
    'react-native-worklets/plugin',
  ],
};
