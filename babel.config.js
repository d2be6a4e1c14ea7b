module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    ['module:react-native-dotenv', {allowlist: ['API_URL', 'SENTRY_DSN']}],
    '@babel/plugin-transform-export-namespace-from',
  ],
};
