import type {DeviceCapabilities} from '../../../src/platform/capabilities';
import type {DatePickerProps} from '../../../src/platform/datePicker';
import type {PermissionStatus} from '../../../src/platform/permissions';
import type {ScannerProps} from '../../../src/platform/scanner';
import {FakeClipboard} from './clipboard';
import {FakeCrashReporter} from './crashReporter';
import {FakeDocumentPicker} from './documentPicker';
import {createFakeComponent, type FakeComponent} from './fakeComponent';
import {FakeFiles} from './files';
import {FakeImagePicker} from './imagePicker';
import {FakeNotifications} from './notifications';
import {FakePdf} from './pdf';
import {FakePrinter} from './printer';
import {FakeRecorder} from './recorder';
import {ResultQueue} from './resultQueue';
import {FakeSharing} from './sharing';
import {FakeViewCapture} from './viewCapture';

export interface FakeCapabilities extends DeviceCapabilities {
  clipboard: FakeClipboard;
  crashReporter: FakeCrashReporter;
  documentPicker: FakeDocumentPicker;
  files: FakeFiles;
  imagePicker: FakeImagePicker;
  notifications: FakeNotifications;
  pdf: FakePdf;
  printer: FakePrinter;
  recorder: FakeRecorder;
  sharing: FakeSharing;
  viewCapture: FakeViewCapture;
  datePicker: FakeComponent<DatePickerProps>;
  scanner: FakeComponent<ScannerProps>;
  cameraPermissionResults: ResultQueue<PermissionStatus>;
  systemSettings: {openCount: number};
}

/**
 * Returns in-memory capabilities that record their arguments.
 *
 * @example
 * const file = fakes.files.createFile(jpegBytes, 'image/jpeg');
 * fakes.imagePicker.results.enqueue({status: 'picked', file});
 * act(() => fakes.scanner.getProps().onScan('8012'));
 */
export function createFakeCapabilities(): FakeCapabilities {
  const files = new FakeFiles();
  const datePicker = createFakeComponent<DatePickerProps>('DatePicker');
  const scanner = createFakeComponent<ScannerProps>('Scanner');
  const cameraPermissionResults = new ResultQueue<PermissionStatus>(
    () => 'granted',
  );
  const systemSettings = {openCount: 0};

  return {
    clipboard: new FakeClipboard(),
    crashReporter: new FakeCrashReporter(),
    documentPicker: new FakeDocumentPicker(),
    files,
    imagePicker: new FakeImagePicker(),
    notifications: new FakeNotifications(),
    pdf: new FakePdf(files),
    printer: new FakePrinter(),
    recorder: new FakeRecorder(),
    sharing: new FakeSharing(),
    viewCapture: new FakeViewCapture(files),
    datePicker,
    DatePicker: datePicker.Component,
    datePickerPresentation: 'dialog',
    scanner,
    Scanner: scanner.Component,
    cameraPermissionResults,
    requestCameraPermission: async () => cameraPermissionResults.dequeue(),
    systemSettings,
    async openSettings() {
      systemSettings.openCount += 1;
    },
  };
}
