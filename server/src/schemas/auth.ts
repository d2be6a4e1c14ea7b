import * as v from 'valibot';
import {
  currencySchema,
  nameSchema,
  textSchema,
  timeZoneSchema,
} from './primitives.js';

export const passwordSchema = v.pipe(
  v.string('must be a string'),
  v.maxLength(200),
);
export const newPasswordSchema = v.pipe(passwordSchema, v.minLength(8));
export const deviceNameSchema = v.optional(textSchema, '');

export const signupRequestSchema = v.pipe(
  v.object({
    login: textSchema,
    password: newPasswordSchema,
    name: nameSchema,
    deviceName: deviceNameSchema,
    shop: v.optional(
      v.object({
        name: nameSchema,
        currency: currencySchema,
        timeZone: timeZoneSchema,
      }),
    ),
    inviteCode: v.optional(nameSchema),
  }),
  v.check(
    ({shop, inviteCode}) => (shop === undefined) !== (inviteCode === undefined),
    'must have either shop or inviteCode',
  ),
);
export type SignupRequest = v.InferOutput<typeof signupRequestSchema>;

export const credentialsSchema = v.object({
  login: textSchema,
  password: passwordSchema,
});
export type Credentials = v.InferOutput<typeof credentialsSchema>;

export const loginRequestSchema = v.object({
  ...credentialsSchema.entries,
  deviceName: deviceNameSchema,
});
export type LoginRequest = v.InferOutput<typeof loginRequestSchema>;

export const refreshRequestSchema = v.object({refreshToken: v.string()});

export const tokensSchema = v.object({
  accessToken: v.string(),
  refreshToken: v.string(),
});
export type Tokens = v.InferOutput<typeof tokensSchema>;
