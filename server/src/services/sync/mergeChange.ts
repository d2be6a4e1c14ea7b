import {isDeepStrictEqual} from 'node:util';
import * as v from 'valibot';
import {ApiError} from '../../errors.js';
import type {Fields} from '../../schemas/entities/defineEntity.js';
import {type EntityName, entities} from '../../schemas/entities/index.js';
import {parseInput} from '../../schemas/parseInput.js';
import type {Change, Mutation} from '../../schemas/sync.js';
import type {StoredRecord} from './shopWriter.js';

export interface MergedChange {
  entity: EntityName;
  /** Undefined when the change creates the record. */
  before: StoredRecord | undefined;
  after: StoredRecord;
  /** The submitted fields whose value differs from `before`, or from the default in a new record. */
  changedFields: string[];
  isLocked: boolean;
  /** Whether the server kept its own value for a submitted field. */
  isSuperseded: boolean;
}

type MutationStamp = Pick<Mutation, 'id' | 'timestamp'>;

function createConflictError(
  {entity, id}: Change,
  current: StoredRecord,
  reason: string,
): ApiError {
  return new ApiError('conflict', `${entity} ${id} ${reason}`, {
    entity,
    id,
    version: current.version ?? null,
  });
}

/** Validates only the submitted fields, so that no default overwrites a stored value. */
function parseSubmittedFields({entity, fields}: Change): Fields {
  const entries = Object.entries(entities[entity].fields).filter(
    ([field]) => field in fields,
  );
  return parseInput(
    v.strictObject(Object.fromEntries(entries)),
    fields,
    'invalidChange',
  );
}

function createRecord(change: Change, mutation: MutationStamp): MergedChange {
  const {entity, id, expectedVersion} = change;
  const {fields: fieldSchemas, creationSchema, defaults} = entities[entity];
  const absentField = Object.keys(fieldSchemas).find(
    field => defaults[field] === undefined && !(field in change.fields),
  );
  if (absentField || expectedVersion) {
    const reason = absentField
      ? `creating it requires ${absentField}`
      : `expectedVersion is ${expectedVersion}`;
    throw new ApiError(
      'missingReference',
      `${entity} ${id} does not exist, and ${reason}`,
      {entity, id},
    );
  }
  const fields = parseInput(creationSchema, change.fields, 'invalidChange');
  const isLocked = expectedVersion !== undefined;
  return {
    entity,
    before: undefined,
    after: Object.assign(fields, {
      id,
      version: isLocked ? mutation.id : null,
      baseTimestamp: mutation.timestamp,
    }),
    changedFields: Object.keys(change.fields).filter(
      field => !isDeepStrictEqual(fields[field], defaults[field]),
    ),
    isLocked,
    isSuperseded: false,
  };
}

function updateRecord(
  change: Change,
  before: StoredRecord,
  mutation: MutationStamp,
): MergedChange {
  const {kind, updatableFields} = entities[change.entity];
  const fields = parseSubmittedFields(change);
  const isLocked = change.expectedVersion !== undefined;
  if (
    kind === 'appendOnly' ||
    (kind === 'document' &&
      Object.keys(fields).some(field => !updatableFields.has(field)))
  ) {
    throw createConflictError(
      change,
      before,
      'is already posted and cannot be changed',
    );
  }
  if (kind === 'document' && !isLocked) {
    throw new ApiError(
      'invalidChange',
      `a change to ${change.entity} ${change.id} requires expectedVersion`,
    );
  }
  if (isLocked && change.expectedVersion !== before.version) {
    throw createConflictError(
      change,
      before,
      `has version ${before.version}, expected ${change.expectedVersion}`,
    );
  }

  const fieldTimestamps = {...before.fieldTimestamps};
  const after: StoredRecord = {
    ...before,
    version: isLocked ? mutation.id : before.version,
    fieldTimestamps,
  };
  for (const [field, value] of Object.entries(fields)) {
    const storedTimestamp = fieldTimestamps[field] ?? before.baseTimestamp ?? 0;
    if (
      updatableFields.has(field) &&
      (isLocked || mutation.timestamp >= storedTimestamp)
    ) {
      after[field] = value;
      fieldTimestamps[field] = Math.max(mutation.timestamp, storedTimestamp);
    }
  }
  return {
    entity: change.entity,
    before,
    after,
    changedFields: Object.keys(fields).filter(
      field => !isDeepStrictEqual(after[field], before[field]),
    ),
    isLocked,
    isSuperseded: Object.keys(fields).some(
      field => !isDeepStrictEqual(after[field], fields[field]),
    ),
  };
}

/** Returns the result of applying `change` to `current`. A locked change always wins; any other wins per field by timestamp. */
export function mergeChange(
  change: Change,
  current: StoredRecord | undefined,
  mutation: MutationStamp,
): MergedChange {
  return current
    ? updateRecord(change, current, mutation)
    : createRecord(change, mutation);
}
