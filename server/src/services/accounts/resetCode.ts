import type {DatabaseContext} from '../../context.js';
import type {IssuedCode} from '../../schemas/account.js';
import type {Account} from './account.js';
import {
  attemptNumericCode,
  createNumericCode,
  hashNumericCode,
  hashRecoveryCode,
} from './oneTimeCode.js';

export const EMAIL_CODE_MINUTES = 30;
const OWNER_CODE_MINUTES = 24 * 60;
const CODE_DIGIT_COUNT = 8;

/** Replaces the user's code from the same source, so that requesting an e-mail cannot cancel an owner's code. */
async function replaceResetCode(
  {config, database}: DatabaseContext,
  row: {userId: string; source: 'email' | 'owner'; createdBy: string | null},
  lifetimeMinutes: number,
): Promise<IssuedCode> {
  const code = createNumericCode(CODE_DIGIT_COUNT);
  const expiresAt = Date.now() + lifetimeMinutes * 60_000;
  await database('resetCode')
    .insert({
      ...row,
      codeHash: hashNumericCode(code, config.JWT_SECRET),
      failedAttemptCount: 0,
      expiresAt: new Date(expiresAt),
    })
    .onConflict(['userId', 'source'])
    .merge();
  return {code, expiresAt};
}

export function createEmailResetCode(
  context: DatabaseContext,
  userId: string,
): Promise<IssuedCode> {
  return replaceResetCode(
    context,
    {userId, source: 'email', createdBy: null},
    EMAIL_CODE_MINUTES,
  );
}

export function createOwnerResetCode(
  context: DatabaseContext,
  userId: string,
  ownerId: string,
): Promise<IssuedCode> {
  return replaceResetCode(
    context,
    {userId, source: 'owner', createdBy: ownerId},
    OWNER_CODE_MINUTES,
  );
}

/** Whether `code` is a reset code or the recovery code of `account`. It runs the same query for an unknown account. */
export async function attemptResetCode(
  context: DatabaseContext,
  account: Account | undefined,
  code: string,
): Promise<boolean> {
  const matchedCodes = await attemptNumericCode(
    context,
    'resetCode',
    {userId: account?.id ?? null},
    code,
  );
  return (
    matchedCodes.length > 0 ||
    account?.recoveryCodeHash === hashRecoveryCode(code)
  );
}
