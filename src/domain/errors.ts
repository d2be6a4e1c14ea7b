import type {ServerErrorCode} from '../../models';
import type {Messages} from '../i18n/messages';

export type ErrorCode = keyof Messages['errors'] | ServerErrorCode;

/** The serialisable form of an error, which the app turns into a translated sentence. */
export interface ErrorDescription {
  code: ErrorCode;
  /** The values that the sentence interpolates. `field` names the form field to show it beside. */
  details: {field?: string; [name: string]: unknown};
}

/** An expected failure: invalid input, a refused action or an unreachable server. */
export class AppError extends Error implements ErrorDescription {
  readonly code: ErrorCode;
  readonly details: ErrorDescription['details'];

  constructor(code: ErrorCode, details: ErrorDescription['details'] = {}) {
    super(`operation failed with code ${code}`);
    this.code = code;
    this.details = details;
  }
}

/** Whether `error` is an `AppError` or its description. */
export function isErrorDescription(error: unknown): error is ErrorDescription {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'details' in error
  );
}

export function describeError(error: unknown): ErrorDescription {
  return isErrorDescription(error)
    ? {code: error.code, details: error.details}
    : {code: 'unexpected', details: {}};
}
