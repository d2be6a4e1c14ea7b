import {createHmac, randomInt} from 'node:crypto';
import type {DatabaseContext} from '../../context.js';
import {hashSecretToken} from '../secretToken.js';

export const MAX_FAILED_ATTEMPTS = 5;

/** Omits 0, 1, I and O, which are confused when copied by hand. */
const RECOVERY_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

function createRandomText(alphabet: string, length: number): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join(
    '',
  );
}

function normalizeCode(code: string): string {
  return code
    .normalize('NFKC')
    .replace(/[\s\p{Dash}]/gu, '')
    .toUpperCase();
}

export function createNumericCode(digitCount: number): string {
  return createRandomText('0123456789', digitCount);
}

/** The hash is keyed, because an unkeyed hash of a few digits is reversed by enumeration. */
export function hashNumericCode(code: string, secret: string): string {
  return createHmac('sha256', secret)
    .update(`code ${normalizeCode(code)}`)
    .digest('hex');
}

/** Returns 100 random bits, as five groups of four characters. */
export function createRecoveryCode(): string {
  return Array.from({length: 5}, () =>
    createRandomText(RECOVERY_ALPHABET, 4),
  ).join('-');
}

export function hashRecoveryCode(code: string): string {
  return hashSecretToken(normalizeCode(code));
}

/**
 * Returns the unexpired, unlocked rows within `filter` that hold `code`, and counts a failure on the others. One
 * statement does both, so concurrent guesses cannot exceed `MAX_FAILED_ATTEMPTS`.
 */
export async function attemptNumericCode<Row extends {codeHash: string}>(
  {config, database}: DatabaseContext,
  table: 'invite' | 'resetCode',
  filter: object,
  code: string,
): Promise<Row[]> {
  const codeHash = hashNumericCode(code, config.JWT_SECRET);
  const rows: Row[] = await database(table)
    .where(filter)
    .where('expiresAt', '>', new Date())
    .where('failedAttemptCount', '<', MAX_FAILED_ATTEMPTS)
    .update({
      failedAttemptCount: database.raw(
        'failed_attempt_count + (code_hash <> ?)::integer',
        [codeHash],
      ),
    })
    .returning('*');
  return rows.filter(row => row.codeHash === codeHash);
}
