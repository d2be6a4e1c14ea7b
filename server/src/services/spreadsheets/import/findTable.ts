import {ApiError} from '../../../errors.js';
import {HEADER_SEARCH_ROW_COUNT, enforceLimit} from '../files/limits.js';
import {
  type CellValue,
  type MergedRange,
  type Sheet,
  type SheetRow,
  hasValue,
} from '../files/sheet.js';
import {
  findMoneyMultiplier,
  isSeparatorRow,
  isTotalsOrFooterRow,
  parseUnitsRow,
} from './rowKinds.js';

export interface Table {
  sheetName: string | null;
  headerRow: SheetRow;
  dataRows: SheetRow[];
  skippedRowNumbers: number[];
  mergedRanges: MergedRange[];
  /** From a row of units below the header. Empty without one. */
  columnUnits: string[];
  /** From the title rows. Empty when they name none. */
  moneyMultiplier: string;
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
  const nextRow = sheet.rows[index + 1];
  const columnUnits =
    nextRow?.rowNumber === headerRow.rowNumber + 1
      ? parseUnitsRow(nextRow)
      : null;
  for (const row of sheet.rows.slice(index + 1)) {
    if (
      (columnUnits && row === nextRow) ||
      isTotalsOrFooterRow(row) ||
      isSeparatorRow(row) ||
      hasSameCells(row, headerRow)
    ) {
      skippedRowNumbers.push(row.rowNumber);
    } else {
      dataRows.push(row);
    }
  }
  enforceLimit('tooManyRows', dataRows.length);
  return {
    sheetName: sheet.name,
    headerRow,
    dataRows,
    skippedRowNumbers,
    mergedRanges: sheet.mergedRanges,
    columnUnits: columnUnits ?? [],
    moneyMultiplier: findMoneyMultiplier(sheet.rows.slice(0, index)),
  };
}
