import {type Route, definePublicRoute, defineRoute} from '../routing/route.js';
import {
  resetEmailRequestSchema,
  resetPasswordRequestSchema,
} from '../schemas/account.js';
import {
  loginRequestSchema,
  refreshRequestSchema,
  signupRequestSchema,
  tokensSchema,
} from '../schemas/auth.js';
import {ROLES} from '../schemas/enums.js';
import {
  requestResetEmail,
  resetPassword,
} from '../services/accounts/passwordReset.service.js';
import {signUp} from '../services/accounts/signup.service.js';
import {logIn} from '../services/auth.service.js';
import {endSession, refreshSession} from '../services/session.service.js';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/signup',
    operationId: 'signUp',
    summary: 'Creates an account that owns a new shop or joins one by invite',
    body: signupRequestSchema,
    response: tokensSchema,
    handle: ({context, body, ipAddress}) => signUp(context, body, ipAddress),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Signs in on a new device',
    body: loginRequestSchema,
    response: tokensSchema,
    handle: ({context, body, ipAddress}) => logIn(context, body, ipAddress),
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
    handle: ({context, session}) => endSession(context, session.deviceId),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/reset-email',
    operationId: 'requestResetEmail',
    summary: 'E-mails a reset code if the login has an account',
    body: resetEmailRequestSchema,
    handle: ({context, body}) => requestResetEmail(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/reset-password',
    operationId: 'resetPassword',
    summary: 'Sets a password with a reset or recovery code, and signs in',
    body: resetPasswordRequestSchema,
    response: tokensSchema,
    handle: ({context, body, ipAddress}) =>
      resetPassword(context, body, ipAddress),
  }),
];
