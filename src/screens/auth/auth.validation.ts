import * as v from 'valibot';
import {getBusinessDate} from '../../domain/dates';
import {requiredTextSchema} from '../../utils/validation';

function isTimeZone(timeZone: string): boolean {
  try {
    getBusinessDate(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

export const passwordSchema = v.pipe(
  v.string(),
  v.nonEmpty('required'),
  v.maxLength(200, 'tooLong'),
);
export const newPasswordSchema = v.pipe(
  passwordSchema,
  v.minLength(8, 'passwordTooShort'),
);
export const timeZoneSchema = v.pipe(
  requiredTextSchema,
  v.check(isTimeZone, 'invalidTimeZone'),
);

export const signInSchema = v.object({
  login: requiredTextSchema,
  password: passwordSchema,
});

export const createShopSchema = v.object({
  shopName: requiredTextSchema,
  name: requiredTextSchema,
  login: requiredTextSchema,
  password: newPasswordSchema,
  currency: v.string(),
  timeZone: timeZoneSchema,
});

export const joinShopSchema = v.object({
  inviteCode: requiredTextSchema,
  name: requiredTextSchema,
  login: requiredTextSchema,
  password: newPasswordSchema,
});

export const resetPasswordSchema = v.object({
  login: requiredTextSchema,
  code: requiredTextSchema,
  newPassword: newPasswordSchema,
});
