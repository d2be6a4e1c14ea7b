import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import writeXlsxFile from 'write-excel-file/node';
import {createPreview} from '../../src/services/spreadsheets/import/createPreview.js';

export const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function previewCsv(content, options = {}) {
  return createPreview({
    kind: 'products',
    format: 'csv',
    encoding: 'utf-8',
    currency: 'CNY',
    content: Buffer.from(content),
    ...options,
  });
}

export function previewXlsx(content, options = {}) {
  return previewCsv(content, {format: 'xlsx', ...options});
}

/** Previews one product in metres per element of `cells`, which fill the column `header`. */
export function previewColumn(header, cells, options = {}) {
  const lines = cells.map((cell, index) => `P${index}\tTwill\tm\t${cell}`);
  return previewCsv(
    [`code\tname\tunit\t${header}`, ...lines].join('\n'),
    options,
  );
}

export function buildWorkbook(rows) {
  return writeXlsxFile(rows).toBuffer();
}

export function editWorksheet(workbook, editXml) {
  return editEntry(workbook, 'xl/worksheets/sheet1.xml', editXml);
}

export function editEntry(workbook, path, editXml) {
  const entries = unzipSync(workbook);
  return zipSync({
    ...entries,
    [path]: strToU8(editXml(strFromU8(entries[path]))),
  });
}
