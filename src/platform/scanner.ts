/** Props of a camera view that fills its parent and reads QR codes and barcodes. */
export interface ScannerProps {
  /** Repeats about once a second while `code` stays in view. */
  onScan(code: string): void;
  isTorchOn?: boolean;
}
