import type {FieldError} from 'react-hook-form';
import {useErrorText} from './useErrorText';
import {SUBMISSION_ERROR_TYPE} from './useValidatedForm';

export type FieldErrorSummary = Partial<Pick<FieldError, 'type' | 'message'>>;

/** Returns the function that translates a field's error. The message of a schema error is an error code. */
export function useFieldErrorText(): (
  error: FieldErrorSummary | undefined,
) => string | undefined {
  const getErrorText = useErrorText();
  return error =>
    error?.message && error.type !== SUBMISSION_ERROR_TYPE
      ? getErrorText({code: error.message, details: {}})
      : error?.message;
}
