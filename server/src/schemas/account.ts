import * as v from 'valibot';
import {deviceNameSchema, newPasswordSchema, passwordSchema} from './auth.js';
import {instantSchema, nameSchema, textSchema} from './primitives.js';

export const accountSummarySchema = v.object({
  login: v.string(),
  hasRecoveryCode: v.boolean(),
  /** Whether deleting the account also deletes the shop. */
  isLastOwner: v.boolean(),
});
export type AccountSummary = v.InferOutput<typeof accountSummarySchema>;

export const changePasswordRequestSchema = v.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = v.InferOutput<
  typeof changePasswordRequestSchema
>;

export const recoveryCodeRequestSchema = v.object({password: passwordSchema});
export const recoveryCodeSchema = v.object({code: v.string()});

export const issuedCodeSchema = v.object({
  code: v.string(),
  expiresAt: instantSchema,
});
export type IssuedCode = v.InferOutput<typeof issuedCodeSchema>;

export const resetEmailRequestSchema = v.object({
  login: textSchema,
  language: v.optional(v.picklist(['en', 'zh']), 'en'),
});
export type ResetEmailRequest = v.InferOutput<typeof resetEmailRequestSchema>;

export const resetPasswordRequestSchema = v.object({
  login: textSchema,
  /** An e-mailed code, an owner-issued code or the recovery code. */
  code: nameSchema,
  newPassword: newPasswordSchema,
  deviceName: deviceNameSchema,
});
export type ResetPasswordRequest = v.InferOutput<
  typeof resetPasswordRequestSchema
>;

export const deleteAccountRequestSchema = v.object({
  password: passwordSchema,
  /** The last owner's consent to deleting the shop. It has no effect for anyone else. */
  deleteShop: v.optional(v.boolean(), false),
});
export type DeleteAccountRequest = v.InferOutput<
  typeof deleteAccountRequestSchema
>;
