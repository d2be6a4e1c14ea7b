import {ApiError} from '../../../errors.js';
import {isUnitText} from '../cells/numberParsers.js';
import {CURRENCY_SIGN, parseNumberText} from '../cells/numberText.js';
import {HEADER_SEARCH_ROW_COUNT, enforceLimit} from '../files/limits.js';
import {
  type CellValue,
  type Sheet,
  type SheetRow,
  formatCell,
  hasValue,
} from '../files/sheet.js';

const TOTALS_LABEL =
  /^((grand|sub-?)?totals?|(本页)?[合总總小共][计計]|汇总):?(\(.*\)|\d+(items|rows|项|条|家)?)?$/i;

export interface Table {
  sheetName: string | null;
  headerRow: SheetRow;
  dataRows: SheetRow[];
  skippedRowNumbers: number[];
}

function isTotalsLabel(text: string): boolean {
  return TOTALS_LABEL.test(text.normalize('NFKC').replace(/\s/g, ''));
}

function isAmountOrUnit(text: string): boolean {
  return (
    !/\p{L}/u.test(text) || isUnitText(text) || parseNumberText(text) !== null
  );
}

function isTotalsRow({cells}: SheetRow): boolean {
  const [label = '', ...otherTexts] = cells.filter(hasValue).map(formatCell);
  return isTotalsLabel(label) && otherTexts.every(isAmountOrUnit);
}

function isUnitsRow({cells}: SheetRow): boolean {
  return cells.every(cell => {
    const text = formatCell(cell)
      .replace(CURRENCY_SIGN, '')
      .replace(/[()[\]（）]/g, '');
    return text === '' || isUnitText(text);
  });
}

function hasSameCells(row: SheetRow, otherRow: SheetRow): boolean {
  return otherRow.cells.every((cell, index) => cell === row.cells[index]);
}

/** Finds the table below the row with the most known headers. Without any, the first of the widest rows is the header. */
export function findTable(
  sheets: Sheet[],
  countHeaders: (cells: CellValue[]) => number,
): Table {
  const candidates = sheets.flatMap(sheet =>
    sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((headerRow, index) => ({
      sheet,
      headerRow,
      index,
      headerCount: countHeaders(headerRow.cells),
      valueCount: headerRow.cells.filter(hasValue).length,
    })),
  );
  const [bestCandidate] = candidates.sort(
    (a, b) => b.headerCount - a.headerCount || b.valueCount - a.valueCount,
  );
  if (!bestCandidate) {
    throw new ApiError('unreadableFile', 'file has no rows', {
      reason: 'emptyFile',
    });
  }
  const {sheet, headerRow, index} = bestCandidate;
  const dataRows: SheetRow[] = [];
  const skippedRowNumbers: number[] = [];
  for (const row of sheet.rows.slice(index + 1)) {
    const isBelowHeader = row.rowNumber === headerRow.rowNumber + 1;
    if (
      (isBelowHeader && isUnitsRow(row)) ||
      isTotalsRow(row) ||
      hasSameCells(row, headerRow)
    ) {
      skippedRowNumbers.push(row.rowNumber);
    } else {
      dataRows.push(row);
    }
  }
  enforceLimit('tooManyRows', dataRows.length);
  return {sheetName: sheet.name, headerRow, dataRows, skippedRowNumbers};
}
