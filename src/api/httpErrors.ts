import type {AxiosError} from 'axios';
import type {ServerError} from '../../models';
import {AppError, type ErrorCode} from '../domain/errors';

/** For responses without a JSON error: those of a proxy, and those read as bytes. */
const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'notFound',
  413: 'limitExceeded',
  429: 'rateLimited',
};

export function convertHttpError({
  code,
  response,
}: AxiosError<{error?: ServerError} | undefined>): AppError {
  if (!response) {
    return new AppError(
      code === 'ECONNABORTED' || code === 'ETIMEDOUT'
        ? 'timeout'
        : 'needsNetwork',
    );
  }
  const serverError = response.data?.error;
  return serverError?.code
    ? new AppError(serverError.code, serverError.details)
    : new AppError(ERROR_CODE_BY_STATUS[response.status] ?? 'unavailable');
}
