import type {
  Printer,
  PrinterDevice,
  PrinterResult,
} from '../../../src/platform/printer';
import {ResultQueue} from './resultQueue';

export class FakePrinter implements Printer {
  readonly scanResults = new ResultQueue<PrinterResult>(() => ({
    status: 'completed',
  }));
  readonly writeResults = new ResultQueue<PrinterResult>(() => ({
    status: 'completed',
  }));
  /** Every attempted write, including failed ones. */
  readonly writes: {deviceId: string; bytes: Uint8Array}[] = [];
  /** The devices that a successful scan reports. */
  devices: PrinterDevice[] = [{id: 'printer-1', name: 'Test printer'}];

  async scanDevices(
    onDiscover: (device: PrinterDevice) => void,
  ): Promise<PrinterResult> {
    const result = this.scanResults.dequeue();
    if (result.status === 'completed') {
      this.devices.forEach(device => onDiscover(device));
    }
    return result;
  }

  async writeBytes(
    deviceId: string,
    bytes: Uint8Array,
  ): Promise<PrinterResult> {
    this.writes.push({deviceId, bytes});
    return this.writeResults.dequeue();
  }
}
