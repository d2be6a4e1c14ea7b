import type {Knex} from 'knex';
import type {EntityName, EntityRecord} from '../../schemas/entities/index.js';
import type {Change, Mutation} from '../../schemas/sync.js';
import {type MergedChange, mergeChange} from './mergeChange.js';
import type {ShopWriter, StoredRecord} from './shopWriter.js';

export interface RecordUpdate<Name extends EntityName> {
  before: EntityRecord<Name>;
  after: EntityRecord<Name>;
  changedFields: string[];
  isLocked: boolean;
}

/** Every stored record has passed its entity's schema. */
function castRecord<Name extends EntityName>(
  record: object,
): EntityRecord<Name> {
  return record as EntityRecord<Name>;
}

/** A mutation merged in memory. The shop is unchanged until the mutation is appended to the writer. */
export class StagedMutation {
  readonly changes: MergedChange[] = [];
  private readonly records = new Map<string, StoredRecord>();

  constructor(
    private readonly writer: ShopWriter,
    readonly mutation: Mutation,
  ) {}

  stageChange(change: Change): MergedChange {
    const mergedChange = mergeChange(
      change,
      this.getRecord(change.entity, change.id),
      this.mutation,
    );
    this.changes.push(mergedChange);
    this.records.set(change.entity + change.id, mergedChange.after);
    return mergedChange;
  }

  /** Returns a changed or referenced record, as it would be after this mutation. */
  getRecord(entity: EntityName, id: string): StoredRecord | undefined {
    return this.records.get(entity + id) ?? this.writer.getRecord(entity, id);
  }

  /** Returns any record of the shop, as it would be after this mutation. */
  async findRecord<Name extends EntityName>(
    entity: Name,
    id: string,
  ): Promise<EntityRecord<Name> | undefined> {
    await this.writer.loadRecords([{entity, id}]);
    const record = this.getRecord(entity, id);
    return record && castRecord<Name>(record);
  }

  listCreated<Name extends EntityName>(entity: Name): EntityRecord<Name>[] {
    return this.changes
      .filter(change => change.entity === entity && !change.before)
      .map(change => castRecord<Name>(change.after));
  }

  listUpdated<Name extends EntityName>(entity: Name): RecordUpdate<Name>[] {
    return this.changes.flatMap(
      ({entity: changedEntity, before, after, changedFields, isLocked}) =>
        changedEntity === entity && before
          ? {
              before: castRecord<Name>(before),
              after: castRecord<Name>(after),
              changedFields,
              isLocked,
            }
          : [],
    );
  }

  /** Runs a query on the shop's rows of `entity`, as they are before this mutation. */
  async queryTable<Result>(
    entity: EntityName,
    buildQuery: (rows: Knex.QueryBuilder) => PromiseLike<Result>,
  ): Promise<Result> {
    await this.writer.flush();
    return buildQuery(
      this.writer
        .transaction(entity)
        .where(`${entity}.shopId`, this.writer.shopId),
    );
  }
}
