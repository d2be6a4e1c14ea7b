import {ApiError} from '../errors.js';
import {type Route, SerializedJson, defineRoute} from '../routing/route.js';
import {ROLES} from '../schemas/enums.js';
import {
  importPreviewSchema,
  importQuerySchema,
} from '../schemas/importPreview.js';
import {exportRequestSchema} from '../schemas/workbookExport.js';
import {exportWorkbook} from '../services/spreadsheets/export/export.service.js';
import {previewImport} from '../services/spreadsheets/import/import.service.js';

const MAX_BODY_BYTES = 20 * 1024 * 1024;
const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
/** The types that Android, iOS and Windows report for a delimited text file. */
const CSV_CONTENT_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

export const spreadsheetRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/imports/preview',
    operationId: 'previewImport',
    summary:
      'Parses a CSV or XLSX file into rows and errors, and stores nothing',
    roles: ['owner'],
    query: importQuerySchema,
    fileContentTypes: [...CSV_CONTENT_TYPES, XLSX_CONTENT_TYPE],
    maxBodyBytes: MAX_BODY_BYTES,
    response: importPreviewSchema,
    async handle({context, session, query, file}) {
      if (!file) {
        throw new ApiError('invalidRequest', 'request body must be a file');
      }
      const format = file.contentType === XLSX_CONTENT_TYPE ? 'xlsx' : 'csv';
      return new SerializedJson(
        await previewImport(context, session.shopId, {
          ...query,
          format,
          content: file.content,
        }),
      );
    },
  }),
  defineRoute({
    method: 'post',
    path: '/exports/xlsx',
    operationId: 'exportWorkbook',
    summary: 'Converts sheets of text and numbers to an XLSX file',
    roles: ROLES,
    body: exportRequestSchema,
    maxBodyBytes: MAX_BODY_BYTES,
    responseContentTypes: [XLSX_CONTENT_TYPE],
    async handle({context, body, response}) {
      const workbook = await exportWorkbook(context.workers, body.sheets);
      response.type(XLSX_CONTENT_TYPE).send(workbook);
    },
  }),
];
