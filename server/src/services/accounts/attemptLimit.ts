import type {Knex} from 'knex';
import {type NormalizedLogin, getLoginKey} from '../login.js';
import {
  type RateLimit,
  checkRateLimit,
  consumeRateLimit,
} from '../rateLimit.js';

interface Attempt {
  /** Each purpose has its own counters, so failed sign-ins never block a reset or a signed-in user. */
  purpose: 'login' | 'confirmation' | 'invite' | 'reset';
  login: NormalizedLogin;
  ipAddress: string;
}

// No limit is keyed by the address alone, because a whole market can share one.
const ADDRESS_LIMIT: RateLimit = {
  name: 'failuresPerLoginAndAddress',
  maxCount: 10,
  windowSeconds: 900,
};
const LOGIN_LIMIT: RateLimit = {
  name: 'failuresPerLogin',
  maxCount: 60,
  windowSeconds: 3600,
};

/**
 * Runs `verifySecret`, which returns undefined for a wrong secret and grants nothing itself. Only failures count, and
 * they count the same whether or not the login exists.
 */
export async function limitFailedAttempts<Result>(
  database: Knex,
  {purpose, login, ipAddress}: Attempt,
  verifySecret: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const loginKey = `${purpose} ${getLoginKey(login)}`;
  const addressKey = `${loginKey} ${ipAddress}`;
  const checkLimits = async (): Promise<void> => {
    await checkRateLimit(database, ADDRESS_LIMIT, addressKey);
    await checkRateLimit(database, LOGIN_LIMIT, loginKey);
  };

  await checkLimits();
  const result = await verifySecret();
  if (result === undefined) {
    await consumeRateLimit(database, ADDRESS_LIMIT, addressKey);
    await consumeRateLimit(database, LOGIN_LIMIT, loginKey);
  } else {
    // Concurrent guesses all pass the first check, before any of them has failed.
    await checkLimits();
  }
  return result;
}
