const path = require('node:path');

const entryPath = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // The plugin also inlines every `process.env` variable that a file reads, so it runs on the entry point alone.
      test: fileName => fileName === entryPath,
      plugins: [
        ['module:react-native-dotenv', {allowlist: ['API_URL', 'SENTRY_DSN']}],
      ],
    },
  ],
};
