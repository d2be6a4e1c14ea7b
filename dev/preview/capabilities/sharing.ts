import type {Sharing} from '../../../src/platform/sharing';
import {createBlobUri, downloadFile} from './browserFiles';

/** Downloads what a phone would pass to the share sheet. */
export const previewSharing: Sharing = {
  async shareFile({uri, mimeType}, fileName) {
    // `previewPdf` produces HTML, which the caller names as a PDF.
    downloadFile(uri, mimeType === 'text/html' ? `${fileName}.html` : fileName);
    return {status: 'shared'};
  },

  async shareText(text) {
    downloadFile(createBlobUri(text, 'text/plain'), 'message.txt');
    return {status: 'shared'};
  },
};
