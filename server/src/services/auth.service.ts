import type {ServerContext} from '../context.js';
import {ApiError} from '../errors.js';
import type {LoginRequest, Tokens} from '../schemas/auth.js';
import {getAccount} from './accounts/account.js';
import {verifyCredentials} from './accounts/password.js';
import {createDeviceSession} from './session.service.js';
import {requireActiveMember} from './staff/member.js';
import {ShopWriter} from './sync/shopWriter.js';

export async function logIn(
  context: ServerContext,
  request: LoginRequest,
  ipAddress: string,
): Promise<Tokens> {
  const account = await verifyCredentials(context.database, request, ipAddress);
  const {id: userId, shopId} = account;
  return context.database.transaction(async transaction => {
    await ShopWriter.lockShop(transaction, shopId);
    // A password change that committed after the verification could not revoke this device.
    const {passwordHash} = await getAccount(transaction, userId);
    if (passwordHash !== account.passwordHash) {
      throw new ApiError('invalidCredentials', 'password has changed');
    }
    await requireActiveMember(transaction, shopId, userId);
    return createDeviceSession(
      {...context, database: transaction},
      {shopId, userId, deviceName: request.deviceName},
    );
  });
}
