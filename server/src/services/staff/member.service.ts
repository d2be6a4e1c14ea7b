import type {ServerContext} from '../../context.js';
import {ApiError} from '../../errors.js';
import type {IssuedCode} from '../../schemas/account.js';
import type {MemberUpdate} from '../../schemas/staff.js';
import {createOwnerResetCode} from '../accounts/resetCode.js';
import type {Session} from '../session.service.js';
import {runOwnerTransaction} from '../shopTransaction.js';
import {commitAuditEvent} from '../sync/auditEvent.js';
import {commitMemberChange, getMember, isLastOwner} from './member.js';

function getUpdateAction(wasActive: boolean, isActive: boolean): string {
  if (wasActive === isActive) {
    return 'changeRole';
  }
  return isActive ? 'reactivateMember' : 'deactivateMember';
}

/** Deactivation suspends the member's devices without revoking them, so they work again after reactivation. */
export async function updateMember(
  context: ServerContext,
  session: Session,
  memberId: string,
  update: MemberUpdate,
): Promise<void> {
  await runOwnerTransaction(context, session, async transaction => {
    const member = await getMember(transaction, session.shopId, memberId);
    const {role = member.role, active = member.active} = update;
    if (role === member.role && active === member.active) {
      return;
    }
    if (await isLastOwner(transaction, session.shopId, memberId)) {
      throw new ApiError(
        'lastOwner',
        `member ${memberId} is the shop's last active owner`,
      );
    }
    const action = getUpdateAction(member.active, active);
    await commitMemberChange(transaction, session, action, member, {
      role,
      active,
    });
    // A code issued for a staff account must not open it after a promotion.
    await transaction('resetCode')
      .where({userId: memberId, source: 'owner'})
      .delete();
  });
  if (update.active === false) {
    context.notifier.disconnectSockets(memberId);
  }
}

/** Refuses an owner as the target, because the issuer could then act under that owner's name. */
export function issueResetCode(
  context: ServerContext,
  session: Session,
  memberId: string,
): Promise<IssuedCode> {
  return runOwnerTransaction(context, session, async transaction => {
    const member = await getMember(transaction, session.shopId, memberId);
    if (member.role === 'owner') {
      throw new ApiError(
        'forbidden',
        `a reset code cannot be issued for owner ${memberId}`,
      );
    }
    await commitAuditEvent(transaction, session, 'issueResetCode', memberId);
    return createOwnerResetCode(
      {...context, database: transaction},
      memberId,
      session.userId,
    );
  });
}
