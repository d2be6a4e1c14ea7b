import express, {type Express, type RequestHandler} from 'express';
import type {ServerContext} from '../context.js';
import {ApiError} from '../errors.js';
import {requireRole} from '../middleware/authentication.js';
import {type Route, SerializedJson} from './route.js';

const DEFAULT_MAX_BODY_BYTES = 100 * 1024;

function createBodyParsers({
  body,
  fileContentTypes = [],
  maxBodyBytes = DEFAULT_MAX_BODY_BYTES,
}: Route): RequestHandler[] {
  const contentTypes = body
    ? ['application/json', ...fileContentTypes]
    : fileContentTypes;
  if (contentTypes.length === 0) {
    return [];
  }
  const requireContentType: RequestHandler = (request, _response, next) => {
    if (!request.is(contentTypes)) {
      throw new ApiError(
        'unsupportedMediaType',
        `request needs a body with Content-Type ${contentTypes.join(' or ')}`,
      );
    }
    next();
  };
  return [
    requireContentType,
    express.json({limit: maxBodyBytes}),
    express.raw({type: fileContentTypes, limit: maxBodyBytes}),
  ];
}

/** Authentication runs before the body is read, so an anonymous caller cannot upload. */
export function mountRoute(
  app: Express,
  route: Route,
  context: ServerContext,
): void {
  const authentication = route.roles
    ? [requireRole(context, route.roles, route.authenticate)]
    : [];
  const sendResult: RequestHandler = async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const result = await route.execute(context, request, response);
    if (route.response) {
      response
        .type('json')
        .send(
          result instanceof SerializedJson
            ? result.text
            : JSON.stringify(result),
        );
    } else if (!route.responseContentTypes) {
      response.status(204).end();
    }
  };
  app[route.method](
    route.path,
    ...authentication,
    ...createBodyParsers(route),
    sendResult,
  );
}
