// The entry point of the browser preview. It hands the app stand-ins for the device, and the real server.
import {type ReactElement, useEffect, useState} from 'react';
import {flushSync} from 'react-dom';
import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {createRemoteServices} from '../../src/api/remoteServices';
import {KEY_VALUE_FILE_NAME} from '../../src/database/keyValueStorage';
import type {Dependencies} from '../../src/features/dependencies';
import {createPreviewCapabilities} from './capabilities';
import {previewSqliteDriver} from './sqlite';

const NETWORK_EVENTS = ['online', 'offline'];

const dependencies: Dependencies = {
  apiUrl:
    new URLSearchParams(location.search).get('api') ?? 'http://localhost:3000',
  sqlite: previewSqliteDriver,
  tokenStorage: {
    loadTokens: async () =>
      JSON.parse(localStorage.getItem('tokens') ?? 'null'),
    saveTokens: async tokens =>
      localStorage.setItem('tokens', JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem('tokens'),
  },
  connectivity: {
    isOnline: () => navigator.onLine,
    subscribe(listener) {
      NETWORK_EVENTS.forEach(name => window.addEventListener(name, listener));
      return () =>
        NETWORK_EVENTS.forEach(name =>
          window.removeEventListener(name, listener),
        );
    },
  },
  deviceLocale: {
    languageCode: navigator.language.split('-')[0],
    currency: 'CNY',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    decimalSeparator: '.',
  },
  deviceName: 'Browser preview',
  capabilities: createPreviewCapabilities(),
  createRemoteServices,
};

/** The browser tests call `window.restartApp`, which also forgets a half-typed order. It is much quicker than a reload. */
function Preview(): ReactElement {
  const [launchCount, setLaunchCount] = useState(0);
  useEffect(() => {
    Object.assign(window, {
      async restartApp() {
        await (
          await previewSqliteDriver.openConnection(KEY_VALUE_FILE_NAME)
        ).deleteFile();
        flushSync(() => setLaunchCount(count => count + 1));
      },
    });
  }, []);
  return <App key={launchCount} dependencies={dependencies} />;
}

AppRegistry.registerComponent('Weftbook', () => Preview);
AppRegistry.runApplication('Weftbook', {
  rootTag: document.getElementById('root'),
});
