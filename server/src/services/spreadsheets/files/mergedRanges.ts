import {type MergedRange, parseColumnLetters} from './sheet.js';

const MERGED_RANGE = /[<:]mergeCell ref="([A-Z]{1,3})(\d+):[A-Z]{1,3}(\d+)"/g;

/** Lists the merged cells of a worksheet that span several rows. */
export function listMergedRanges(worksheetXml: string): MergedRange[] {
  return [...worksheetXml.matchAll(MERGED_RANGE)]
    .map(([, letters = '', firstRow, lastRow]) => ({
      columnIndex: parseColumnLetters(letters),
      firstRowNumber: Number(firstRow),
      lastRowNumber: Number(lastRow),
    }))
    .filter(range => range.lastRowNumber > range.firstRowNumber);
}
