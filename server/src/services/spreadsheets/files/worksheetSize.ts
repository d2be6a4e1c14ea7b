import {HEADER_SEARCH_ROW_COUNT, enforceLimit} from './limits.js';
import {parseColumnLetters} from './sheet.js';

/** The `r` attribute of a row or a cell. The second group matches when the element is empty. */
const REFERENCE_ATTRIBUTE =
  /\br(?<!xmlns:r)\s*=\s*["']([^"']*)["'](?: [st]="\w*"){0,2}( ?\/>)?/g;

export interface WorksheetSize {
  /** The extent of the cells that have content. */
  rowCount: number;
  columnCount: number;
  /** Includes rows that have only formatting. */
  lastRowNumber: number;
}

/** Measures a worksheet from its references, without allocating its cells. Throws at the first row past the limit. */
export function measureWorksheet(xml: string): WorksheetSize {
  const size = {rowCount: 0, columnCount: 0, lastRowNumber: 0};
  for (const [, reference = '', emptyTagEnd] of xml.matchAll(
    REFERENCE_ATTRIBUTE,
  )) {
    const [, letters, digits] = /^([A-Z]{0,3})(\d+)$/.exec(reference) ?? [];
    if (!digits) {
      throw new SyntaxError('worksheet has an invalid cell reference');
    }
    const rowNumber = Number(digits);
    size.lastRowNumber = Math.max(size.lastRowNumber, rowNumber);
    if (letters && !emptyTagEnd) {
      size.rowCount = size.lastRowNumber;
      enforceLimit('tooManyRows', size.rowCount - HEADER_SEARCH_ROW_COUNT);
      size.columnCount = Math.max(
        size.columnCount,
        parseColumnLetters(letters) + 1,
      );
    }
  }
  return size;
}
