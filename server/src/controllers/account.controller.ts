import {type Route, definePublicRoute, defineRoute} from '../routing/route.js';
import {
  accountSummarySchema,
  changePasswordRequestSchema,
  deleteAccountRequestSchema,
  recoveryCodeRequestSchema,
  recoveryCodeSchema,
} from '../schemas/account.js';
import {credentialsSchema} from '../schemas/auth.js';
import {ROLES} from '../schemas/enums.js';
import {
  changePassword,
  getAccountSummary,
  issueRecoveryCode,
} from '../services/accounts/account.service.js';
import {
  deleteAccount,
  deleteInactiveAccount,
} from '../services/accounts/accountDeletion.service.js';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: "Describes the caller's account",
    roles: ROLES,
    response: accountSummarySchema,
    handle: ({context, session}) =>
      getAccountSummary(context.database, session),
  }),
  defineRoute({
    method: 'post',
    path: '/account/password',
    operationId: 'changePassword',
    summary: "Changes the password and revokes the caller's other devices",
    roles: ROLES,
    body: changePasswordRequestSchema,
    handle: ({context, session, body, ipAddress}) =>
      changePassword(context, session, body, ipAddress),
  }),
  defineRoute({
    method: 'post',
    path: '/account/recovery-code',
    operationId: 'issueRecoveryCode',
    summary: "Replaces the caller's single-use recovery code",
    roles: ['owner'],
    body: recoveryCodeRequestSchema,
    response: recoveryCodeSchema,
    handle: ({context, session, body, ipAddress}) =>
      issueRecoveryCode(context, session, body.password, ipAddress),
  }),
  defineRoute({
    method: 'post',
    path: '/account/delete',
    operationId: 'deleteAccount',
    summary: "Deletes the caller's account, and the shop with its last owner",
    roles: ROLES,
    body: deleteAccountRequestSchema,
    handle: ({context, session, body, ipAddress}) =>
      deleteAccount(context, session, body, ipAddress),
  }),
  definePublicRoute({
    method: 'post',
    path: '/account/delete-inactive',
    operationId: 'deleteInactiveAccount',
    summary: 'Deletes the account of a deactivated member',
    body: credentialsSchema,
    handle: ({context, body, ipAddress}) =>
      deleteInactiveAccount(context, body, ipAddress),
  }),
];
