import {Linking} from 'react-native';
import type {DeviceCapabilities} from '../capabilities';
import {nativeClipboard} from './clipboard';
import {createNativeCrashReporter} from './crashReporter';
import {DatePicker, datePickerPresentation} from './DatePicker';
import {nativeDocumentPicker} from './documentPicker';
import {nativeFiles} from './files';
import {nativeImagePicker} from './imagePicker';
import {createNativeNotifications} from './notifications';
import {nativePdf} from './pdf';
import {requestCameraPermission} from './permissions';
import {nativePrinter} from './printer';
import {createNativeRecorder} from './recorder';
import {Scanner} from './Scanner';
import {nativeSharing} from './sharing';
import {nativeViewCapture} from './viewCapture';

export interface NativeCapabilityOptions {
  /** Crash reporting is off when this is empty or undefined. */
  sentryDsn: string | undefined;
}

/**
 * Call once, at module scope of the entry file: it installs Sentry's global
 * error handlers and Notifee's background event handler.
 */
export function createNativeCapabilities({
  sentryDsn,
}: NativeCapabilityOptions): DeviceCapabilities {
  return {
    crashReporter: createNativeCrashReporter(sentryDsn),
    clipboard: nativeClipboard,
    documentPicker: nativeDocumentPicker,
    files: nativeFiles,
    imagePicker: nativeImagePicker,
    notifications: createNativeNotifications(),
    pdf: nativePdf,
    printer: nativePrinter,
    recorder: createNativeRecorder(),
    sharing: nativeSharing,
    viewCapture: nativeViewCapture,
    DatePicker,
    datePickerPresentation,
    Scanner,
    requestCameraPermission,
    openSettings: () => Linking.openSettings(),
  };
}
