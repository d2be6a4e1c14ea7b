import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type {DocumentPicker} from '../documentPicker';
import {
  getSpreadsheetMimeType,
  MAX_SPREADSHEET_BYTES,
} from '../spreadsheetFiles';

// Some providers label a CSV file as plain text or as XLS.
const SELECTABLE_TYPES = [types.csv, types.xlsx, types.xls, types.plainText];

/** Returns `null` when the user cancels. */
async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({type: SELECTABLE_TYPES.flat()});
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const document = await pickDocument();
    if (!document) {
      return {status: 'cancelled'};
    }
    const fileName = document.name ?? '';
    const mimeType = getSpreadsheetMimeType(fileName);
    if (!mimeType) {
      return {status: 'unsupported'};
    }
    if (document.size !== null && document.size > MAX_SPREADSHEET_BYTES) {
      return {status: 'tooLarge'};
    }
    // Access to the picked URI expires, and an import reads its file repeatedly.
    const [copy] = await keepLocalCopy({
      files: [{uri: document.uri, fileName: 'spreadsheet'}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      return {status: 'unreadable'};
    }
    return {status: 'picked', file: {uri: copy.localUri, mimeType}, fileName};
  },
};
