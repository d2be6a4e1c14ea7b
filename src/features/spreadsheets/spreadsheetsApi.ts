import {
  type ImportOptions,
  type ImportPreview,
  type Worksheet,
  requestImportPreview,
  requestWorkbook,
} from '../../api/spreadsheets';
import type {LocalFile} from '../../platform/files';
import {formatCsv} from '../../services/exports/csv';
import {
  type ExportInput,
  readExportSheets,
} from '../../services/exports/export.service';
import type {FileFormat} from '../../services/exports/exportKinds';
import {
  type ImportInput,
  type ImportReview,
  importRows,
  reviewImport,
} from '../../services/imports/import.service';
import type {ImportKind} from '../../services/imports/importPlan';
import {buildTemplate} from '../../services/imports/template';
import type {Runtime} from '../runtime';
import {defineServerCommand, serverApi} from '../serverApi';

export interface ReviewedFile {
  preview: ImportPreview;
  review: ImportReview;
}

type TemplateInput = Pick<ExportInput, 'format' | 'language'> & {
  kind: ImportKind;
};

/** Only `xlsx` needs the network. */
async function writeSpreadsheet(
  {client, dependencies}: Runtime,
  sheets: Worksheet[],
  format: FileFormat,
): Promise<LocalFile> {
  const {files} = dependencies.capabilities;
  const location = {storage: 'temporary', path: `export.${format}`} as const;
  return format === 'csv'
    ? {
        uri: await files.writeText(location, formatCsv(sheets[0])),
        mimeType: 'text/csv',
      }
    : {
        uri: await files.writeBytes(
          location,
          await requestWorkbook(client, sheets),
        ),
        mimeType:
          'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      };
}

export const spreadsheetsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    // It is a command, so that its rows stay out of the store.
    reviewImportFile: defineServerCommand(
      build,
      async (
        runtime,
        {file, options}: {file: LocalFile; options: ImportOptions},
      ): Promise<ReviewedFile> => {
        const content = await runtime.dependencies.capabilities.files.readBytes(
          file.uri,
        );
        const preview = await requestImportPreview(
          runtime.client,
          {content, contentType: file.mimeType},
          options,
        );
        return {
          preview,
          review: await runtime.getWorkspace().runQuery(reviewImport, preview),
        };
      },
    ),
    importRows: defineServerCommand(
      build,
      async (runtime, input: ImportInput) => {
        // The pull brings the records that other phones have added since the review.
        await runtime.getSyncEngine().syncNow();
        return runtime.getWorkspace().runCommand(importRows, input);
      },
    ),
    createImportTemplate: defineServerCommand(
      build,
      (runtime, {kind, language, format}: TemplateInput) =>
        writeSpreadsheet(runtime, [buildTemplate(kind, language)], format),
    ),
    createExportFile: defineServerCommand(
      build,
      async (runtime, input: ExportInput) =>
        writeSpreadsheet(
          runtime,
          await runtime.getWorkspace().runQuery(readExportSheets, input),
          input.format,
        ),
    ),
  }),
});
