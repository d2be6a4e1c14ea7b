import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import type {Pdf} from '../pdf';
import {convertPathToUri} from './filePaths';

const A4_WIDTH_POINTS = 595;
const A4_HEIGHT_POINTS = 842;
const MARGIN_POINTS = 34;

// Android ignores `padding` and takes its margins from CSS.
const PAGE_STYLE =
  Platform.OS === 'android'
    ? `<style>@page { margin: ${MARGIN_POINTS}pt; }</style>`
    : '';

// The library has one web view. A concurrent call rejects on Android, and
// leaves the first promise pending on iOS.
const renderMutex = new Mutex();

export const nativePdf: Pdf = {
  async renderHtml(html) {
    const {filePath} = await renderMutex.runExclusive(() =>
      generatePDF({
        html: html + PAGE_STYLE,
        width: A4_WIDTH_POINTS,
        height: A4_HEIGHT_POINTS,
        padding: MARGIN_POINTS,
        // The iOS default is beige.
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      }),
    );
    return {uri: convertPathToUri(filePath), mimeType: 'application/pdf'};
  },
};
