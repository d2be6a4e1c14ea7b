import type {ComponentType} from 'react';
import type {Clipboard} from './clipboard';
import type {CrashReporter} from './crashReporter';
import type {DatePickerPresentation, DatePickerProps} from './datePicker';
import type {DocumentPicker} from './documentPicker';
import type {Files} from './files';
import type {ImagePicker} from './imagePicker';
import type {Notifications} from './notifications';
import type {Pdf} from './pdf';
import type {PermissionStatus} from './permissions';
import type {Printer} from './printer';
import type {Recorder} from './recorder';
import type {ScannerProps} from './scanner';
import type {Sharing} from './sharing';
import type {ViewCapture} from './viewCapture';

/**
 * The device features that an entry point passes to the app.
 * Cancellation and denial are results; a rejection is an unexpected failure.
 */
export interface DeviceCapabilities {
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  documentPicker: DocumentPicker;
  files: Files;
  imagePicker: ImagePicker;
  notifications: Notifications;
  pdf: Pdf;
  printer: Printer;
  recorder: Recorder;
  sharing: Sharing;
  viewCapture: ViewCapture;
  DatePicker: ComponentType<DatePickerProps>;
  datePickerPresentation: DatePickerPresentation;
  /** Mount only after `requestCameraPermission` resolves to `granted`. */
  Scanner: ComponentType<ScannerProps>;
  requestCameraPermission(): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
