import * as v from 'valibot';
import {isStorableJson} from '../../database/storableText.js';
import {ApiError} from '../../errors.js';
import {parseInput} from '../../schemas/parseInput.js';
import {
  MAX_PUSH_CHANGES,
  MAX_PUSH_MUTATIONS,
  type Mutation,
  type UnvalidatedMutation,
  mutationSchema,
  recordKeySchema,
} from '../../schemas/sync.js';
import type {Session} from '../session.service.js';
import {createMalformedLogEntry} from './logEntry.js';
import type {LogEntry, RecordKey} from './shopWriter.js';

export type ParsedMutation = {id: string; recordKeys: RecordKey[]} & (
  {mutation: Mutation} | {mutation: null; rejection: LogEntry}
);

function checkPushLimits(mutations: UnvalidatedMutation[]): void {
  const changeCount = mutations.reduce(
    (count, {changes}) => count + (Array.isArray(changes) ? changes.length : 0),
    0,
  );
  if (mutations.length > MAX_PUSH_MUTATIONS || changeCount > MAX_PUSH_CHANGES) {
    throw new ApiError(
      'limitExceeded',
      `a push holds at most ${MAX_PUSH_MUTATIONS} mutations and ${MAX_PUSH_CHANGES} changes, received ${mutations.length} and ${changeCount}`,
    );
  }
}

export function requireApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  throw error;
}

/** Clamps a future timestamp to the server's time. */
function parseMutation(
  session: Session,
  input: UnvalidatedMutation,
): ParsedMutation {
  try {
    if (!isStorableJson(input)) {
      throw new ApiError(
        'invalidChange',
        'mutation contains NUL, a lone surrogate or too deep a nesting',
      );
    }
    const mutation = parseInput(mutationSchema, input, 'invalidChange');
    return {
      id: input.id,
      recordKeys: mutation.changes,
      mutation: {
        ...mutation,
        timestamp: Math.min(mutation.timestamp, Date.now()),
      },
    };
  } catch (error) {
    return {
      id: input.id,
      recordKeys: [input.changes]
        .flat()
        .filter(change => v.is(recordKeySchema, change)),
      mutation: null,
      rejection: createMalformedLogEntry(
        session,
        input,
        requireApiError(error),
      ),
    };
  }
}

export function parseMutations(
  session: Session,
  inputs: UnvalidatedMutation[],
): ParsedMutation[] {
  checkPushLimits(inputs);
  return inputs.map(input => parseMutation(session, input));
}
