import type {Knex} from 'knex';
import {ApiError} from '../../errors.js';
import {
  type NormalizedLogin,
  buildLoginFilter,
  getLoginKey,
  isSameLogin,
} from '../login.js';

export interface Account extends NormalizedLogin {
  id: string;
  shopId: string;
  passwordHash: string;
  recoveryCodeHash: string | null;
}

/** Prefers the exact login to one that differs by an omitted country code. */
export async function findAccount(
  database: Knex,
  login: NormalizedLogin,
): Promise<Account | undefined> {
  const accounts = await database<Account>('account').where(
    buildLoginFilter(login),
  );
  return (
    accounts.find(account => account.login === login.login) ??
    accounts.find(account => isSameLogin(account, login))
  );
}

export async function getAccount(
  database: Knex,
  userId: string,
): Promise<Account> {
  const account = await database<Account>('account')
    .where({id: userId})
    .first();
  if (!account) {
    throw new ApiError('unauthenticated', `account ${userId} is deleted`);
  }
  return account;
}

export async function insertAccount(
  transaction: Knex.Transaction,
  account: Omit<Account, 'recoveryCodeHash'>,
): Promise<void> {
  await transaction.raw('select pg_advisory_xact_lock(hashtext(?))', [
    getLoginKey(account),
  ]);
  if (await findAccount(transaction, account)) {
    throw new ApiError('loginTaken', 'login already has an account', {
      field: 'login',
    });
  }
  await transaction('account').insert(account);
}
