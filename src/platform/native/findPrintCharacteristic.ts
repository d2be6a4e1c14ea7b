import type {Characteristic} from 'react-native-ble-manager';

/** The data characteristics of the radio modules common in thermal printers. */
const KNOWN_CHARACTERISTIC_UUIDS = [
  '2af1',
  'ff02',
  'ffe1',
  'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  '49535343-8841-43f4-a8d4-ecbe34729bb3',
];

/** Generic Access, Generic Attribute and Device Information. */
const METADATA_SERVICE_UUIDS = ['1800', '1801', '180a'];

/** Returns `uuid` in lower case, and in its 16-bit form if it has one. */
function normalizeUuid(uuid: string): string {
  return uuid
    .toLowerCase()
    .replace(/^0000(\w{4})-0000-1000-8000-00805f9b34fb$/, '$1');
}

/** Returns a known print characteristic, or else the first writable one. */
export function findPrintCharacteristic(
  characteristics: Characteristic[],
): Characteristic | undefined {
  const candidates = characteristics.filter(
    ({service, properties}) =>
      (properties.Write || properties.WriteWithoutResponse) &&
      !METADATA_SERVICE_UUIDS.includes(normalizeUuid(service)),
  );
  const knownCandidate = candidates.find(({characteristic}) =>
    KNOWN_CHARACTERISTIC_UUIDS.includes(normalizeUuid(characteristic)),
  );
  return knownCandidate ?? candidates[0];
}
