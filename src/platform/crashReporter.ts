export interface CrashReporter {
  /**
   * Reports the type, `code` and stack of a caught `error`, never its message.
   * Uncaught errors are reported without a call.
   */
  reportError(error: unknown): void;
}
