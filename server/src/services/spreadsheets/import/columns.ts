import type {
  DecimalMark,
  PreviewSummary,
} from '../../../schemas/importPreview.js';
import type {ImportField} from '../../../schemas/importRows.js';
import {findDecimalMarks} from '../cells/numberText.js';
import {isNumericField} from '../cells/parseCell.js';
import {formatCell, formatColumnLetters, hasValue} from '../files/sheet.js';
import type {Table} from './findTable.js';
import {type Mapping, findHeaderUnit} from './mapping.js';

const SAMPLE_COUNT = 3;
const SAMPLED_ROW_COUNT = 100;

export interface MappedColumn {
  index: number;
  field: ImportField;
  headerUnit: string;
  decimalMark: DecimalMark | null;
}

function findColumnUnit(
  table: Table,
  columnIndex: number,
  field: ImportField,
): string {
  const isMoney = field === 'openingBalance' || field === 'creditLimit';
  return (
    findHeaderUnit(table.headerRow.cells[columnIndex] ?? '') ||
    table.columnUnits[columnIndex] ||
    (isMoney ? table.moneyMultiplier : '')
  );
}

function findColumnDecimalMarks(
  {dataRows}: Table,
  columnIndex: number,
): DecimalMark[] {
  const cells = dataRows.map(row => row.cells[columnIndex]);
  return findDecimalMarks(
    new Set(cells.filter(cell => typeof cell === 'string')),
  );
}

function getConsistentMark([
  firstMark,
  ...otherMarks
]: DecimalMark[]): DecimalMark | null {
  return firstMark && otherMarks.every(mark => mark === firstMark)
    ? firstMark
    : null;
}

/** A column's decimal mark is the requested one, else the one that its numbers agree on, else the table's. */
export function createMappedColumns(
  table: Table,
  mapping: Mapping,
  requestedMark?: DecimalMark,
): MappedColumn[] {
  const marksByColumn = mapping.map((field, index) =>
    field && isNumericField(field) ? findColumnDecimalMarks(table, index) : [],
  );
  const tableMark = getConsistentMark(marksByColumn.flat());
  return mapping.flatMap((field, index) =>
    field
      ? {
          index,
          field,
          headerUnit: findColumnUnit(table, index, field),
          decimalMark:
            requestedMark ??
            getConsistentMark(marksByColumn[index] ?? []) ??
            tableMark,
        }
      : [],
  );
}

export function describeColumns({
  headerRow,
  dataRows,
}: Table): PreviewSummary['columns'] {
  const sampledRows = dataRows.slice(0, SAMPLED_ROW_COUNT);
  return headerRow.cells.map((header, index) => ({
    letter: formatColumnLetters(index),
    header: formatCell(header),
    samples: sampledRows
      .map(row => formatCell(row.cells[index]))
      .filter(hasValue)
      .slice(0, SAMPLE_COUNT),
  }));
}
