import * as v from 'valibot';
import {issuedCodeSchema} from './account.js';
import {ROLES} from './enums.js';
import {idSchema, instantSchema, textSchema} from './primitives.js';

const roleSchema = v.picklist(ROLES);

export const idParamsSchema = v.object({id: idSchema});

export const inviteRequestSchema = v.object({
  login: textSchema,
  role: roleSchema,
});
export type InviteRequest = v.InferOutput<typeof inviteRequestSchema>;

export const createdInviteSchema = v.object({
  id: idSchema,
  ...issuedCodeSchema.entries,
});
export type CreatedInvite = v.InferOutput<typeof createdInviteSchema>;

const openInviteSchema = v.object({
  id: idSchema,
  login: v.string(),
  role: roleSchema,
  expiresAt: instantSchema,
  /** Whether wrong attempts have disabled the code. Inviting the login again replaces it. */
  isLocked: v.boolean(),
});
export type OpenInvite = v.InferOutput<typeof openInviteSchema>;
export const inviteListSchema = v.object({invites: v.array(openInviteSchema)});

export const memberUpdateSchema = v.pipe(
  v.object({role: v.optional(roleSchema), active: v.optional(v.boolean())}),
  v.check(
    ({role, active}) => role !== undefined || active !== undefined,
    'must have role or active',
  ),
);
export type MemberUpdate = v.InferOutput<typeof memberUpdateSchema>;

const deviceSchema = v.object({
  id: idSchema,
  userId: idSchema,
  code: v.string(),
  name: v.string(),
  /** The time of the sign-in or of the last token refresh. */
  lastSeenAt: instantSchema,
});
export type Device = v.InferOutput<typeof deviceSchema>;
export const deviceListSchema = v.object({devices: v.array(deviceSchema)});
