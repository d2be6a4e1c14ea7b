import type {ServerContext} from '../../context.js';
import {isStorableJson} from '../../database/storableText.js';
import {ApiError} from '../../errors.js';
import type {Fields} from '../../schemas/entities/defineEntity.js';
import type {Role} from '../../schemas/enums.js';
import {parseInput} from '../../schemas/parseInput.js';
import {
  MAX_PUSH_CHANGES,
  MAX_PUSH_MUTATIONS,
  type Mutation,
  type MutationResult,
  type PushRequest,
  type PushResponse,
  type UnvalidatedMutation,
  mutationSchema,
} from '../../schemas/sync.js';
import {
  getPermission,
  listReadableFields,
  matchesRowFilter,
} from '../permissions.js';
import {checkConsistency} from '../rules/index.js';
import {type Session, getSession} from '../session.service.js';
import {
  authorizeMergedChange,
  requireWritePermission,
} from './authorizeChange.js';
import {verifyCursor} from './cursor.js';
import {
  createAcceptedLogEntry,
  createMalformedLogEntry,
  createRejectedLogEntry,
  pickFields,
} from './logEntry.js';
import {selectRecordsById} from './recordSql.js';
import {checkReferences, listRequiredRecords} from './references.js';
import {type LogEntry, type RecordKey, ShopWriter} from './shopWriter.js';
import type {MergedChange} from './mergeChange.js';
import {StagedMutation} from './stagedMutation.js';

type StoredResult = Pick<LogEntry, 'id' | 'status' | 'error'>;

interface Evaluation {
  logEntry: LogEntry;
  /** Empty when the mutation is rejected. */
  changes: MergedChange[];
}

type ParsedMutation = {id: string} & (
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

function requireApiError(error: unknown): ApiError {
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
      mutation: {
        ...mutation,
        timestamp: Math.min(mutation.timestamp, Date.now()),
      },
    };
  } catch (error) {
    return {
      id: input.id,
      mutation: null,
      rejection: createMalformedLogEntry(
        session,
        input,
        requireApiError(error),
      ),
    };
  }
}

async function evaluateMutation(
  writer: ShopWriter,
  session: Session,
  mutation: Mutation,
): Promise<Evaluation> {
  const staged = new StagedMutation(writer, mutation);
  try {
    for (const change of mutation.changes) {
      const permission = requireWritePermission(session, change);
      authorizeMergedChange(session, permission, staged.stageChange(change));
    }
    checkReferences(staged);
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
        requireApiError(error),
      ),
      changes: [],
    };
  }
}

async function loadStoredResults(
  {transaction, shopId}: ShopWriter,
  ids: string[],
): Promise<Map<string, StoredResult>> {
  const {mutation: results = []} = await selectRecordsById<StoredResult>(
    transaction,
    shopId,
    [{table: 'mutation', fields: ['id', 'status', 'error'], ids}],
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
): Promise<PushResponse> {
  const storedResults = await loadStoredResults(
    writer,
    parsedMutations.map(parsed => parsed.id),
  );
  await writer.loadRecords(
    listRequiredRecords(
      parsedMutations.flatMap(parsed => parsed.mutation?.changes ?? []),
    ),
  );

  const results: MutationResult[] = [];
  const staleRecordKeys: RecordKey[] = [];
  for (const parsed of parsedMutations) {
    let result = storedResults.get(parsed.id);
    let isStoredAsSubmitted = false;
    if (!result) {
      const {logEntry, changes} = parsed.mutation
        ? await evaluateMutation(writer, session, parsed.mutation)
        : {logEntry: parsed.rejection, changes: []};
      writer.appendMutation(logEntry, changes);
      storedResults.set(parsed.id, logEntry);
      result = logEntry;
      isStoredAsSubmitted =
        !logEntry.error && !changes.some(change => change.isSuperseded);
    }
    if (!isStoredAsSubmitted) {
      staleRecordKeys.push(...(parsed.mutation?.changes ?? []));
    }
    results.push({
      id: result.id,
      status: result.status,
      error: result.error ?? undefined,
    });
  }
  return {
    results,
    records: listReadableRecords(writer, session.role, staleRecordKeys),
  };
}

/** Applies each mutation whole or not at all, in order. A repeated mutation id gets its first result. */
export async function pushMutations(
  context: ServerContext,
  session: Session,
  request: PushRequest,
): Promise<PushResponse> {
  checkPushLimits(request.mutations);
  const parsedMutations = request.mutations.map(input =>
    parseMutation(session, input),
  );
  const response = await context.database.transaction(async transaction => {
    const writer = await ShopWriter.lockShop(transaction, session.shopId);
    // The role can change while the push waits for the lock.
    const currentSession = await getSession(transaction, session.deviceId);
    await verifyCursor(transaction, session.shopId, request.cursor);
    const pushResponse = await applyMutations(
      writer,
      currentSession,
      parsedMutations,
    );
    await writer.flush();
    return pushResponse;
  });
  context.notifier.notifyChanges(session.shopId, session.deviceId);
  return response;
}
