import 'react-native-get-random-values';
import 'intl-pluralrules';
import './global.css';
import {API_URL, SENTRY_DSN} from '@env';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createRemoteServices} from './src/api/remoteServices';
import {createNativeCapabilities} from './src/platform/native/capabilities';
import {createNativeConnectivity} from './src/platform/native/connectivity';
import {getNativeDeviceLocale} from './src/platform/native/deviceLocale';
import {getNativeDeviceName} from './src/platform/native/deviceName';
import {nativeSqliteDriver} from './src/platform/native/sqlite';
import {nativeTokenStorage} from './src/platform/native/tokenStorage';

if (!API_URL && !__DEV__) {
  throw new Error('API_URL must be set for a release build');
}

/** @type {import('./src/features/dependencies').Dependencies} */
const dependencies = {
  apiUrl: API_URL || 'http://localhost:3000',
  sqlite: nativeSqliteDriver,
  tokenStorage: nativeTokenStorage,
  connectivity: createNativeConnectivity(),
  deviceLocale: getNativeDeviceLocale(),
  deviceName: getNativeDeviceName(),
  capabilities: createNativeCapabilities({sentryDsn: SENTRY_DSN}),
  createRemoteServices,
};

AppRegistry.registerComponent(appName, () => () => (
  <App dependencies={dependencies} />
));
