import type {ApiRequest, ApiResponse} from '../../models';
import type {operations} from '../../models/api.generated';
import {AppError, type ErrorCode, describeError} from '../domain/errors';
import type {ApiClient} from './client';

export type ImportOptions = operations['previewImport']['parameters']['query'];
export type ImportPreview = ApiResponse<'previewImport'>;
export type Worksheet = ApiRequest<'exportWorkbook'>['sheets'][number];

/** Covers an upload of 20 MB and the server's own timeout. */
const TIMEOUT_MS = 180_000;

const ERROR_CODE_BY_REASON: Record<string, ErrorCode | undefined> = {
  invalidEncoding: 'importInvalidEncoding',
  unbalancedQuote: 'importUnbalancedQuote',
  invalidWorkbook: 'importInvalidWorkbook',
  emptyFile: 'importEmptyFile',
};

export async function requestImportPreview(
  client: ApiClient,
  file: {content: Uint8Array; contentType: string},
  query: ImportOptions,
): Promise<ImportPreview> {
  try {
    return await client.requestJson('post', '/imports/preview', {
      file,
      query,
      timeoutMs: TIMEOUT_MS,
    });
  } catch (error) {
    const {code, details} = describeError(error);
    const specificCode =
      code === 'limitExceeded'
        ? 'importTooLarge'
        : ERROR_CODE_BY_REASON[String(details.reason)];
    throw specificCode ? new AppError(specificCode, details) : error;
  }
}

/** Returns the bytes of an XLSX file that holds `sheets`. */
export async function requestWorkbook(
  client: ApiClient,
  sheets: Worksheet[],
): Promise<Uint8Array> {
  try {
    return await client.requestBytes('post', '/exports/xlsx', {
      body: {sheets},
      timeoutMs: TIMEOUT_MS,
    });
  } catch (error) {
    throw describeError(error).code === 'limitExceeded'
      ? new AppError('workbookTooLarge')
      : error;
  }
}
