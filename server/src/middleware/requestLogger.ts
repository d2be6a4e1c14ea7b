import type {Request, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';

/** Logs the route pattern instead of the URL, and no headers, because both can hold secrets. */
export function createRequestLogger(logger: Logger): RequestHandler {
  const addRoute = (request: Request, entry: object): object => ({
    ...entry,
    route: request.route?.path,
  });
  return pinoHttp<Request, Response>({
    logger,
    serializers: {
      req: ({id, method}) => ({id, method}),
      res: ({statusCode}) => ({statusCode}),
    },
    customSuccessObject: (request, _response, entry) =>
      addRoute(request, entry),
    customErrorObject: (request, _response, _error, entry) =>
      addRoute(request, entry),
  });
}
