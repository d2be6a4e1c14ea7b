import type {DocumentPicker} from '../../../src/platform/documentPicker';
import {
  getSpreadsheetMimeType,
  MAX_SPREADSHEET_BYTES,
} from '../../../src/platform/spreadsheetFiles';
import {chooseFile} from './browserFiles';

export const previewDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const file = await chooseFile('.csv,.tsv,.txt,.xlsx');
    if (!file) {
      return {status: 'cancelled'};
    }
    const mimeType = getSpreadsheetMimeType(file.name);
    if (!mimeType) {
      return {status: 'unsupported'};
    }
    if (file.size > MAX_SPREADSHEET_BYTES) {
      return {status: 'tooLarge'};
    }
    return {
      status: 'picked',
      file: {uri: URL.createObjectURL(file), mimeType},
      fileName: file.name,
    };
  },
};
