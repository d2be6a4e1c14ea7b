import * as v from 'valibot';
import {ENTITY_NAMES, type EntityName, entities} from './entities/index.js';
import {ROLES, UNITS} from './enums.js';
import {errorSchema} from './error.js';
import {idSchema, instantSchema} from './primitives.js';

export const MAX_PUSH_MUTATIONS = 500;
export const MAX_PUSH_CHANGES = 5000;
export const MAX_PUSH_BYTES = 5 * 1024 * 1024;

const fieldsSchema = v.record(v.string(), v.unknown());
const entityNameSchema = v.picklist(ENTITY_NAMES, 'must be an entity name');
export const actionSchema = v.pipe(
  v.string(),
  v.regex(/^[a-zA-Z]{1,64}$/, 'must be a camelCase name'),
);
const cursorSchema = v.pipe(
  v.string(),
  v.regex(
    /^(0?|\d{1,15}_[0-9a-f-]{36})$/,
    'must be a cursor that a pull returned',
  ),
);

export const recordKeySchema = v.object({
  entity: entityNameSchema,
  id: idSchema,
});

const changeSchema = v.object({
  ...recordKeySchema.entries,
  fields: fieldsSchema,
  /** Locks the record. Null expects a record that no mutation has locked. */
  expectedVersion: v.optional(v.nullable(idSchema)),
  /** For a new batch, the unit that its product had on the phone. */
  expectedUnit: v.optional(v.picklist(UNITS)),
});
export type Change = v.InferOutput<typeof changeSchema>;

export const mutationSchema = v.object({
  id: idSchema,
  action: actionSchema,
  timestamp: v.pipe(v.number(), v.integer(), v.minValue(0)),
  changes: v.pipe(v.array(changeSchema), v.minLength(1)),
  /** Whether it is sent again because the server was restored from an older dump. */
  isReplay: v.optional(v.boolean()),
});
export type Mutation = v.InferOutput<typeof mutationSchema>;

/** Only the id is needed to give a malformed mutation its own result. */
const unvalidatedMutationSchema = v.looseObject({id: idSchema});
export type UnvalidatedMutation = v.InferOutput<
  typeof unvalidatedMutationSchema
>;

export const pushRequestSchema = v.object({
  cursor: v.optional(cursorSchema),
  mutations: v.array(
    v.union(
      [unvalidatedMutationSchema, mutationSchema],
      'must be a mutation with a lower-case UUID as its id',
    ),
  ),
  /** The records that `mutations` mention and that a rejected mutation of an earlier push would have created. */
  rejectedRecords: v.optional(v.array(recordKeySchema)),
});
export type PushRequest = v.InferOutput<typeof pushRequestSchema>;

const differenceSchema = v.object({
  entity: entityNameSchema,
  id: idSchema,
  /** Null when the mutation created the record. */
  before: v.nullable(fieldsSchema),
  after: fieldsSchema,
});
export type Difference = v.InferOutput<typeof differenceSchema>;

export const auditEntrySchema = v.object({
  id: idSchema,
  sequence: v.number(),
  userId: v.nullable(idSchema),
  deviceCode: v.nullable(v.string()),
  action: v.string(),
  /** The record of the mutation's first change. */
  entity: v.nullable(entityNameSchema),
  entityId: v.nullable(idSchema),
  occurredAt: instantSchema,
  status: v.number(),
  error: v.nullable(errorSchema),
  differences: v.nullable(v.array(differenceSchema)),
  rejectedChanges: v.nullable(v.array(changeSchema)),
});
export type AuditEntry = v.InferOutput<typeof auditEntrySchema>;

function createRecordListSchema(name: EntityName): v.GenericSchema {
  const {kind, fields} = entities[name];
  const lockFields: v.ObjectEntries =
    kind === 'appendOnly' ? {} : {version: v.nullable(idSchema)};
  return v.optional(
    v.array(v.object({id: idSchema, ...lockFields, ...fields})),
  );
}

/** Records by entity. A field that the caller's role may not see is absent. */
export const recordsSchema: v.GenericSchema<unknown, object> = v.object({
  ...Object.fromEntries(
    ENTITY_NAMES.map(name => [name, createRecordListSchema(name)]),
  ),
  auditEntry: v.optional(v.array(auditEntrySchema)),
});

const mutationResultSchema = v.object({
  id: idSchema,
  status: v.number(),
  error: v.optional(errorSchema),
  /** The replayed mutation waits for another phone's. Nothing was stored, so it can be sent again. */
  isDeferred: v.optional(v.boolean()),
});
export type MutationResult = v.InferOutput<typeof mutationResultSchema>;

export const pushResponseSchema = v.object({
  results: v.array(mutationResultSchema),
  /** The current rows of the records that a rejected, superseded or repeated mutation named. */
  records: recordsSchema,
  /** The cursor of the last of these mutations in the log. */
  checkpoint: v.optional(v.string()),
  serverTime: instantSchema,
});
export type PushResponse = v.InferOutput<typeof pushResponseSchema>;

export const pullQuerySchema = v.object({since: v.optional(cursorSchema)});
export const pullResponseSchema = v.object({
  records: recordsSchema,
  cursor: v.string(),
  hasMore: v.boolean(),
  /** The share of the shop's log up to `cursor`, from 0 to 1. */
  progress: v.number(),
  /** The role by which `records` are filtered. */
  role: v.picklist(ROLES),
  serverTime: instantSchema,
});
