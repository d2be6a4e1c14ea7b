import type {Knex} from 'knex';
import {ApiError} from '../../errors.js';
import type {Fields} from '../../schemas/entities/defineEntity.js';
import {type EntityName, entities} from '../../schemas/entities/index.js';
import {type AuditEntry, auditEntrySchema} from '../../schemas/sync.js';
import {
  type RecordWrite,
  selectRecordsById,
  writeRecords,
} from './recordSql.js';

export interface StoredRecord extends Fields {
  id: string;
  version?: string | null;
  baseTimestamp?: number;
  fieldTimestamps?: Record<string, number> | null;
}

export interface RecordKey {
  entity: EntityName;
  id: string;
}

export type LogEntry = Omit<AuditEntry, 'sequence'>;

interface CacheEntry {
  /** Undefined when the shop has no such record. */
  record?: StoredRecord;
  isPersisted: boolean;
  isDirty: boolean;
}

const LOG_FIELDS = [...Object.keys(auditEntrySchema.entries), 'changeCount'];

function listStoredFields(entity: EntityName): string[] {
  const {kind, fields} = entities[entity];
  const mergeFields =
    kind === 'appendOnly'
      ? []
      : ['version', 'baseTimestamp', 'fieldTimestamps'];
  return ['id', 'sequence', ...mergeFields, ...Object.keys(fields)];
}

/**
 * A unit of work on one shop. It holds the shop's row lock, so sequence numbers commit in order and a pull never skips
 * one. Records are loaded in bulk, changed in memory, and written in bulk by `flush`.
 */
export class ShopWriter {
  private readonly cache = new Map<EntityName, Map<string, CacheEntry>>();
  private unwrittenLog: (AuditEntry & {changeCount: number})[] = [];

  private constructor(
    readonly transaction: Knex.Transaction,
    readonly shopId: string,
    private lastSequence: number,
  ) {}

  static async lockShop(
    transaction: Knex.Transaction,
    shopId: string,
  ): Promise<ShopWriter> {
    const tenant = await transaction('tenant')
      .where({shopId})
      .forNoKeyUpdate()
      .first('lastSequence');
    if (!tenant) {
      throw new ApiError('notFound', `shop ${shopId} does not exist`);
    }
    return new ShopWriter(transaction, shopId, tenant.lastSequence);
  }

  /** Loads the records of `keys` that are not cached yet, in one query. */
  async loadRecords(keys: RecordKey[]): Promise<void> {
    const idsByEntity = new Map<EntityName, Set<string>>();
    for (const {entity, id} of keys) {
      const entries = this.getEntries(entity);
      if (!entries.has(id)) {
        entries.set(id, {isPersisted: false, isDirty: false});
        idsByEntity.set(
          entity,
          (idsByEntity.get(entity) ?? new Set<string>()).add(id),
        );
      }
    }
    const recordsByEntity = await selectRecordsById<StoredRecord>(
      this.transaction,
      this.shopId,
      [...idsByEntity].map(([entity, ids]) => ({
        table: entity,
        fields: listStoredFields(entity),
        ids: [...ids],
      })),
    );
    for (const entity of idsByEntity.keys()) {
      for (const record of recordsByEntity[entity] ?? []) {
        this.getEntries(entity).set(record.id, {
          record,
          isPersisted: true,
          isDirty: false,
        });
      }
    }
  }

  /** Returns a record that `loadRecords` loaded or `appendMutation` wrote. */
  getRecord(entity: EntityName, id: string): StoredRecord | undefined {
    return this.getEntries(entity).get(id)?.record;
  }

  /** Gives `logEntry` and the records that it wrote the shop's next sequence number, and returns it. */
  appendMutation(
    logEntry: LogEntry,
    writes: {entity: EntityName; after: StoredRecord}[],
  ): number {
    const sequence = ++this.lastSequence;
    this.unwrittenLog.push({sequence, changeCount: writes.length, ...logEntry});
    for (const {entity, after} of writes) {
      const entries = this.getEntries(entity);
      const isPersisted = entries.get(after.id)?.isPersisted ?? false;
      after.sequence = sequence;
      entries.set(after.id, {record: after, isPersisted, isDirty: true});
    }
    return sequence;
  }

  /** Writes the appended mutations. Call it before a query that must see them, and before the transaction commits. */
  async flush(): Promise<void> {
    if (this.unwrittenLog.length === 0) {
      return;
    }
    const writes: RecordWrite[] = [
      {
        table: 'mutation',
        fields: LOG_FIELDS,
        records: this.unwrittenLog,
        isUpdate: false,
      },
    ];
    for (const [entity, entries] of this.cache) {
      const dirtyEntries = [...entries.values()].filter(entry => entry.isDirty);
      for (const isUpdate of [false, true]) {
        const records = dirtyEntries.flatMap(entry =>
          entry.record && entry.isPersisted === isUpdate ? entry.record : [],
        );
        if (records.length > 0) {
          writes.push({
            table: entity,
            fields: listStoredFields(entity),
            records,
            isUpdate,
          });
        }
      }
      for (const entry of dirtyEntries) {
        entry.isPersisted = true;
        entry.isDirty = false;
      }
    }
    this.unwrittenLog = [];
    await writeRecords(
      this.transaction,
      this.shopId,
      this.lastSequence,
      writes,
    );
  }

  private getEntries(entity: EntityName): Map<string, CacheEntry> {
    let entries = this.cache.get(entity);
    if (!entries) {
      entries = new Map();
      this.cache.set(entity, entries);
    }
    return entries;
  }
}
