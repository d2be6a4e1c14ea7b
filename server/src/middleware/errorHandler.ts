import type {NextFunction, Request, Response} from 'express';
import * as v from 'valibot';
import {ApiError} from '../errors.js';

/** The shape of the errors that Express's body parsers and router raise for a bad request. */
const clientErrorSchema = v.object({
  status: v.pipe(v.number(), v.minValue(400), v.maxValue(499)),
  type: v.optional(v.string(), 'url.invalid'),
  limit: v.optional(v.number()),
});

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const clientError = v.safeParse(clientErrorSchema, error);
  if (!clientError.success) {
    return new ApiError('internal', 'internal server error');
  }
  const {type, limit} = clientError.output;
  return limit === undefined
    ? new ApiError('malformedRequest', `request cannot be parsed: ${type}`)
    : new ApiError(
        'limitExceeded',
        `request body exceeds the limit of ${limit} bytes`,
        {limit},
      );
}

export function rejectUnknownRoute(): never {
  throw new ApiError('notFound', 'no route matches the method and path');
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = convertToApiError(error);
  if (apiError.code === 'internal') {
    request.log.error({err: error}, 'request failed');
  }
  if (apiError.details?.retryAfterSeconds) {
    response.set('Retry-After', String(apiError.details.retryAfterSeconds));
  }
  response.status(apiError.status).json({error: apiError.toBody()});
}
