import BleManager, {BleState} from 'react-native-ble-manager';
import type {PrinterFailureCode} from '../printer';
import {requestBluetoothPermission} from './permissions';
import {waitForDuration} from './timers';

const STATE_POLL_INTERVAL_MS = 100;
const STATE_TIMEOUT_MS = 3000;

const TRANSIENT_STATES = [
  BleState.Unknown,
  BleState.Resetting,
  BleState.TurningOn,
];

const FAILURE_CODES: Record<BleState, PrinterFailureCode | null> = {
  [BleState.On]: null,
  [BleState.Off]: 'bluetoothOff',
  [BleState.TurningOff]: 'bluetoothOff',
  [BleState.TurningOn]: 'bluetoothOff',
  [BleState.Unauthorized]: 'permissionDenied',
  [BleState.Resetting]: 'bluetoothUnavailable',
  [BleState.Unknown]: 'bluetoothUnavailable',
  [BleState.Unsupported]: 'bluetoothUnavailable',
};

/** iOS reports `unknown` for a moment after the manager starts. */
async function waitForStableState(): Promise<BleState> {
  const deadline = Date.now() + STATE_TIMEOUT_MS;
  let state = await BleManager.checkState();
  while (TRANSIENT_STATES.includes(state) && Date.now() < deadline) {
    await waitForDuration(STATE_POLL_INTERVAL_MS);
    state = await BleManager.checkState();
  }
  return state;
}

/**
 * Requests permission and starts the manager. Returns `null` when Bluetooth is
 * ready. Starting prompts the user on iOS, so it is deferred until first use.
 */
export async function prepareBluetooth(): Promise<PrinterFailureCode | null> {
  // iOS also answers `unavailable` when Bluetooth is off, so the manager's state
  // decides that case.
  if ((await requestBluetoothPermission()) === 'denied') {
    return 'permissionDenied';
  }
  if (!(await BleManager.isStarted())) {
    try {
      await BleManager.start({showAlert: false});
    } catch {
      // Android rejects when the device has no Bluetooth adapter.
      return 'bluetoothUnavailable';
    }
  }
  return FAILURE_CODES[await waitForStableState()];
}
