import {
  requestImportPreview,
  requestWorkbook,
} from '../../src/api/spreadsheets';
import {formatCsv} from '../../src/services/exports/csv';
import {readExportSheets} from '../../src/services/exports/export.service';
import {
  importRows,
  reviewImport,
} from '../../src/services/imports/import.service';

const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function buildCsvFile(...lines) {
  return {content: Buffer.from(lines.join('\n')), contentType: 'text/csv'};
}

export async function buildFile(phone, sheets, format) {
  return format === 'csv'
    ? buildCsvFile(formatCsv(sheets[0]))
    : {
        content: await requestWorkbook(phone.client, sheets),
        contentType: XLSX_TYPE,
      };
}

/** Previews `file` on the server, writes it on `phone`, and returns the review that preceded the write. */
export async function importFile(phone, kind, file, options = {}) {
  const preview = await requestImportPreview(phone.client, file, {
    kind,
    ...options,
  });
  const review = await phone.runQuery(reviewImport, preview);
  await phone.runCommand(importRows, {preview});
  return {...review, mapping: preview.mapping};
}

export function exportSheets(phone, kind, input = {}) {
  return phone.runQuery(readExportSheets, {
    kind,
    format: 'xlsx',
    language: 'en',
    period: 'all',
    ...input,
  });
}

export function listSheetRecords({headers, rows}) {
  return rows.map(row =>
    Object.fromEntries(headers.map((header, index) => [header, row[index]])),
  );
}

/** Returns the rows of the first sheet, keyed by their English headers. */
export async function exportRecords(phone, kind, input = {}) {
  return listSheetRecords((await exportSheets(phone, kind, input))[0]);
}
