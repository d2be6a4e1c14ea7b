import type {Knex} from 'knex';
import {v7 as createId} from 'uuid';
import type {ServerContext} from '../../context.js';
import {ApiError} from '../../errors.js';
import type {Role} from '../../schemas/enums.js';
import type {
  CreatedInvite,
  InviteRequest,
  OpenInvite,
} from '../../schemas/staff.js';
import {findAccount} from '../accounts/account.js';
import {
  MAX_FAILED_ATTEMPTS,
  createNumericCode,
  hashNumericCode,
} from '../accounts/oneTimeCode.js';
import {type NormalizedLogin, buildLoginFilter, parseLogin} from '../login.js';
import type {Session} from '../session.service.js';
import {runOwnerTransaction} from '../shopTransaction.js';
import {commitAuditEvent} from '../sync/auditEvent.js';

export interface Invite extends NormalizedLogin {
  shopId: string;
  /** Becomes the invitee's user id. */
  id: string;
  role: Role;
  codeHash: string;
  failedAttemptCount: number;
  expiresAt: Date;
}

const INVITE_LIFETIME_MS = 7 * 86_400_000;
const CODE_DIGIT_COUNT = 6;

/** Replaces the shop's earlier invite for the login. It does not reveal an account in another shop. */
export async function createInvite(
  context: ServerContext,
  session: Session,
  request: InviteRequest,
): Promise<CreatedInvite> {
  const {shopId} = session;
  const login = parseLogin(request.login);
  const id = createId();
  const code = createNumericCode(CODE_DIGIT_COUNT);
  const expiresAt = Date.now() + INVITE_LIFETIME_MS;

  await runOwnerTransaction(context, session, async transaction => {
    const account = await findAccount(transaction, login);
    if (account?.shopId === shopId) {
      throw new ApiError('loginTaken', 'login is already a member', {
        field: 'login',
      });
    }
    await transaction('invite')
      .where({shopId, ...buildLoginFilter(login)})
      .delete();
    await transaction('invite').insert({
      shopId,
      id,
      ...login,
      role: request.role,
      createdBy: session.userId,
      codeHash: hashNumericCode(code, context.config.JWT_SECRET),
      expiresAt: new Date(expiresAt),
    });
    await commitAuditEvent(transaction, session, 'createInvite', id, {
      login: login.login,
      role: request.role,
    });
  });
  return {id, code, expiresAt};
}

export async function listOpenInvites(
  database: Knex,
  shopId: string,
): Promise<OpenInvite[]> {
  const invites = await database<Invite>('invite')
    .where({shopId})
    .where('expiresAt', '>', new Date())
    .orderBy('expiresAt', 'desc');
  return invites.map(({id, login, role, expiresAt, failedAttemptCount}) => ({
    id,
    login,
    role,
    expiresAt: expiresAt.getTime(),
    isLocked: failedAttemptCount >= MAX_FAILED_ATTEMPTS,
  }));
}

export function cancelInvite(
  context: ServerContext,
  session: Session,
  id: string,
): Promise<void> {
  return runOwnerTransaction(context, session, async transaction => {
    const [invite] = await transaction<Invite>('invite')
      .where({shopId: session.shopId, id})
      .delete()
      .returning(['login', 'role']);
    if (!invite) {
      throw new ApiError('notFound', `invite ${id} does not exist`);
    }
    await commitAuditEvent(transaction, session, 'cancelInvite', id, invite);
  });
}
