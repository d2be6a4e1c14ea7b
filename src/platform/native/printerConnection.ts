import {Platform} from 'react-native';
import BleManager, {type Characteristic} from 'react-native-ble-manager';
import {findPrintCharacteristic} from './findPrintCharacteristic';
import {applyTimeout, waitForDuration} from './timers';

const DEFAULT_MTU = 23;
const PREFERRED_MTU = 185;
const ATT_HEADER_BYTES = 3;
const CHUNK_TIMEOUT_MS = 10_000;

/** Unacknowledged writes have no flow control and can overrun the printer. */
const UNACKNOWLEDGED_WRITE_INTERVAL_MS = 20;

/** Disconnecting discards packets that the radio has not sent yet. */
const FLUSH_DELAY_MS = 500;

export interface PrinterConnection {
  deviceId: string;
  target: Characteristic;
  chunkSize: number;
}

async function negotiateChunkSize(deviceId: string): Promise<number> {
  const maxChunkSize = PREFERRED_MTU - ATT_HEADER_BYTES;
  if (Platform.OS === 'ios') {
    return Math.min(
      maxChunkSize,
      await BleManager.getMaximumWriteValueLengthForWithoutResponse(deviceId),
    );
  }
  // A Bluetooth 4.0 printer may refuse the request.
  const mtu = await BleManager.requestMTU(deviceId, PREFERRED_MTU).catch(
    () => DEFAULT_MTU,
  );
  return Math.min(maxChunkSize, mtu - ATT_HEADER_BYTES);
}

/** Returns `null` if the connected device has no writable characteristic. */
export async function connectToPrinter(
  deviceId: string,
): Promise<PrinterConnection | null> {
  await BleManager.connect(deviceId);
  const {characteristics = []} = await BleManager.retrieveServices(deviceId);
  const target = findPrintCharacteristic(characteristics);
  if (!target) {
    return null;
  }
  return {deviceId, target, chunkSize: await negotiateChunkSize(deviceId)};
}

async function writeChunk(
  {deviceId, target, chunkSize}: PrinterConnection,
  chunk: number[],
): Promise<void> {
  const {service, characteristic, properties} = target;
  if (properties.Write) {
    await BleManager.write(deviceId, service, characteristic, chunk, chunkSize);
    return;
  }
  await BleManager.writeWithoutResponse(
    deviceId,
    service,
    characteristic,
    chunk,
    chunkSize,
  );
  await waitForDuration(UNACKNOWLEDGED_WRITE_INTERVAL_MS);
}

export async function writeInChunks(
  connection: PrinterConnection,
  bytes: Uint8Array,
): Promise<void> {
  const {chunkSize} = connection;
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    const chunk = Array.from(bytes.subarray(offset, offset + chunkSize));
    await applyTimeout(writeChunk(connection, chunk), CHUNK_TIMEOUT_MS);
  }
  await waitForDuration(FLUSH_DELAY_MS);
}
