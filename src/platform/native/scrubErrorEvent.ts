import type {ErrorEvent, Exception, StackFrame} from '@sentry/react-native';

const ERROR_CODE_PATTERN = /^[A-Za-z][\w.-]{0,63}$/;

function getErrorCode(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code)
    ? code
    : undefined;
}

function scrubFrame(frame: StackFrame): StackFrame {
  return {
    filename: frame.filename,
    abs_path: frame.abs_path,
    module: frame.module,
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
    platform: frame.platform,
  };
}

function scrubException(exception: Exception, value: string): Exception {
  const {type, mechanism, stacktrace} = exception;
  return {
    type,
    value,
    mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
    stacktrace: stacktrace && {frames: stacktrace.frames?.map(scrubFrame)},
  };
}

/**
 * Copies the allowlisted fields of `event`, or returns `null` if it has no
 * exception. A message can quote SQL parameters or user input, so the `code` of
 * `originalError` replaces it.
 */
export function scrubErrorEvent(
  event: ErrorEvent,
  originalError: unknown,
): ErrorEvent | null {
  const exceptions = event.exception?.values ?? [];
  if (exceptions.length === 0) {
    return null;
  }
  const value = getErrorCode(originalError) ?? '[redacted]';
  const {os, device} = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: {name: os?.name, version: os?.version},
      device: {model: device?.model},
    },
    exception: {
      values: exceptions.map(exception => scrubException(exception, value)),
    },
  };
}
