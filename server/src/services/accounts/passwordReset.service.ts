import type {ServerContext} from '../../context.js';
import {ApiError} from '../../errors.js';
import {enqueueJob} from '../../jobs/job.js';
import {sendResetEmailJob} from '../../jobs/sendResetEmail.job.js';
import type {
  ResetEmailRequest,
  ResetPasswordRequest,
} from '../../schemas/account.js';
import type {Tokens} from '../../schemas/auth.js';
import {parseLogin} from '../login.js';
import {type RateLimit, consumeRateLimit} from '../rateLimit.js';
import {createDeviceSession} from '../session.service.js';
import {requireActiveMember} from '../staff/member.js';
import {commitAuditEvent} from '../sync/auditEvent.js';
import {ShopWriter} from '../sync/shopWriter.js';
import {type Account, findAccount, getAccount} from './account.js';
import {replacePassword} from './account.service.js';
import {limitFailedAttempts} from './attemptLimit.js';
import {hashPassword} from './password.js';
import {attemptResetCode} from './resetCode.js';

const EMAIL_LIMIT: RateLimit = {
  name: 'resetEmailsPerLogin',
  maxCount: 5,
  windowSeconds: 3600,
};

/** The job looks the account up, so neither the response nor its duration reveals whether `login` exists. */
export async function requestResetEmail(
  {database, mailer}: ServerContext,
  request: ResetEmailRequest,
): Promise<void> {
  const {login, nationalNumber} = parseLogin(request.login);
  if (nationalNumber !== null) {
    throw new ApiError('invalidLogin', 'login must be an e-mail address', {
      field: 'login',
    });
  }
  if (!mailer) {
    throw new ApiError('emailUnavailable', 'server has no SMTP_URL');
  }
  await consumeRateLimit(database, EMAIL_LIMIT, login);
  await enqueueJob(database, sendResetEmailJob, {...request, login});
}

function createInvalidCodeError(): ApiError {
  return new ApiError(
    'invalidCode',
    'code is incorrect, used, expired or locked for this login',
    {field: 'code'},
  );
}

async function verifyResetRequest(
  context: ServerContext,
  request: ResetPasswordRequest,
  ipAddress: string,
): Promise<Account> {
  const login = parseLogin(request.login);
  const account = await findAccount(context.database, login);
  const verifiedAccount = await limitFailedAttempts(
    context.database,
    {purpose: 'reset', login, ipAddress},
    async () =>
      (await attemptResetCode(context, account, request.code))
        ? account
        : undefined,
  );
  if (!verifiedAccount) {
    throw createInvalidCodeError();
  }
  return verifiedAccount;
}

/** Sets the password, invalidates all of the account's codes and devices, and signs in. */
export async function resetPassword(
  context: ServerContext,
  request: ResetPasswordRequest,
  ipAddress: string,
): Promise<Tokens> {
  const {id: userId, shopId} = await verifyResetRequest(
    context,
    request,
    ipAddress,
  );
  const passwordHash = await hashPassword(request.newPassword);
  const {tokens, revokedDeviceIds} = await context.database.transaction(
    async transaction => {
      const transactionContext = {...context, database: transaction};
      await ShopWriter.lockShop(transaction, shopId);
      // A concurrent reset may have used the code before this one took the lock.
      const account = await getAccount(transaction, userId);
      if (
        !(await attemptResetCode(transactionContext, account, request.code))
      ) {
        throw createInvalidCodeError();
      }
      await requireActiveMember(transaction, shopId, userId);
      await transaction('account')
        .where({id: userId})
        .update({recoveryCodeHash: null});
      const author = {shopId, userId, deviceCode: null};
      await commitAuditEvent(transaction, author, 'resetPassword', userId);
      return {
        revokedDeviceIds: await replacePassword(
          transaction,
          userId,
          passwordHash,
          null,
        ),
        tokens: await createDeviceSession(transactionContext, {
          shopId,
          userId,
          deviceName: request.deviceName,
        }),
      };
    },
  );
  revokedDeviceIds.forEach(id => context.notifier.disconnectSockets(id));
  return tokens;
}
