// Adds the browser preview to the phone's Metro configuration.
const {spawn} = require('node:child_process');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const serveStatic = require('serve-static');
const phoneConfig = require('../../metro.config');

const projectRoot = path.join(__dirname, '../..');

const WEB_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

const fileHandlers = Object.entries({
  '/preview/styles/': 'build/preview',
  '/preview/fonts/': 'node_modules/@react-native-vector-icons/ionicons/fonts',
  '/preview/sqlite/': 'node_modules/sql.js/dist',
  '/preview/': 'dev/preview/public',
}).map(([prefix, directory]) => ({
  prefix,
  serveFile: serveStatic(path.join(projectRoot, directory)),
}));

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return phoneConfig.resolver.resolveRequest(context, moduleName, platform);
  }
  const browserContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  };
  return context.resolveRequest(
    browserContext,
    WEB_MODULES[moduleName] ?? moduleName,
    platform,
  );
}

function enhanceMiddleware(middleware, metroServer) {
  // The watcher exits when its standard input closes, which is when Metro exits.
  spawn(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli'),
      '--input',
      'global.css',
      '--output',
      'build/preview/tailwind.css',
      '--watch',
    ],
    {
      cwd: projectRoot,
      env: {...process.env, NATIVEWIND_OS: 'web'},
      stdio: ['pipe', 'ignore', 'ignore'],
    },
  );
  const handleMetroRequest = phoneConfig.server.enhanceMiddleware(
    middleware,
    metroServer,
  );
  return (request, response, next) => {
    const handler = fileHandlers.find(({prefix}) =>
      request.url.startsWith(prefix),
    );
    if (!handler) {
      return handleMetroRequest(request, response, next);
    }
    request.url = request.url.replace(handler.prefix, '/');
    return handler.serveFile(request, response, next);
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: [...phoneConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
  server: {enhanceMiddleware},
});
