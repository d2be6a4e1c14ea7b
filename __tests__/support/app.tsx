// Drives the real screens over real SQLite and the real server.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {App} from '../../App';
import {createFakeCapabilities} from '../../dev/fakes/capabilities';
import {FakeConnectivity} from '../../dev/fakes/connectivity';
import {FakeTokenStorage} from '../../dev/fakes/tokenStorage';
import {createNodeSqliteDriver} from '../../dev/nodeSqlite';
import {createRemoteServices} from '../../src/api/remoteServices';
import {TEST_SERVER_URL} from './phones';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'weftbook-test-'));
afterAll(() => rmSync(temporaryDirectory, {recursive: true}));

/** Returns the dependencies of a new installation. Launching them again is a restart. */
export function installApp(overrides = {}) {
  return {
    apiUrl: TEST_SERVER_URL,
    sqlite: createNodeSqliteDriver(
      mkdtempSync(path.join(temporaryDirectory, 'phone-')),
    ),
    tokenStorage: new FakeTokenStorage(),
    connectivity: new FakeConnectivity(),
    deviceLocale: {
      languageCode: 'en',
      currency: 'CNY',
      timeZone: 'Asia/Shanghai',
      decimalSeparator: '.',
    },
    deviceName: 'Test phone',
    capabilities: createFakeCapabilities(),
    createRemoteServices,
    ...overrides,
  };
}

export async function launchApp(dependencies = installApp()) {
  await renderAsync(<App dependencies={dependencies} />);
  return dependencies;
}

export function quitApp() {
  return screen.unmountAsync();
}

/** A sheet renders after the screen under it, so the last match is the topmost. */
async function findTopmost(query) {
  return (await query).at(-1);
}

/** Does not wait for the handler, which may itself be waiting for the answer to a dialog. */
function pressElement(element) {
  return act(async () => {
    fireEvent.press(element);
  });
}

export async function pressText(text) {
  await pressElement(await findTopmost(screen.findAllByText(text)));
}

export async function pressLabel(label) {
  await pressElement(await findTopmost(screen.findAllByLabelText(label)));
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(
    await findTopmost(screen.findAllByLabelText(label)),
    text,
  );
}

export async function submitSignIn({login, password}) {
  await fillField('Phone number or e-mail', login);
  await fillField('Password', password);
  await pressText('Sign in');
}

/** Syncs the headless `phone`, and signs its user in on the screens of another installation. */
export async function openAppAs(phone, dependencies = installApp()) {
  await phone.syncAllowingRejections();
  await launchApp(dependencies);
  await submitSignIn(phone.account);
  await screen.findByText('Synced');
  return dependencies;
}

export async function toggleSwitch(label, isOn) {
  await fireEventAsync(
    await findTopmost(screen.findAllByLabelText(label)),
    'valueChange',
    isOn,
  );
}
