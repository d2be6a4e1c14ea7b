import argon2 from 'argon2';
import type {Knex} from 'knex';
import {v7 as createId} from 'uuid';
import type {ServerContext} from '../context.js';
import {ApiError} from '../errors.js';
import type {LoginRequest, SignupRequest, Tokens} from '../schemas/auth.js';
import {type NormalizedLogin, normalizeLogin} from './login.js';
import {createDeviceSession} from './session.service.js';
import {commitServerMutation} from './sync/serverMutation.js';

interface Account {
  id: string;
  shopId: string;
  login: string;
  nationalNumber: string | null;
  passwordHash: string;
}

/** Uses the argon2id parameters that OWASP recommends. */
function hashPassword(password: string): Promise<string> {
  return argon2.hash(password, {
    memoryCost: 19_456,
    timeCost: 2,
    parallelism: 1,
  });
}

/** Prefers the exact login. Otherwise a phone number matches when only one side has a country code. */
async function findAccount(
  database: Knex,
  {login, nationalNumber}: NormalizedLogin,
): Promise<Account | undefined> {
  const accounts = await database<Account>('account').where(
    nationalNumber === null ? {login} : {nationalNumber},
  );
  return (
    accounts.find(account => account.login === login) ??
    accounts.find(
      account => !account.login.startsWith('+') || !login.startsWith('+'),
    )
  );
}

export async function signUp(
  context: ServerContext,
  request: SignupRequest,
): Promise<Tokens> {
  const login = normalizeLogin(request.login);
  if (!login) {
    throw new ApiError(
      'invalidLogin',
      'login must be a phone number or an e-mail address',
      {field: 'login'},
    );
  }
  const passwordHash = await hashPassword(request.password);
  const userId = createId();
  const shopId = createId();

  return context.database.transaction(async transaction => {
    await transaction.raw('select pg_advisory_xact_lock(hashtext(?))', [
      login.nationalNumber ?? login.login,
    ]);
    if (await findAccount(transaction, login)) {
      throw new ApiError('loginTaken', 'login already has an account', {
        field: 'login',
      });
    }
    await transaction('tenant').insert({shopId});
    await transaction('account').insert({
      id: userId,
      shopId,
      ...login,
      passwordHash,
    });
    await commitServerMutation(
      transaction,
      {shopId, userId, deviceCode: null},
      'createShop',
      [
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
      ],
    );
    return createDeviceSession(
      {...context, database: transaction},
      {shopId, userId, deviceName: request.deviceName},
    );
  });
}

export async function logIn(
  context: ServerContext,
  request: LoginRequest,
): Promise<Tokens> {
  const login = normalizeLogin(request.login);
  const account = login && (await findAccount(context.database, login));
  if (!account) {
    // Takes as long as a verification, so that the response time does not reveal which logins exist.
    await hashPassword(request.password);
  }
  if (
    !account ||
    !(await argon2.verify(account.passwordHash, request.password))
  ) {
    throw new ApiError('invalidCredentials', 'login or password is incorrect');
  }
  return createDeviceSession(context, {
    shopId: account.shopId,
    userId: account.id,
    deviceName: request.deviceName,
  });
}
