import type {Knex} from 'knex';
import type {ServerContext} from '../context.js';
import {ApiError} from '../errors.js';
import {type Session, getSession} from './session.service.js';
import {ShopWriter} from './sync/shopWriter.js';

type Operation<Result> = (
  transaction: Knex.Transaction,
  currentSession: Session,
) => Promise<Result>;

/**
 * Runs `operation` under the shop's lock, and tells the shop's devices to pull after it commits. The session is read
 * again, because it can be changed or revoked while the request waits for the lock.
 */
export async function runMemberTransaction<Result>(
  {database, notifier}: ServerContext,
  {shopId, deviceId}: Session,
  operation: Operation<Result>,
): Promise<Result> {
  const result = await database.transaction(async transaction => {
    await ShopWriter.lockShop(transaction, shopId);
    return operation(transaction, await getSession(transaction, deviceId));
  });
  notifier.notifyChanges(shopId);
  return result;
}

/** Like `runMemberTransaction`, for a caller who must still be an owner. */
export function runOwnerTransaction<Result>(
  context: ServerContext,
  session: Session,
  operation: Operation<Result>,
): Promise<Result> {
  return runMemberTransaction(
    context,
    session,
    (transaction, currentSession) => {
      if (currentSession.role !== 'owner') {
        throw new ApiError(
          'forbidden',
          `role ${currentSession.role} may not call this route`,
        );
      }
      return operation(transaction, currentSession);
    },
  );
}
