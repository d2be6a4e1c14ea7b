import {encode as encodeGbk} from 'gbk.js/dist/gbk';
import type {PaperWidth} from '../../platform/printer';
import type {PrintedField} from './documentModel';
import {createQrMatrix} from './qrCode';
import {layOutGrid, layOutPair, sanitizeText, wrapText} from './receiptText';

const COLUMN_COUNTS: Record<PaperWidth, number> = {58: 32, 80: 48};
/** The printer doubles each pixel, so a module is 0.75 mm at 203 dpi. */
const QR_PIXELS_PER_MODULE = 3;

const LF = 0x0a;
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;
const COMMANDS = {
  initialize: [ESC, 0x40],
  enableChinese: [FS, 0x26],
  setCentered: [ESC, 0x61],
  setBold: [ESC, 0x45],
  setDoubleHeight: [GS, 0x21],
  printDoubledRaster: [GS, 0x76, 0x30, 3],
  feedToTearBar: [ESC, 0x64, 4],
  cut: [GS, 0x56, 0x42, 0],
};

interface TextStyle {
  isCentered?: boolean;
  isBold?: boolean;
  isDoubleHeight?: boolean;
}

/** Collects the ESC/POS bytes of one print job. */
export class ReceiptBuilder {
  private readonly bytes = [...COMMANDS.initialize, ...COMMANDS.enableChinese];
  private readonly columnCount: number;

  constructor(paperWidth: PaperWidth) {
    this.columnCount = COLUMN_COUNTS[paperWidth];
  }

  addText(text: string, style: TextStyle = {}): void {
    this.addRows(wrapText(text, this.columnCount), style);
  }

  addFields(fields: PrintedField[]): void {
    for (const {label, value, isEmphasized} of fields) {
      this.addRows(layOutPair(label, value, this.columnCount), {
        isBold: isEmphasized,
      });
    }
  }

  addGrid(cells: string[]): void {
    this.addRows(layOutGrid(cells, this.columnCount));
  }

  addRule(character = '-'): void {
    this.addRows([character.repeat(this.columnCount)]);
  }

  addBlankRow(): void {
    this.bytes.push(LF);
  }

  /** Sends a raster image, because not every printer has the QR code commands. */
  addQrCode(text: string): void {
    const {size, isDark} = createQrMatrix(text);
    const height = size * QR_PIXELS_PER_MODULE;
    const bytesPerRow = Math.ceil(height / 8);
    const getModuleIndex = (pixelIndex: number): number =>
      Math.floor(pixelIndex / QR_PIXELS_PER_MODULE);
    this.bytes.push(...COMMANDS.setCentered, 1, ...COMMANDS.printDoubledRaster);
    this.bytes.push(bytesPerRow, 0, height % 256, Math.floor(height / 256));
    for (let y = 0; y < height; y++) {
      for (let byteIndex = 0; byteIndex < bytesPerRow; byteIndex++) {
        let byte = 0;
        for (let x = byteIndex * 8; x < (byteIndex + 1) * 8; x++) {
          byte =
            byte * 2 + Number(isDark(getModuleIndex(y), getModuleIndex(x)));
        }
        this.bytes.push(byte);
      }
    }
  }

  /** A printer without a cutter only feeds the paper. */
  addCut(): void {
    this.bytes.push(...COMMANDS.feedToTearBar, ...COMMANDS.cut);
  }

  getBytes(): Uint8Array {
    return Uint8Array.from(this.bytes);
  }

  private addRows(
    rows: string[],
    {
      isCentered = false,
      isBold = false,
      isDoubleHeight = false,
    }: TextStyle = {},
  ): void {
    this.bytes.push(...COMMANDS.setCentered, Number(isCentered));
    this.bytes.push(...COMMANDS.setBold, Number(isBold));
    this.bytes.push(...COMMANDS.setDoubleHeight, Number(isDoubleHeight));
    for (const row of rows) {
      this.bytes.push(...encodeGbk(sanitizeText(row)), LF);
    }
  }
}
