import type {Knex} from 'knex';
import {v7 as createId} from 'uuid';
import type {Fields} from '../../schemas/entities/defineEntity.js';
import type {Author} from './logEntry.js';
import {ShopWriter} from './shopWriter.js';

/** Logs an action that concerns `memberId` and changes no synced record. `details` become the entry's after values. */
export async function commitAuditEvent(
  transaction: Knex.Transaction,
  {shopId, userId, deviceCode}: Author & {shopId: string},
  action: string,
  memberId: string,
  details?: Fields,
): Promise<void> {
  const writer = await ShopWriter.lockShop(transaction, shopId);
  writer.appendMutation(
    {
      id: createId(),
      userId,
      deviceCode,
      action,
      entity: 'member',
      entityId: memberId,
      occurredAt: Date.now(),
      status: 200,
      error: null,
      differences: details
        ? [{entity: 'member', id: memberId, before: null, after: details}]
        : null,
      rejectedChanges: null,
    },
    [],
  );
  await writer.flush();
}
