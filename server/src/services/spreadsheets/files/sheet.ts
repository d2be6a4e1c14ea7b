/** A blank cell is an empty string. Only an XLSX file has numbers and dates. */
export type CellValue = string | number | Date;

export interface SheetRow {
  /** Starts at 1, as a spreadsheet shows it. */
  rowNumber: number;
  cells: CellValue[];
}

/** A cell that is merged over several rows. */
export interface MergedRange {
  columnIndex: number;
  firstRowNumber: number;
  lastRowNumber: number;
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Excludes blank rows. */
  rows: SheetRow[];
  mergedRanges: MergedRange[];
}

const MAX_EXCERPT_LENGTH = 80;

export function hasValue(cell: CellValue): boolean {
  return cell !== '';
}

/** Formats the start of `cell` for display. */
export function formatCell(cell: CellValue = ''): string {
  return cell instanceof Date
    ? String(cell.toJSON()).slice(0, 10)
    : String(cell).slice(0, MAX_EXCERPT_LENGTH);
}

/** Converts index 0 to `A`, and 26 to `AA`. */
export function formatColumnLetters(columnIndex: number): string {
  const prefix =
    columnIndex < 26
      ? ''
      : formatColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

/** The inverse of `formatColumnLetters`. */
export function parseColumnLetters(letters: string): number {
  return (
    [...letters].reduce(
      (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
      0,
    ) - 1
  );
}
