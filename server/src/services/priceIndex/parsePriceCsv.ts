import * as v from 'valibot';
import {getMinorDigits} from '../../currency.js';
import {type PricePoint, pricePointSchema} from '../../schemas/priceIndex.js';
import {
  UNIT_PRICE_EXTRA_DIGITS,
  convertToFixedPoint,
} from '../spreadsheets/cells/fixedPoint.js';
import {findUnit} from '../spreadsheets/cells/vocabulary.js';
import {readCsv} from '../spreadsheets/files/readCsv.js';
import {
  type CellValue,
  type SheetRow,
  hasValue,
} from '../spreadsheets/files/sheet.js';
import {findTable} from '../spreadsheets/import/findTable.js';

const HEADERS = ['category', 'date', 'price', 'unit'];

function findColumnIndexes(headers: CellValue[]): number[] {
  const names = headers.map(header => String(header).toLowerCase());
  return HEADERS.map(name => names.indexOf(name));
}

function countHeaders(cells: CellValue[]): number {
  return findColumnIndexes(cells).filter(index => index >= 0).length;
}

function parsePoint(
  {rowNumber, cells}: SheetRow,
  headers: CellValue[],
  source: string,
): PricePoint {
  const createError = (message: string): Error =>
    new Error(`row ${rowNumber}: ${message}`);
  if (cells.slice(headers.length).some(hasValue)) {
    throw createError(
      `expected ${headers.length} cells, received ${cells.length}`,
    );
  }
  const [category, date, price = '', priceUnit = ''] = findColumnIndexes(
    headers,
  ).map(index => String(cells[index] ?? '').normalize('NFKC'));
  const [, currency, unit = ''] =
    /^([A-Z]{3}) ?\/ ?(.+)$/.exec(priceUnit) ?? [];
  if (!currency) {
    throw createError(
      `unit must have the form USD/kg, received "${priceUnit}"`,
    );
  }
  if (!/^\d+(\.\d+)?(e[+-]?\d+)?$/i.test(price)) {
    throw createError(`price must have the form 1234.56, received "${price}"`);
  }
  const result = v.safeParse(pricePointSchema, {
    source,
    category,
    unit: findUnit(unit) ?? unit,
    currency,
    date,
    price: convertToFixedPoint(
      Number(price),
      getMinorDigits(currency) + UNIT_PRICE_EXTRA_DIGITS,
    ),
  });
  if (!result.success) {
    const [issue] = result.issues;
    throw createError(`${v.getDotPath(issue)}: ${issue.message}`);
  }
  return result.output;
}

/** Parses a UTF-8 CSV file with the columns in `HEADERS`. The error names the first invalid row. */
export function parsePriceCsv(
  content: Uint8Array,
  source: string,
): PricePoint[] {
  const {headerRow, dataRows} = findTable(
    [readCsv(content, 'utf-8', countHeaders)],
    countHeaders,
  );
  if (countHeaders(headerRow.cells) < HEADERS.length || dataRows.length === 0) {
    throw new Error(
      `file must have the columns ${HEADERS.join(', ')} and at least one data row`,
    );
  }
  const pointsByKey = new Map<string, PricePoint>();
  for (const row of dataRows) {
    const point = parsePoint(row, headerRow.cells, source);
    const key = `${point.category} (${point.currency}/${point.unit}) on ${point.date}`;
    if (pointsByKey.has(key)) {
      throw new Error(`row ${row.rowNumber}: duplicate price for ${key}`);
    }
    pointsByKey.set(key, point);
  }
  return [...pointsByKey.values()];
}
