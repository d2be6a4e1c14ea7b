import argon2 from 'argon2';
import type {Knex} from 'knex';
import {ApiError} from '../../errors.js';
import type {Credentials} from '../../schemas/auth.js';
import {normalizeLogin} from '../login.js';
import {type Account, findAccount, getAccount} from './account.js';
import {limitFailedAttempts} from './attemptLimit.js';

/** Uses the argon2id parameters that OWASP recommends. */
export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password, {
    memoryCost: 19_456,
    timeCost: 2,
    parallelism: 1,
  });
}

async function matchPassword(
  account: Account | undefined,
  password: string,
): Promise<Account | undefined> {
  if (!account) {
    // Takes as long as a verification, so that the response time does not reveal which logins exist.
    await hashPassword(password);
    return undefined;
  }
  return (await argon2.verify(account.passwordHash, password))
    ? account
    : undefined;
}

export async function verifyCredentials(
  database: Knex,
  credentials: Credentials,
  ipAddress: string,
): Promise<Account> {
  const login = normalizeLogin(credentials.login);
  const account =
    login &&
    (await limitFailedAttempts(
      database,
      {purpose: 'login', login, ipAddress},
      async () =>
        matchPassword(await findAccount(database, login), credentials.password),
    ));
  if (!account) {
    throw new ApiError('invalidCredentials', 'login or password is incorrect');
  }
  return account;
}

/** Checks the password of a signed-in user. A failure is not a 401, which would sign the app out. */
export async function confirmPassword(
  database: Knex,
  userId: string,
  password: string,
  ipAddress: string,
): Promise<void> {
  const account = await getAccount(database, userId);
  const matchedAccount = await limitFailedAttempts(
    database,
    {purpose: 'confirmation', login: account, ipAddress},
    () => matchPassword(account, password),
  );
  if (!matchedAccount) {
    throw new ApiError('incorrectPassword', 'password is incorrect', {
      field: 'password',
    });
  }
}
