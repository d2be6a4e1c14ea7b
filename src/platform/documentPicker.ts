import type {LocalFile} from './files';

export type SpreadsheetMimeType =
  | 'text/csv'
  | 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export type DocumentPickResult =
  | {status: 'picked'; file: LocalFile<SpreadsheetMimeType>; fileName: string}
  | {status: 'cancelled'}
  /** The file is neither delimited text nor XLSX. */
  | {status: 'unsupported'}
  /** The file exceeds the 20 MB import limit. */
  | {status: 'tooLarge'}
  /** The provider did not deliver the file, as with a cloud drive offline. */
  | {status: 'unreadable'};

export interface DocumentPicker {
  /** Lets the user choose one CSV or XLSX file, and returns a temporary copy. */
  pickSpreadsheet(): Promise<DocumentPickResult>;
}
