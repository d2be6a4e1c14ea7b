import type {Change} from '../../../models';
import {ENTITY_NAMES, type EntityName} from '../../database/entities';
import {listRecordsById} from '../../database/records';
import type {Reader} from '../../database/transaction';
import {UNITS, type Unit} from '../../domain/enums';
import {groupBy} from '../../utils/collections';
import {getProductTitle, joinParts} from '../../utils/text';

export type Fields = Change['fields'];

export interface RecordKey {
  entity: EntityName;
  id: string;
}

/** The entities that each reference field can name. */
const REFERENCED_ENTITIES: Record<string, EntityName[]> = {
  customerId: ['customer'],
  supplierId: ['supplier'],
  processorId: ['supplier'],
  partyId: ['customer', 'supplier'],
  productId: ['product'],
  outputProductId: ['product'],
  batchId: ['batch'],
  receiptLineId: ['receiptLine'],
  approvedBy: ['member'],
  billId: ['salesOrder', 'goodsReceipt', 'processingOrder'],
  sourceId: ['salesOrder', 'goodsReceipt', 'processingOrder'],
  purchaseOrderId: ['purchaseOrder'],
  processingOrderId: ['processingOrder'],
  stocktakeId: ['stocktake'],
};
/** A record without a name is known by its number and by the first of these. */
const NAMING_FIELDS = [
  'customerId',
  'supplierId',
  'processorId',
  'partyId',
  'batchId',
  'productId',
  'receiptLineId',
];

function getText(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

function listReferencedKeys(fields: Fields, field: string): RecordKey[] {
  const id = getText(fields[field]);
  return id ? REFERENCED_ENTITIES[field].map(entity => ({entity, id})) : [];
}

/** Names records. A record that the phone does not hold is looked for in `unappliedChanges`. */
export class RecordLookup {
  private readonly reader: Reader;
  private readonly unappliedChanges: Change[];
  private readonly cache = new Map<string, Fields | undefined>();

  constructor(reader: Reader, unappliedChanges: Change[]) {
    this.reader = reader;
    this.unappliedChanges = unappliedChanges;
  }

  /** Loads `keys` and the records that name them, with one query per entity instead of several per record. */
  async preloadTitles(keys: RecordKey[]): Promise<void> {
    const records = await this.loadRecords(keys);
    await this.loadRecords(
      records.flatMap(record =>
        NAMING_FIELDS.flatMap(field => listReferencedKeys(record, field)),
      ),
    );
  }

  async findStored(key: RecordKey): Promise<Fields | undefined> {
    await this.loadRecords([key]);
    return this.cache.get(key.entity + key.id);
  }

  async findFields(key: RecordKey): Promise<Fields | undefined> {
    return (
      (await this.findStored(key)) ??
      this.unappliedChanges.find(
        ({entity, id}) => entity === key.entity && id === key.id,
      )?.fields
    );
  }

  async findReferenced(
    fields: Fields,
    field: string,
  ): Promise<Fields | undefined> {
    for (const key of listReferencedKeys(fields, field)) {
      const record = await this.findFields(key);
      if (record) {
        return record;
      }
    }
    return undefined;
  }

  /** Returns "Twill 8012", "S-A1-00142 · Lin" or "Twill 8012 · Navy · G1". It follows each of `namingFields` once. */
  async getTitle(
    fields: Fields = {},
    namingFields = NAMING_FIELDS,
  ): Promise<string> {
    const name = getText(fields.name);
    if (name) {
      return getProductTitle({name, code: getText(fields.code)});
    }
    const namingField = namingFields.find(field => fields[field]);
    const parent =
      namingField && (await this.findReferenced(fields, namingField));
    return joinParts(
      getText(fields.documentNumber),
      parent &&
        (await this.getTitle(
          parent,
          namingFields.filter(field => field !== namingField),
        )),
      !fields.batchId &&
        joinParts(getText(fields.colour), getText(fields.batchNumber)),
    );
  }

  /** Returns the unit of the quantities in `fields`. */
  async findUnit(fields: Fields): Promise<Unit | null> {
    const batch = await this.findReferenced(fields, 'batchId');
    const product =
      (await this.findReferenced(batch ?? fields, 'productId')) ??
      (await this.findReferenced(fields, 'outputProductId'));
    return UNITS.find(unit => unit === (fields.unit ?? product?.unit)) ?? null;
  }

  /** Returns the records that were not cached yet. A newer server can name an entity that this version does not have. */
  private async loadRecords(keys: RecordKey[]): Promise<Fields[]> {
    const uncachedKeys = keys.filter(
      ({entity, id}) =>
        ENTITY_NAMES.includes(entity) && !this.cache.has(entity + id),
    );
    const records: Fields[] = [];
    for (const [entity, entityKeys] of groupBy(
      uncachedKeys,
      key => key.entity,
    )) {
      const ids = entityKeys.map(key => key.id);
      ids.forEach(id => this.cache.set(entity + id, undefined));
      for (const record of await listRecordsById(this.reader, entity, ids)) {
        this.cache.set(entity + record.id, record);
        records.push(record);
      }
    }
    return records;
  }
}
