import type {Characteristic} from 'react-native-ble-manager';
import {findPrintCharacteristic} from './findPrintCharacteristic';

function buildCharacteristic(
  service: string,
  characteristic: string,
  properties: Characteristic['properties'] = {Write: 'Write'},
): Characteristic {
  return {service, characteristic, properties};
}

describe('findPrintCharacteristic', () => {
  it.each(['2AF1', '00002af1-0000-1000-8000-00805f9b34fb'])(
    'prefers the known characteristic %s',
    uuid => {
      const unknown = buildCharacteristic('fee7', 'fec7');
      const known = buildCharacteristic('18f0', uuid);

      expect(findPrintCharacteristic([unknown, known])).toBe(known);
    },
  );

  it('falls back to the first writable characteristic', () => {
    const readOnly = buildCharacteristic('ae30', 'ae02', {Read: 'Read'});
    const writable = buildCharacteristic('ae30', 'ae01', {
      WriteWithoutResponse: 'WriteWithoutResponse',
    });

    expect(findPrintCharacteristic([readOnly, writable])).toBe(writable);
  });

  it('ignores a writable device name', () => {
    const deviceName = buildCharacteristic('1800', '2a00');

    expect(findPrintCharacteristic([deviceName])).toBeUndefined();
  });
});
