const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');
const {withNativeWind} = require('nativewind/metro');

const serverDirectory = path.join(__dirname, 'server', path.sep);

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: [new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`)],
    // Without `module`, Victory, d3, valibot and react-hook-form are bundled twice: as ES modules and as CommonJS.
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
  },
});

module.exports = withSentryConfig(
  withNativeWind(config, {
    input: './global.css',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  }),
  {
    includeWebReplay: false,
    includeWebFeedback: false,
    enableSourceContextInDevelopment: false,
  },
);
