import type {RequestHandler} from 'express';
import type {ServerContext} from '../context.js';
import {ApiError} from '../errors.js';
import type {Route} from '../routing/route.js';
import type {Role} from '../schemas/enums.js';
import {authenticateAccessToken} from '../services/session.service.js';

/** Stores the caller's session in `response.locals.session`. The role is read from the database. */
export function requireRole(
  context: ServerContext,
  roles: readonly Role[],
  authenticate: Route['authenticate'] = authenticateAccessToken,
): RequestHandler {
  return async (request, response, next) => {
    const accessToken =
      request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const session = await authenticate(context, accessToken);
    if (!roles.includes(session.role)) {
      throw new ApiError(
        'forbidden',
        `role ${session.role} may not call this route`,
      );
    }
    response.locals.session = session;
    next();
  };
}
