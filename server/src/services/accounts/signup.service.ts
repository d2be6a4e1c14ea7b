import {v7 as createId} from 'uuid';
import type {ServerContext} from '../../context.js';
import {ApiError} from '../../errors.js';
import type {SignupRequest, Tokens} from '../../schemas/auth.js';
import {
  type NormalizedLogin,
  buildLoginFilter,
  isSameLogin,
  parseLogin,
} from '../login.js';
import {createDeviceSession} from '../session.service.js';
import type {Invite} from '../staff/invite.service.js';
import {commitServerMutation} from '../sync/serverMutation.js';
import {ShopWriter} from '../sync/shopWriter.js';
import {insertAccount} from './account.js';
import {limitFailedAttempts} from './attemptLimit.js';
import {attemptNumericCode} from './oneTimeCode.js';
import {hashPassword} from './password.js';

async function createShop(
  context: ServerContext,
  request: SignupRequest,
  login: NormalizedLogin,
): Promise<Tokens> {
  const passwordHash = await hashPassword(request.password);
  const userId = createId();
  const shopId = createId();

  return context.database.transaction(async transaction => {
    await transaction('tenant').insert({shopId});
    await insertAccount(transaction, {
      id: userId,
      shopId,
      ...login,
      passwordHash,
    });
    const author = {shopId, userId, deviceCode: null};
    await commitServerMutation(transaction, author, 'createShop', [
      {
        entity: 'shop',
        id: shopId,
        fields: {...request.shop, createdAt: Date.now()},
      },
      {
        entity: 'member',
        id: userId,
        fields: {name: request.name, login: login.login, role: 'owner'},
      },
    ]);
    return createDeviceSession(
      {...context, database: transaction},
      {shopId, userId, deviceName: request.deviceName},
    );
  });
}

function createInvalidInviteError(): ApiError {
  return new ApiError(
    'invalidCode',
    'inviteCode is incorrect, used, expired or locked for this login',
    {field: 'inviteCode'},
  );
}

async function verifyInviteCode(
  context: ServerContext,
  login: NormalizedLogin,
  inviteCode: string,
  ipAddress: string,
): Promise<Invite> {
  const invite = await limitFailedAttempts(
    context.database,
    {purpose: 'invite', login, ipAddress},
    async () => {
      const candidates = await attemptNumericCode<Invite>(
        context,
        'invite',
        buildLoginFilter(login),
        inviteCode,
      );
      return candidates.find(candidate => isSameLogin(candidate, login));
    },
  );
  if (!invite) {
    throw createInvalidInviteError();
  }
  return invite;
}

async function joinShop(
  context: ServerContext,
  request: SignupRequest,
  login: NormalizedLogin,
  {shopId, id, role}: Invite,
): Promise<Tokens> {
  const passwordHash = await hashPassword(request.password);
  const tokens = await context.database.transaction(async transaction => {
    await ShopWriter.lockShop(transaction, shopId);
    const deletedRowCount = await transaction('invite')
      .where({shopId, id})
      .delete();
    if (deletedRowCount === 0) {
      throw createInvalidInviteError();
    }
    await insertAccount(transaction, {id, shopId, ...login, passwordHash});
    const author = {shopId, userId: id, deviceCode: null};
    await commitServerMutation(transaction, author, 'joinShop', [
      {
        entity: 'member',
        id,
        fields: {name: request.name, login: login.login, role},
      },
    ]);
    return createDeviceSession(
      {...context, database: transaction},
      {shopId, userId: id, deviceName: request.deviceName},
    );
  });
  context.notifier.notifyChanges(shopId);
  return tokens;
}

export async function signUp(
  context: ServerContext,
  request: SignupRequest,
  ipAddress: string,
): Promise<Tokens> {
  const login = parseLogin(request.login);
  const {inviteCode} = request;
  if (inviteCode === undefined) {
    return createShop(context, request, login);
  }
  const invite = await verifyInviteCode(context, login, inviteCode, ipAddress);
  return joinShop(context, request, login, invite);
}
