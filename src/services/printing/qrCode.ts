// Metro inlines this import, so the library loads on the first call.
import {create as createQrCode} from 'qrcode';

/** The blank border that the QR specification requires, in modules. */
const QUIET_ZONE_SIZE = 4;

export interface QrMatrix {
  /** In modules, with the quiet zone. */
  size: number;
  isDark(rowIndex: number, columnIndex: number): boolean;
}

export function createQrMatrix(text: string): QrMatrix {
  const {modules} = createQrCode(text);
  const isInSymbol = (index: number): boolean =>
    index >= QUIET_ZONE_SIZE && index < QUIET_ZONE_SIZE + modules.size;
  return {
    size: modules.size + 2 * QUIET_ZONE_SIZE,
    isDark: (rowIndex, columnIndex) =>
      isInSymbol(rowIndex) &&
      isInSymbol(columnIndex) &&
      Boolean(
        modules.get(rowIndex - QUIET_ZONE_SIZE, columnIndex - QUIET_ZONE_SIZE),
      ),
  };
}

/** Returns the SVG path of the dark modules, and the `viewBox` that holds it. */
export function createQrPath(text: string): {viewBox: string; path: string} {
  const {size, isDark} = createQrMatrix(text);
  let path = '';
  for (let rowIndex = 0; rowIndex < size; rowIndex++) {
    for (let columnIndex = 0; columnIndex < size; columnIndex++) {
      if (isDark(rowIndex, columnIndex)) {
        path += `M${columnIndex} ${rowIndex}h1v1h-1z`;
      }
    }
  }
  return {viewBox: `0 0 ${size} ${size}`, path};
}
