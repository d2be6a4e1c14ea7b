import type {
  ApiResponse,
  Change,
  Mutation,
  ServerError,
  ServerRecords,
} from '../../models';
import type {
  ChangeSubscription,
  PushRequest,
  SyncServer,
} from '../../src/api/syncServer';
import {entityTables} from '../../src/database/entities';
import {AppError} from '../../src/domain/errors';
import {groupBy} from '../../src/utils/collections';

type MutationResult = ApiResponse<'pushMutations'>['results'][number];

interface StoredRecord {
  entity: Change['entity'];
  fields: Change['fields'];
  fieldTimestamps: Record<string, number>;
  sequence: number;
}

const getKey = ({entity, id}: Change): string => `${entity}/${id}`;

function groupRecords(records: StoredRecord[]): ServerRecords {
  return Object.fromEntries(
    [...groupBy(records, record => record.entity)].map(([entity, group]) => [
      entity,
      group.map(record => record.fields),
    ]),
  );
}

/** Returns null when `change` conflicts with `stored`. */
function mergeChange(
  change: Change,
  stored: StoredRecord | undefined,
  mutation: Mutation,
  sequence: number,
): StoredRecord | null {
  const {entity, id, expectedVersion} = change;
  const isLocked = expectedVersion !== undefined;
  const isAppendOnly = !('version' in entityTables[entity]);
  if (
    (stored && isAppendOnly) ||
    (isLocked && expectedVersion !== (stored?.fields.version ?? null))
  ) {
    return null;
  }
  const fields: Change['fields'] = {
    ...stored?.fields,
    id,
    ...(isLocked && {version: mutation.id}),
  };
  const fieldTimestamps = {...stored?.fieldTimestamps};
  const timestamp = Math.min(mutation.timestamp, Date.now());
  for (const [field, value] of Object.entries(change.fields)) {
    const storedTimestamp = fieldTimestamps[field] ?? 0;
    if (isLocked || timestamp >= storedTimestamp) {
      fields[field] = value;
      fieldTimestamps[field] = Math.max(timestamp, storedTimestamp);
    }
  }
  return {entity, fields, fieldTimestamps, sequence};
}

/** One shop's push and pull in memory, for its owner. It has no validation, consistency rules or audit log. */
export class FakeSyncServer implements SyncServer {
  private readonly log: MutationResult[] = [];
  private readonly records = new Map<string, StoredRecord>();
  private readonly listeners = new Set<() => void>();

  async pushMutations({
    cursor,
    mutations,
  }: PushRequest): Promise<ApiResponse<'pushMutations'>> {
    this.verifyCursor(cursor);
    const results = mutations.map(
      mutation =>
        this.log.find(({id}) => id === mutation.id) ??
        this.applyMutation(mutation),
    );
    const keys = new Set(mutations.flatMap(({changes}) => changes.map(getKey)));
    return {
      results,
      records: groupRecords(
        [...keys].flatMap(key => this.records.get(key) ?? []),
      ),
      checkpoint: this.formatCursor(this.log.length),
      serverTime: Date.now(),
    };
  }

  async pullRecords(since?: string): Promise<ApiResponse<'pullRecords'>> {
    const sinceSequence = this.verifyCursor(since);
    return {
      records: groupRecords(
        [...this.records.values()].filter(
          ({sequence}) => sequence > sinceSequence,
        ),
      ),
      cursor: this.formatCursor(this.log.length),
      hasMore: false,
      progress: 1,
      role: 'owner',
      serverTime: Date.now(),
    };
  }

  subscribeToChanges(listener: () => void): ChangeSubscription {
    this.listeners.add(listener);
    return {
      reconnect: () => this.listeners.add(listener),
      close: () => this.listeners.delete(listener),
    };
  }

  private applyMutation(mutation: Mutation): MutationResult {
    const stagedRecords = new Map<string, StoredRecord>();
    for (const change of mutation.changes) {
      const key = getKey(change);
      const record = mergeChange(
        change,
        stagedRecords.get(key) ?? this.records.get(key),
        mutation,
        this.log.length + 1,
      );
      if (!record) {
        const error: ServerError = {
          code: 'conflict',
          message: `${key} is append-only or has another version`,
        };
        return this.appendResult({id: mutation.id, status: 409, error});
      }
      stagedRecords.set(key, record);
    }
    stagedRecords.forEach((record, key) => this.records.set(key, record));
    return this.appendResult({id: mutation.id, status: 200});
  }

  private appendResult(result: MutationResult): MutationResult {
    this.log.push(result);
    this.listeners.forEach(listener => listener());
    return result;
  }

  private formatCursor(sequence: number): string {
    return sequence === 0 ? '0' : `${sequence}_${this.log[sequence - 1]?.id}`;
  }

  private verifyCursor(cursor = '0'): number {
    const sequence = Number(cursor.split('_')[0]);
    if (cursor !== this.formatCursor(sequence)) {
      throw new AppError('cursorMismatch');
    }
    return sequence;
  }
}
