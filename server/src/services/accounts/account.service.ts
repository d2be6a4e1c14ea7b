import type {Knex} from 'knex';
import type {ServerContext} from '../../context.js';
import type {
  AccountSummary,
  ChangePasswordRequest,
} from '../../schemas/account.js';
import type {Session} from '../session.service.js';
import {runMemberTransaction} from '../shopTransaction.js';
import {isLastOwner} from '../staff/member.js';
import {commitAuditEvent} from '../sync/auditEvent.js';
import {getAccount} from './account.js';
import {createRecoveryCode, hashRecoveryCode} from './oneTimeCode.js';
import {confirmPassword, hashPassword} from './password.js';

export async function getAccountSummary(
  database: Knex,
  {shopId, userId}: Session,
): Promise<AccountSummary> {
  const account = await getAccount(database, userId);
  return {
    login: account.login,
    hasRecoveryCode: account.recoveryCodeHash !== null,
    isLastOwner: await isLastOwner(database, shopId, userId),
  };
}

/** Also deletes the user's reset codes and revokes every device but `retainedDeviceId`. Returns the revoked ids. */
export async function replacePassword(
  transaction: Knex.Transaction,
  userId: string,
  passwordHash: string,
  retainedDeviceId: string | null,
): Promise<string[]> {
  await transaction('account').where({id: userId}).update({passwordHash});
  await transaction('resetCode').where({userId}).delete();
  const devices: {id: string}[] = await transaction('device')
    .where({userId, revokedAt: null})
    .whereNot({id: retainedDeviceId})
    .update({revokedAt: new Date()})
    .returning('id');
  return devices.map(device => device.id);
}

export async function changePassword(
  context: ServerContext,
  session: Session,
  request: ChangePasswordRequest,
  ipAddress: string,
): Promise<void> {
  const {userId, deviceId} = session;
  await confirmPassword(context.database, userId, request.password, ipAddress);
  const passwordHash = await hashPassword(request.newPassword);
  const revokedDeviceIds = await runMemberTransaction(
    context,
    session,
    async transaction => {
      await commitAuditEvent(transaction, session, 'changePassword', userId);
      return replacePassword(transaction, userId, passwordHash, deviceId);
    },
  );
  revokedDeviceIds.forEach(id => context.notifier.disconnectSockets(id));
}

/** Replaces the caller's recovery code. Only its hash is stored, so it cannot be shown again. */
export async function issueRecoveryCode(
  context: ServerContext,
  session: Session,
  password: string,
  ipAddress: string,
): Promise<{code: string}> {
  const {userId} = session;
  await confirmPassword(context.database, userId, password, ipAddress);
  const code = createRecoveryCode();
  await runMemberTransaction(context, session, async transaction => {
    await transaction('account')
      .where({id: userId})
      .update({recoveryCodeHash: hashRecoveryCode(code)});
    await commitAuditEvent(transaction, session, 'issueRecoveryCode', userId);
  });
  return {code};
}
