import type {Pdf} from '../../../src/platform/pdf';
import {createBlobUri} from './browserFiles';

const PAGE_STYLE = '<style>@page { size: A4; margin: 12mm; }</style>';

/** Returns the HTML itself. The browser's print dialog shows its A4 pages. */
export const previewPdf: Pdf = {
  renderHtml: async html => ({
    uri: createBlobUri(html + PAGE_STYLE, 'text/html;charset=utf-8'),
    mimeType: 'text/html',
  }),
};
