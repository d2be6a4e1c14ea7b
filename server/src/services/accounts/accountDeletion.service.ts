import type {Knex} from 'knex';
import type {ServerContext} from '../../context.js';
import {ApiError} from '../../errors.js';
import type {DeleteAccountRequest} from '../../schemas/account.js';
import type {Credentials} from '../../schemas/auth.js';
import type {Session} from '../session.service.js';
import {runMemberTransaction} from '../shopTransaction.js';
import {commitMemberChange, getMember, isLastOwner} from '../staff/member.js';
import {ShopWriter} from '../sync/shopWriter.js';
import {confirmPassword, verifyCredentials} from './password.js';
import {deleteShop} from './shopDeletion.js';

/** The member row stays without its login, because the shop's documents reference it. */
async function deleteMemberAccount(
  transaction: Knex.Transaction,
  author: {shopId: string; userId: string; deviceCode: string | null},
): Promise<void> {
  const member = await getMember(transaction, author.shopId, author.userId);
  await commitMemberChange(transaction, author, 'deleteAccount', member, {
    active: false,
    login: null,
  });
  await transaction('account').where({id: member.id}).delete();
}

export async function deleteAccount(
  context: ServerContext,
  session: Session,
  request: DeleteAccountRequest,
  ipAddress: string,
): Promise<void> {
  const {shopId, userId} = session;
  await confirmPassword(context.database, userId, request.password, ipAddress);
  const deletedId = await runMemberTransaction(
    context,
    session,
    async transaction => {
      if (!(await isLastOwner(transaction, shopId, userId))) {
        await deleteMemberAccount(transaction, session);
        return userId;
      }
      if (!request.deleteShop) {
        throw new ApiError(
          'lastOwner',
          "deleting the last owner's account requires deleteShop to be true",
        );
      }
      await deleteShop(transaction, shopId);
      return shopId;
    },
  );
  context.notifier.disconnectSockets(deletedId);
}

/** Lets a deactivated member, who cannot sign in, release their login for another shop. */
export async function deleteInactiveAccount(
  {database, notifier}: ServerContext,
  credentials: Credentials,
  ipAddress: string,
): Promise<void> {
  const {id: userId, shopId} = await verifyCredentials(
    database,
    credentials,
    ipAddress,
  );
  await database.transaction(async transaction => {
    await ShopWriter.lockShop(transaction, shopId);
    const member = await getMember(transaction, shopId, userId);
    if (member.active) {
      throw new ApiError('conflict', `member ${userId} is active`);
    }
    await deleteMemberAccount(transaction, {shopId, userId, deviceCode: null});
  });
  notifier.notifyChanges(shopId);
}
