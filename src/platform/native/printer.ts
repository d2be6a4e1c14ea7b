import {Mutex} from 'async-mutex';
import BleManager, {BleScanMode} from 'react-native-ble-manager';
import type {Printer, PrinterDevice, PrinterResult} from '../printer';
import {prepareBluetooth} from './bluetooth';
import {
  connectToPrinter,
  type PrinterConnection,
  writeInChunks,
} from './printerConnection';
import {applyTimeout, waitForDuration} from './timers';

const SCAN_DURATION_MS = 6000;

/** A connection attempt on iOS never times out by itself. */
const CONNECTION_TIMEOUT_MS = 12_000;

const jobMutex = new Mutex();

async function scanDevices(
  onDiscover: (device: PrinterDevice) => void,
): Promise<PrinterResult> {
  const reportedIds = new Set<string>();
  const subscription = BleManager.onDiscoverPeripheral(peripheral => {
    const name = peripheral.name || peripheral.advertising.localName;
    if (name && !reportedIds.has(peripheral.id)) {
      reportedIds.add(peripheral.id);
      onDiscover({id: peripheral.id, name});
    }
  });
  try {
    await BleManager.scan({scanMode: BleScanMode.LowLatency});
    await waitForDuration(SCAN_DURATION_MS);
    await BleManager.stopScan();
    return {status: 'completed'};
  } catch {
    return {status: 'failed', code: 'bluetoothUnavailable'};
  } finally {
    subscription.remove();
  }
}

// The library rejects with plain strings, so the failed step determines the code.
async function sendJob(
  deviceId: string,
  bytes: Uint8Array,
): Promise<PrinterResult> {
  let connection: PrinterConnection | null = null;
  try {
    connection = await applyTimeout(
      connectToPrinter(deviceId),
      CONNECTION_TIMEOUT_MS,
    );
    if (!connection) {
      return {status: 'failed', code: 'unsupportedDevice'};
    }
    await writeInChunks(connection, bytes);
    return {status: 'completed'};
  } catch {
    return {
      status: 'failed',
      code: connection ? 'writeFailed' : 'connectionFailed',
    };
  } finally {
    // Also cancels a pending attempt. It rejects if the device was never found.
    await BleManager.disconnect(deviceId).catch(() => undefined);
  }
}

async function runWithBluetooth(
  operation: () => Promise<PrinterResult>,
): Promise<PrinterResult> {
  const failureCode = await prepareBluetooth();
  return failureCode ? {status: 'failed', code: failureCode} : operation();
}

export const nativePrinter: Printer = {
  scanDevices: onDiscover => runWithBluetooth(() => scanDevices(onDiscover)),
  writeBytes: (deviceId, bytes) =>
    jobMutex.runExclusive(() =>
      runWithBluetooth(() => sendJob(deviceId, bytes)),
    ),
};
