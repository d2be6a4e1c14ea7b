import type {CrashReporter} from '../../../src/platform/crashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly reportedErrors: unknown[] = [];

  // An arrow function, so that it can be passed as a rejection handler.
  readonly reportError = (error: unknown): void => {
    this.reportedErrors.push(error);
  };
}
