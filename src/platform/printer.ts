export interface PrinterDevice {
  /** Stable on this phone, and different on another: do not sync it. */
  id: string;
  name: string;
}

/** In millimetres. */
export const PAPER_WIDTHS = [58, 80] as const;
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

export type PrinterFailureCode =
  | 'permissionDenied'
  | 'bluetoothOff'
  | 'bluetoothUnavailable'
  /** The printer is off, out of range or connected to another phone. */
  | 'connectionFailed'
  /** The device has no writable characteristic. */
  | 'unsupportedDevice'
  /** The transfer stopped, possibly after printing a part. */
  | 'writeFailed';

export type PrinterResult =
  {status: 'completed'} | {status: 'failed'; code: PrinterFailureCode};

/** The Bluetooth Low Energy transport to a thermal printer. */
export interface Printer {
  /**
   * Scans for six seconds and calls `onDiscover` once for each named device.
   * Printers advertise no common service, so other devices are reported too.
   */
  scanDevices(
    onDiscover: (device: PrinterDevice) => void,
  ): Promise<PrinterResult>;
  /** Connects to `deviceId`, sends `bytes` and disconnects. Needs no scan. */
  writeBytes(deviceId: string, bytes: Uint8Array): Promise<PrinterResult>;
}
