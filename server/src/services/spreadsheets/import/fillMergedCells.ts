import type {ImportField} from '../../../schemas/importRows.js';
import type {CellValue} from '../files/sheet.js';
import type {Table} from './findTable.js';
import type {Mapping} from './mapping.js';

/** Repeating one of these in each row of a merged cell would count it several times. */
const SUMMED_FIELDS: ImportField[] = ['openingStock', 'openingBalance'];

function fillColumn(
  {dataRows, mergedRanges}: Table,
  columnIndex: number,
): void {
  const lastRowByFirstRow = new Map(
    mergedRanges
      .filter(range => range.columnIndex === columnIndex)
      .map(range => [range.firstRowNumber, range.lastRowNumber]),
  );
  let value: CellValue = '';
  let lastRowNumber = 0;
  for (const {rowNumber, cells} of dataRows) {
    if (rowNumber <= lastRowNumber) {
      cells[columnIndex] = value;
    } else {
      value = cells[columnIndex] ?? '';
      lastRowNumber = lastRowByFirstRow.get(rowNumber) ?? 0;
    }
  }
}

/** Copies the value of each merged cell, which a workbook stores in its first row only, to its other rows in `table`. */
export function fillMergedCells(table: Table, mapping: Mapping): void {
  mapping.forEach((field, columnIndex) => {
    if (field && !SUMMED_FIELDS.includes(field)) {
      fillColumn(table, columnIndex);
    }
  });
}
