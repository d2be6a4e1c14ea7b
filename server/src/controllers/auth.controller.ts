import {type Route, definePublicRoute, defineRoute} from '../routing/route.js';
import {
  loginRequestSchema,
  refreshRequestSchema,
  signupRequestSchema,
  tokensSchema,
} from '../schemas/auth.js';
import {ROLES} from '../schemas/enums.js';
import {logIn, signUp} from '../services/auth.service.js';
import {refreshSession, revokeDevice} from '../services/session.service.js';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/signup',
    operationId: 'signUp',
    summary: 'Creates an account and a shop that it owns',
    body: signupRequestSchema,
    response: tokensSchema,
    handle: ({context, body}) => signUp(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Signs in on a new device',
    body: loginRequestSchema,
    response: tokensSchema,
    handle: ({context, body}) => logIn(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchanges a refresh token for new tokens',
    body: refreshRequestSchema,
    response: tokensSchema,
    handle: ({context, body}) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    summary: "Revokes the caller's device",
    roles: ROLES,
    handle: ({context, session}) =>
      revokeDevice(context.database, session.deviceId),
  }),
];
