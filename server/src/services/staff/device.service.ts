import type {Knex} from 'knex';
import type {ServerContext} from '../../context.js';
import {ApiError} from '../../errors.js';
import type {Device} from '../../schemas/staff.js';
import {type Session, revokeDevice} from '../session.service.js';
import {runOwnerTransaction} from '../shopTransaction.js';
import {commitAuditEvent} from '../sync/auditEvent.js';

type DeviceRow = Omit<Device, 'lastSeenAt'> & {lastSeenAt: Date};

export async function listDevices(
  database: Knex,
  shopId: string,
): Promise<Device[]> {
  const rows: DeviceRow[] = await database('device')
    .where({shopId, revokedAt: null})
    .orderBy('lastSeenAt', 'desc')
    .select('id', 'userId', 'code', 'name', 'lastSeenAt');
  return rows.map(row => ({...row, lastSeenAt: row.lastSeenAt.getTime()}));
}

export async function revokeShopDevice(
  context: ServerContext,
  session: Session,
  deviceId: string,
): Promise<void> {
  await runOwnerTransaction(context, session, async transaction => {
    const device: (DeviceRow & {revokedAt: Date | null}) | undefined =
      await transaction('device')
        .where({shopId: session.shopId, id: deviceId})
        .first();
    if (!device) {
      throw new ApiError('notFound', `device ${deviceId} does not exist`);
    }
    if (device.revokedAt) {
      return;
    }
    await revokeDevice(transaction, deviceId);
    await commitAuditEvent(
      transaction,
      session,
      'revokeDevice',
      device.userId,
      {
        deviceCode: device.code,
        deviceName: device.name,
      },
    );
  });
  context.notifier.disconnectSockets(deviceId);
}
