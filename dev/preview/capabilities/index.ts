import type {DeviceCapabilities} from '../../../src/platform/capabilities';
import {DatePicker} from './DatePicker';
import {previewDocumentPicker} from './documentPicker';
import {createPreviewFiles} from './files';
import {previewImagePicker} from './imagePicker';
import {createPreviewNotifications} from './notifications';
import {previewPdf} from './pdf';
import {previewPrinter} from './printer';
import {createPreviewRecorder} from './recorder';
import {Scanner} from './Scanner';
import {previewSharing} from './sharing';
import {previewViewCapture} from './viewCapture';

/** Returns browser stand-ins for the device capabilities. */
export function createPreviewCapabilities(): DeviceCapabilities {
  return {
    clipboard: {
      copyText: text => navigator.clipboard.writeText(text),
      readText: () => navigator.clipboard.readText(),
    },
    crashReporter: {reportError: error => console.error(error)},
    documentPicker: previewDocumentPicker,
    files: createPreviewFiles(),
    imagePicker: previewImagePicker,
    notifications: createPreviewNotifications(),
    pdf: previewPdf,
    printer: previewPrinter,
    recorder: createPreviewRecorder(),
    sharing: previewSharing,
    viewCapture: previewViewCapture,
    DatePicker,
    datePickerPresentation: 'inline',
    Scanner,
    // The stand-in scanner is a text field, which needs no camera.
    requestCameraPermission: async () => 'granted',
    openSettings: async () =>
      console.info("Change permissions in the browser's site settings."),
  };
}
