import {type Unzipped, strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import readXlsxFile, {type SheetData} from 'read-excel-file/universal';
import {ApiError} from '../../../errors.js';
import {convertToDisplayedText, findZeroPaddedStyles} from './displayedText.js';
import {enforceLimit} from './limits.js';
import {listMergedRanges} from './mergedRanges.js';
import {
  type CellValue,
  type MergedRange,
  type Sheet,
  type SheetRow,
  hasValue,
} from './sheet.js';
import {listWorksheets} from './worksheetList.js';
import {measureWorksheet} from './worksheetSize.js';

interface PreparedWorkbook {
  archive: Uint8Array;
  mergedRangesBySheet: MergedRange[][];
}

/** fflate inflates an entry into a buffer of its declared size, so a false declaration cannot allocate more. */
function unpackXmlEntries(content: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(content, {
    filter({name, size, originalSize}) {
      const isXml = /\.(xml|rels)$/.test(name);
      unpackedBytes += isXml ? Math.max(size, originalSize) : 0;
      enforceLimit('unpackedTooLarge', unpackedBytes);
      return isXml;
    },
  });
}

/**
 * Returns an uncompressed copy of the workbook that is within the limits. read-excel-file has none of its own,
 * and allocates every cell between A1 and the last one.
 */
function prepareWorkbook(content: Uint8Array): PreparedWorkbook {
  const entries = unpackXmlEntries(content);
  const readEntry = (name: string): string =>
    strFromU8(entries[name] ?? new Uint8Array());
  const zeroPaddedStyles = findZeroPaddedStyles(readEntry('xl/styles.xml'));
  const mergedRangesByPath = new Map<string, MergedRange[]>();
  let cellCount = 0;
  for (const [name, bytes] of Object.entries(entries)) {
    // `strFromU8` needs several times the entry's size in memory.
    const xml = Buffer.from(
      bytes.buffer,
      bytes.byteOffset,
      bytes.length,
    ).toString();
    if (/[<:]sheetData\b/.test(xml)) {
      const {rowCount, columnCount, lastRowNumber} = measureWorksheet(xml);
      cellCount += Math.max(rowCount * columnCount, lastRowNumber);
      enforceLimit('tooManyColumns', columnCount);
      enforceLimit('tooManyCells', cellCount);
      entries[name] = strToU8(convertToDisplayedText(xml, zeroPaddedStyles));
      mergedRangesByPath.set(name, listMergedRanges(xml));
    }
  }
  const {paths, workbookXml} = listWorksheets(
    readEntry('xl/workbook.xml'),
    readEntry('xl/_rels/workbook.xml.rels'),
  );
  entries['xl/workbook.xml'] = strToU8(workbookXml);
  return {
    archive: zipSync(entries, {level: 0}),
    mergedRangesBySheet: paths.map(path => mergedRangesByPath.get(path) ?? []),
  };
}

function convertCell(value: unknown): CellValue {
  return typeof value === 'number' || value instanceof Date
    ? value
    : String(value ?? '');
}

function convertRows(data: SheetData): SheetRow[] {
  return data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(convertCell),
    }))
    .filter(row => row.cells.some(hasValue));
}

/** A shared string is stored once, so the text of the cells can far exceed the unpacked size. */
function countCharacters(sheets: Sheet[]): number {
  let characterCount = 0;
  for (const {cells} of sheets.flatMap(sheet => sheet.rows)) {
    for (const cell of cells) {
      characterCount += typeof cell === 'string' ? cell.length : 0;
    }
  }
  return characterCount;
}

/** Whether `content` starts like a ZIP archive, or like an XLS or password-protected workbook. */
export function hasWorkbookSignature(content: Uint8Array): boolean {
  const signature = Buffer.from(content.subarray(0, 4)).toString('hex');
  return signature === '504b0304' || signature === 'd0cf11e0';
}

export async function readXlsx(content: Uint8Array): Promise<Sheet[]> {
  try {
    const {archive, mergedRangesBySheet} = prepareWorkbook(content);
    const workbook = await readXlsxFile(new Blob([archive]));
    const sheets = workbook.map(({sheet, data}, index) => ({
      name: sheet,
      rows: convertRows(data),
      mergedRanges: mergedRangesBySheet[index] ?? [],
    }));
    enforceLimit('tooMuchText', countCharacters(sheets));
    return sheets;
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(
          'unreadableFile',
          'file is not an XLSX workbook, or is damaged or password-protected',
          {
            reason: 'invalidWorkbook',
          },
        );
  }
}
