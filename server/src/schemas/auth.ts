import * as v from 'valibot';
import {
  currencySchema,
  nameSchema,
  textSchema,
  timeZoneSchema,
} from './primitives.js';

const passwordSchema = v.pipe(v.string('must be a string'), v.maxLength(200));
const newPasswordSchema = v.pipe(passwordSchema, v.minLength(8));
const deviceNameSchema = v.optional(textSchema, '');

export const signupRequestSchema = v.object({
  login: textSchema,
  password: newPasswordSchema,
  name: nameSchema,
  deviceName: deviceNameSchema,
  shop: v.object({
    name: nameSchema,
    currency: currencySchema,
    timeZone: timeZoneSchema,
  }),
});
export type SignupRequest = v.InferOutput<typeof signupRequestSchema>;

export const loginRequestSchema = v.object({
  login: textSchema,
  password: passwordSchema,
  deviceName: deviceNameSchema,
});
export type LoginRequest = v.InferOutput<typeof loginRequestSchema>;

export const refreshRequestSchema = v.object({refreshToken: v.string()});

export const tokensSchema = v.object({
  accessToken: v.string(),
  refreshToken: v.string(),
});
export type Tokens = v.InferOutput<typeof tokensSchema>;
