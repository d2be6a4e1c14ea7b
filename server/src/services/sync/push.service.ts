import type {ServerContext} from '../../context.js';
import type {Fields} from '../../schemas/entities/defineEntity.js';
import type {Role} from '../../schemas/enums.js';
import type {
  AuditEntry,
  Mutation,
  MutationResult,
  PushRequest,
  PushResponse,
} from '../../schemas/sync.js';
import {
  getPermission,
  listReadableFields,
  matchesRowFilter,
} from '../permissions.js';
import {checkConsistency} from '../rules/index.js';
import {type Session, getSession} from '../session.service.js';
import {reconcileCounts} from '../stocktakes/reconcileCounts.js';
import {
  authorizeMergedChange,
  requireWritePermission,
} from './authorizeChange.js';
import {formatCursor, verifyCursor} from './cursor.js';
import {
  type CommitMutations,
  commitIsolatingFailures,
} from './failureIsolation.js';
import {
  createAcceptedLogEntry,
  createRejectedLogEntry,
  pickFields,
} from './logEntry.js';
import {type ParsedMutation, requireApiError} from './parseMutations.js';
import {checkDependencies, checkExpectedUnits} from './preconditions.js';
import {selectRecordsById} from './recordSql.js';
import {checkReferences, listRequiredRecords} from './references.js';
import {awaitsOtherReplay, explainConflict} from './rejections.js';
import {type LogEntry, type RecordKey, ShopWriter} from './shopWriter.js';
import type {MergedChange} from './mergeChange.js';
import {StagedMutation} from './stagedMutation.js';

type StoredResult = Pick<AuditEntry, 'id' | 'sequence' | 'status' | 'error'>;

interface Evaluation {
  logEntry: LogEntry;
  /** Empty when the mutation is rejected. */
  changes: MergedChange[];
}

async function evaluateMutation(
  writer: ShopWriter,
  session: Session,
  mutation: Mutation,
  rejectedRecords: Map<string, RecordKey>,
): Promise<Evaluation> {
  const staged = new StagedMutation(writer, mutation);
  try {
    for (const change of mutation.changes) {
      const permission = requireWritePermission(session, change);
      authorizeMergedChange(session, permission, staged.stageChange(change));
    }
    checkReferences(staged);
    checkDependencies(staged, rejectedRecords);
    checkExpectedUnits(staged);
    await checkConsistency(staged, session);
    return {
      logEntry: createAcceptedLogEntry(session, staged),
      changes: staged.changes,
    };
  } catch (error) {
    return {
      logEntry: createRejectedLogEntry(
        session,
        mutation,
        await explainConflict(writer, requireApiError(error)),
      ),
      changes: [],
    };
  }
}

export async function loadStoredResults(
  {transaction, shopId}: ShopWriter,
  ids: string[],
): Promise<Map<string, StoredResult>> {
  const {mutation: results = []} = await selectRecordsById<StoredResult>(
    transaction,
    shopId,
    [{table: 'mutation', fields: ['id', 'sequence', 'status', 'error'], ids}],
  );
  return new Map(results.map(result => [result.id, result]));
}

function listReadableRecords(
  writer: ShopWriter,
  role: Role,
  keys: RecordKey[],
): Record<string, Fields[]> {
  const records: Record<string, Fields[]> = {};
  for (const {entity, id} of new Map(
    keys.map(key => [key.entity + key.id, key]),
  ).values()) {
    const permission = getPermission(role, entity);
    const record = writer.getRecord(entity, id);
    if (permission && record && matchesRowFilter(record, permission.rows)) {
      (records[entity] ??= []).push(
        pickFields(record, listReadableFields(entity, permission)),
      );
    }
  }
  return records;
}

async function applyMutations(
  writer: ShopWriter,
  session: Session,
  parsedMutations: ParsedMutation[],
  earlierRejectedRecords: RecordKey[] = [],
): Promise<PushResponse> {
  const storedResults = await loadStoredResults(
    writer,
    parsedMutations.map(parsed => parsed.id),
  );
  await writer.loadRecords([
    ...earlierRejectedRecords,
    ...parsedMutations.flatMap(({mutation, recordKeys}) =>
      mutation ? listRequiredRecords(mutation.changes) : recordKeys,
    ),
  ]);

  const results: MutationResult[] = [];
  const acceptedChanges: MergedChange[] = [];
  const staleRecordKeys: RecordKey[] = [];
  const rejectedRecords = new Map(
    earlierRejectedRecords.map(key => [key.id, key]),
  );
  for (const parsed of parsedMutations) {
    const {id, mutation, recordKeys} = parsed;
    let result: Omit<StoredResult, 'sequence'> | undefined =
      storedResults.get(id);
    // A phone holds no rows of the mutations that it replays.
    let hasStaleRows = !mutation?.isReplay;
    if (!result) {
      const {logEntry, changes} = parsed.mutation
        ? await evaluateMutation(
            writer,
            session,
            parsed.mutation,
            rejectedRecords,
          )
        : {logEntry: parsed.rejection, changes: []};
      if (!(
        mutation?.isReplay &&
        (await awaitsOtherReplay(writer, mutation, logEntry))
      )) {
        const sequence = writer.appendMutation(logEntry, changes);
        storedResults.set(id, {...logEntry, sequence});
        acceptedChanges.push(...changes);
      }
      result = logEntry;
      hasStaleRows &&=
        Boolean(logEntry.error) || changes.some(change => change.isSuperseded);
    }
    if (hasStaleRows) {
      staleRecordKeys.push(...recordKeys);
    }
    if (result.error) {
      recordKeys
        .filter(key => !writer.getRecord(key.entity, key.id))
        .forEach(key => rejectedRecords.set(key.id, key));
    }
    results.push({
      id,
      status: result.status,
      error: result.error ?? undefined,
      isDeferred: !storedResults.has(id) || undefined,
    });
  }
  await writer.flush();
  await reconcileCounts(writer, acceptedChanges);
  const [lastResult] = [...storedResults.values()].sort(
    (first, second) => second.sequence - first.sequence,
  );
  return {
    results,
    records: listReadableRecords(writer, session.role, staleRecordKeys),
    checkpoint: lastResult && formatCursor(lastResult),
    serverTime: Date.now(),
  };
}

/** Applies each mutation whole or not at all, in order. A repeated mutation id gets its first result. */
export async function pushMutations(
  context: ServerContext,
  session: Session,
  request: PushRequest,
): Promise<PushResponse> {
  const commitMutations: CommitMutations = (parsedMutations, rejectedRecords) =>
    context.database.transaction(async transaction => {
      const writer = await ShopWriter.lockShop(transaction, session.shopId);
      // The role can change while the push waits for the lock.
      const currentSession = await getSession(transaction, session.deviceId);
      await verifyCursor(transaction, session.shopId, request.cursor);
      const pushResponse = await applyMutations(
        writer,
        currentSession,
        parsedMutations,
        rejectedRecords,
      );
      await writer.flush();
      return pushResponse;
    });
  const response = await commitIsolatingFailures(
    context,
    session,
    request,
    commitMutations,
  );
  // Two phones with deferred mutations would otherwise keep waking each other.
  if (response.checkpoint) {
    context.notifier.notifyChanges(session.shopId, session.deviceId);
  }
  return response;
}
