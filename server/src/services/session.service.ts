import {SignJWT, jwtVerify} from 'jose';
import type {Knex} from 'knex';
import {v7 as createId} from 'uuid';
import type {DatabaseContext, ServerContext} from '../context.js';
import {ApiError} from '../errors.js';
import type {Tokens} from '../schemas/auth.js';
import type {Role} from '../schemas/enums.js';
import {formatDeviceCode} from './deviceCode.js';
import {createSecretToken, hashSecretToken} from './secretToken.js';

/** The caller of a route. These are also the claims of the access token. */
export interface Session {
  userId: string;
  shopId: string;
  role: Role;
  deviceId: string;
  deviceCode: string;
}

const REFRESH_TOKEN_LIFETIME_MS = 180 * 86_400_000;

function queryUnrevokedDevices(database: Knex): Knex.QueryBuilder {
  return database('device')
    .join('member', {
      'member.shopId': 'device.shopId',
      'member.id': 'device.userId',
    })
    .where({'device.revokedAt': null});
}

function queryActiveDevices(database: Knex): Knex.QueryBuilder {
  return queryUnrevokedDevices(database).where({'member.active': true});
}

export function filterActiveDeviceIds(
  database: Knex,
  deviceIds: string[],
): Promise<string[]> {
  return queryActiveDevices(database)
    .whereRaw('device.id = any(?)', [deviceIds])
    .pluck('device.id');
}

export async function getSession(
  database: Knex,
  deviceId: string,
): Promise<Session> {
  const session: Session | undefined = await queryActiveDevices(database)
    .where({'device.id': deviceId})
    .options({name: 'get_session'})
    .first(
      'device.userId',
      'device.shopId',
      'member.role',
      'device.id as deviceId',
      'device.code as deviceCode',
    );
  if (!session) {
    throw new ApiError(
      'unauthenticated',
      'device is revoked or its member is inactive',
    );
  }
  return session;
}

/** Runs `readRows` on one snapshot, with the device's session as it is in that snapshot. */
export function readSnapshot<Result>(
  database: Knex,
  deviceId: string,
  readRows: (snapshot: Knex.Transaction, session: Session) => Promise<Result>,
): Promise<Result> {
  return database.transaction(
    async snapshot => readRows(snapshot, await getSession(snapshot, deviceId)),
    {isolationLevel: 'repeatable read', readOnly: true},
  );
}

async function issueTokens(
  {config, database}: DatabaseContext,
  deviceId: string,
  parentTokenHash: string | null,
): Promise<Tokens> {
  const session = await getSession(database, deviceId);
  const refreshToken = createSecretToken();
  await database('refreshToken').insert({
    tokenHash: hashSecretToken(refreshToken),
    deviceId,
    parentTokenHash,
    expiresAt: new Date(Date.now() + REFRESH_TOKEN_LIFETIME_MS),
  });
  const accessToken = await new SignJWT({...session})
    .setProtectedHeader({alg: 'HS256'})
    .setIssuedAt()
    .setExpirationTime(`${config.ACCESS_TOKEN_SECONDS}s`)
    .sign(Buffer.from(config.JWT_SECRET));
  return {accessToken, refreshToken};
}

async function issueDeviceCode(
  database: Knex,
  shopId: string,
): Promise<string> {
  const [{deviceCount}] = await database('tenant')
    .where({shopId})
    .increment('deviceCount')
    .returning('deviceCount');
  return formatDeviceCode(deviceCount - 1);
}

/** Gives the caller's device the shop's next code, which its next access token carries. */
export function renewDeviceCode(
  database: Knex,
  {shopId, deviceId}: Session,
): Promise<void> {
  return database.transaction(async transaction => {
    const code = await issueDeviceCode(transaction, shopId);
    await transaction('device').where({id: deviceId}).update({code});
  });
}

/** Registers a device under the shop's next device code, and starts its family of refresh tokens. */
export function createDeviceSession(
  {config, database}: DatabaseContext,
  {
    shopId,
    userId,
    deviceName,
  }: {shopId: string; userId: string; deviceName: string},
): Promise<Tokens> {
  return database.transaction(async transaction => {
    const code = await issueDeviceCode(transaction, shopId);
    const deviceId = createId();
    await transaction('device').insert({
      id: deviceId,
      shopId,
      userId,
      code,
      name: deviceName,
    });
    return issueTokens({config, database: transaction}, deviceId, null);
  });
}

/**
 * Rotates `refreshToken`. It stays valid until its successor is used, so a lost response can be retried. Reuse after
 * that revokes the device.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<Tokens> {
  const {database} = context;
  const tokenHash = hashSecretToken(refreshToken);
  const token: {deviceId: string; parentTokenHash: string | null} | undefined =
    await database('refreshToken')
      .where({tokenHash})
      .where('expiresAt', '>', new Date())
      .first('deviceId', 'parentTokenHash');
  if (!token) {
    throw new ApiError('unauthenticated', 'refreshToken is unknown or expired');
  }
  const updatedRowCount = await database('device')
    .where({id: token.deviceId})
    .where(query =>
      query
        .where({lastUsedTokenHash: tokenHash})
        .orWhere({lastUsedTokenHash: token.parentTokenHash}),
    )
    .update({lastUsedTokenHash: tokenHash, lastSeenAt: new Date()});
  if (updatedRowCount === 0) {
    await endSession(context, token.deviceId);
    throw new ApiError(
      'unauthenticated',
      'refreshToken was reused after its successor',
    );
  }
  return issueTokens(context, token.deviceId, tokenHash);
}

export async function revokeDevice(
  database: Knex,
  deviceId: string,
): Promise<void> {
  await database('device')
    .where({id: deviceId, revokedAt: null})
    .update({revokedAt: new Date()});
}

export async function endSession(
  {database, notifier}: ServerContext,
  deviceId: string,
): Promise<void> {
  await revokeDevice(database, deviceId);
  notifier.disconnectSockets(deviceId);
}

async function verifyAccessToken(
  {config}: DatabaseContext,
  accessToken: string,
  maxExpiredSeconds = 0,
): Promise<Session> {
  const {payload} = await jwtVerify<Session>(
    accessToken,
    Buffer.from(config.JWT_SECRET),
    {algorithms: ['HS256'], clockTolerance: maxExpiredSeconds},
  ).catch(() => {
    throw new ApiError(
      'unauthenticated',
      'access token is missing, invalid or expired',
    );
  });
  return payload;
}

export async function authenticateAccessToken(
  context: DatabaseContext,
  accessToken: string,
): Promise<Session> {
  const {deviceId} = await verifyAccessToken(context, accessToken);
  return getSession(context.database, deviceId);
}

/** Accepts only the unrevoked device of an inactive member. Its token may have expired, because it cannot be refreshed. */
export async function authenticateInactiveMember(
  context: DatabaseContext,
  accessToken: string,
): Promise<Session> {
  const session = await verifyAccessToken(
    context,
    accessToken,
    REFRESH_TOKEN_LIFETIME_MS / 1000,
  );
  const device = await queryUnrevokedDevices(context.database)
    .where({'device.id': session.deviceId, 'member.active': false})
    .first('device.id');
  if (!device) {
    throw new ApiError(
      'unauthenticated',
      'device is revoked or its member is active',
    );
  }
  return session;
}
