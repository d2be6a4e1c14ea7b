import type {Fields} from '../schemas/entities/defineEntity.js';
import {
  ENTITY_NAMES,
  type EntityFields,
  type EntityName,
  entities,
} from '../schemas/entities/index.js';
import {SIGNATURE_FIELDS} from '../schemas/entities/statements.js';
import type {Role} from '../schemas/enums.js';

/** Matches a record whose listed fields each hold one of the listed values. */
export type RowFilter<Row = Fields> = {
  [Field in keyof Row]?: readonly (Row[Field] & string)[];
};

export interface Permission<Row = Fields> {
  access: 'read' | 'write';
  /** The rows that the role may read or write. Defaults to all. */
  rows?: RowFilter<Row>;
  /** Narrows `rows` for writing. */
  writableRows?: RowFilter<Row>;
  /** Fields that the role neither receives nor writes. */
  hiddenFields?: (keyof Row & string)[];
  /** Fields that keep their default or current value when the role writes. */
  readOnlyFields?: (keyof Row & string)[];
}

type RolePermissions = {[Name in EntityName]?: Permission<EntityFields<Name>>};

const READ = {access: 'read'} as const;
const WRITE = {access: 'write'} as const;
const PROCESSING_DOCUMENT_TYPES = [
  'processingOrder',
  'incomingGoods',
  'processingReturn',
] as const;

/** What each role may read and write, on every route. An entity that a role does not list is closed to it. */
const PERMISSIONS: Record<Role, RolePermissions> = {
  owner: {
    ...Object.fromEntries(ENTITY_NAMES.map(name => [name, WRITE])),
    member: READ,
    statement: {access: 'write', readOnlyFields: SIGNATURE_FIELDS},
  },
  sales: {
    shop: READ,
    member: {access: 'read', hiddenFields: ['login']},
    product: {access: 'read', hiddenFields: ['cost']},
    customer: {
      access: 'write',
      readOnlyFields: ['creditLimit', 'creditRating'],
    },
    batch: {access: 'write', readOnlyFields: ['batchNumber']},
    roll: READ,
    stockMove: {
      access: 'write',
      writableRows: {documentType: ['salesOrder', 'salesReturn']},
    },
    ledgerEntry: {
      access: 'write',
      rows: {partyType: ['customer']},
      writableRows: {kind: ['sale', 'receipt', 'return', 'payout', 'writeOff']},
    },
    salesDraft: WRITE,
    salesOrder: {
      access: 'write',
      readOnlyFields: ['state', 'voidReason', 'voidDate'],
    },
    salesLine: WRITE,
    goodsReturn: {access: 'write', rows: {kind: ['sales']}},
    returnLine: {access: 'write', rows: {kind: ['sales']}},
    statement: {
      access: 'write',
      rows: {partyType: ['customer']},
      readOnlyFields: SIGNATURE_FIELDS,
    },
    reminder: WRITE,
  },
  plant: {
    shop: READ,
    member: {access: 'read', hiddenFields: ['login']},
    product: {access: 'read', hiddenFields: ['cost', 'listPrice']},
    supplier: {access: 'read', hiddenFields: ['phone', 'address', 'note']},
    batch: WRITE,
    roll: WRITE,
    stockMove: {
      access: 'write',
      writableRows: {
        documentType: [...PROCESSING_DOCUMENT_TYPES, 'adjustment'],
      },
    },
    ledgerEntry: {
      access: 'write',
      rows: {documentType: PROCESSING_DOCUMENT_TYPES},
      writableRows: {
        kind: ['processingFee', 'processingExtra', 'return', 'payout'],
      },
      readOnlyFields: ['reversesId'],
    },
    processingOrder: WRITE,
    incomingGoods: WRITE,
    goodsReturn: {access: 'write', rows: {kind: ['processing']}},
    returnLine: {access: 'write', rows: {kind: ['processing']}},
    adjustment: WRITE,
    stocktake: WRITE,
    stocktakeLine: WRITE,
  },
};

export function getPermission(
  role: Role,
  entity: EntityName,
): Permission | undefined {
  return PERMISSIONS[role][entity];
}

export function matchesRowFilter(
  record: Fields,
  filter: RowFilter = {},
): boolean {
  return Object.entries(filter).every(([field, values]) =>
    values?.some(value => value === record[field]),
  );
}

/** The keys of a record as a holder of `permission` receives it. */
export function listReadableFields(
  entity: EntityName,
  {hiddenFields = []}: Permission,
): string[] {
  const {kind, fields} = entities[entity];
  const keyFields = kind === 'appendOnly' ? ['id'] : ['id', 'version'];
  return [
    ...keyFields,
    ...Object.keys(fields).filter(field => !hiddenFields.includes(field)),
  ];
}
