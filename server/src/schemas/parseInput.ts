import * as v from 'valibot';
import {ApiError, type ErrorCode} from '../errors.js';

/** Parses `input`, or throws an `ApiError` with `errorCode` that names the first invalid field. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  errorCode: ErrorCode,
): Output {
  const result = v.safeParse(schema, input, {abortEarly: true});
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? 'body';
  throw new ApiError(errorCode, `${field}: ${issue.message}`, {field});
}
