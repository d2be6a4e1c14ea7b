import pg from 'pg';
import type {ServerContext} from '../../context.js';
import {ApiError} from '../../errors.js';
import type {PushRequest, PushResponse} from '../../schemas/sync.js';
import type {Session} from '../session.service.js';
import {createRejectedLogEntry} from './logEntry.js';
import {type ParsedMutation, parseMutations} from './parseMutations.js';
import type {RecordKey} from './shopWriter.js';

/** Applies `mutations` in one transaction. */
export type CommitMutations = (
  mutations: ParsedMutation[],
  rejectedRecords?: RecordKey[],
) => Promise<PushResponse>;

/** Matches the SQLSTATE classes that a retry cannot cure: data exception, constraint violation and program limit. */
function isDataError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && /^(22|23|54)/.test(error.code ?? '')
  );
}

/**
 * Commits a push in one transaction. If PostgreSQL refuses a value that validation let through, it commits the mutations
 * one at a time and rejects the one at fault, which would otherwise block its phone's outbox for good.
 */
export async function commitIsolatingFailures(
  {logger}: ServerContext,
  session: Session,
  request: PushRequest,
  commitMutations: CommitMutations,
): Promise<PushResponse> {
  const parsedMutations = parseMutations(session, request.mutations);
  const rejectedRecords = [...(request.rejectedRecords ?? [])];
  try {
    return await commitMutations(parsedMutations, rejectedRecords);
  } catch (error) {
    if (!isDataError(error)) {
      throw error;
    }
  }
  for (const parsed of parsedMutations) {
    const {results} = await commitMutations([parsed], rejectedRecords).catch(
      error => {
        if (!isDataError(error) || !parsed.mutation) {
          throw error;
        }
        const {code, table, constraint} = error as pg.DatabaseError;
        logger.error(
          {mutationId: parsed.id, code, table, constraint},
          'database refused a validated mutation',
        );
        const rejection = createRejectedLogEntry(
          session,
          parsed.mutation,
          new ApiError(
            'invalidChange',
            `database refused the mutation with SQLSTATE ${code}`,
          ),
        );
        return commitMutations([{...parsed, mutation: null, rejection}]);
      },
    );
    if (results[0]?.error) {
      rejectedRecords.push(...parsed.recordKeys);
    }
  }
  // Every mutation is now a repetition, so this only collects the results and the current rows.
  return commitMutations(parsedMutations, rejectedRecords);
}
