import * as v from 'valibot';
import {
  isStorableJson,
  replaceUnstorableCharacters,
} from '../../database/storableText.js';
import type {ApiError} from '../../errors.js';
import type {Fields} from '../../schemas/entities/defineEntity.js';
import {entities} from '../../schemas/entities/index.js';
import {
  type Difference,
  type Mutation,
  type UnvalidatedMutation,
  actionSchema,
} from '../../schemas/sync.js';
import type {MergedChange} from './mergeChange.js';
import type {LogEntry} from './shopWriter.js';
import type {StagedMutation} from './stagedMutation.js';

export type Author = Pick<LogEntry, 'userId' | 'deviceCode'>;

const MAX_ERROR_MESSAGE_LENGTH = 500;

export function pickFields(record: Fields, fields: string[]): Fields {
  const pickedFields: Fields = {};
  for (const field of fields) {
    pickedFields[field] = record[field];
  }
  return pickedFields;
}

/** A new document or append-only row has no difference: the log references it, because it never changes. */
function listDifferences(changes: MergedChange[]): Difference[] {
  return changes
    .filter(
      ({entity, before, changedFields}) =>
        changedFields.length > 0 &&
        (before || entities[entity].kind === 'mutable'),
    )
    .map(({entity, before, after, changedFields}) => ({
      entity,
      id: after.id,
      before: before ? pickFields(before, changedFields) : null,
      after: pickFields(after, changedFields),
    }));
}

function createLogEntry(
  {userId, deviceCode}: Author,
  {id, action, timestamp, changes}: Mutation,
): LogEntry {
  return {
    id,
    userId,
    deviceCode,
    action,
    entity: changes[0]?.entity ?? null,
    entityId: changes[0]?.id ?? null,
    occurredAt: timestamp,
    status: 200,
    error: null,
    differences: null,
    rejectedChanges: null,
  };
}

export function createAcceptedLogEntry(
  author: Author,
  staged: StagedMutation,
): LogEntry {
  const differences = listDifferences(staged.changes);
  return {
    ...createLogEntry(author, staged.mutation),
    differences: differences.length > 0 ? differences : null,
  };
}

export function createRejectedLogEntry(
  author: Author,
  mutation: Mutation,
  error: ApiError,
): LogEntry {
  return {
    ...createLogEntry(author, mutation),
    status: error.status,
    error: {
      code: error.code,
      message: replaceUnstorableCharacters(
        error.message.slice(0, MAX_ERROR_MESSAGE_LENGTH),
      ),
      details: isStorableJson(error.details) ? error.details : undefined,
    },
    rejectedChanges: mutation.changes,
  };
}

/** The content of a malformed mutation cannot be stored. Its author's phone keeps it. */
export function createMalformedLogEntry(
  author: Author,
  {id, action}: UnvalidatedMutation,
  error: ApiError,
): LogEntry {
  const mutation = {
    id,
    action: v.is(actionSchema, action) ? action : 'unknown',
    timestamp: Date.now(),
    changes: [],
  };
  return createRejectedLogEntry(author, mutation, error);
}
