// How the audit log shows each field of a record. A field name has one meaning in all entities.
import type {Unit} from './enums';
import type {Quantity, UnitPrice} from './numbers';

/** In the order of display. A `choice` is an enum value, and a `reference` is an id that is shown by its record's name. */
export const FIELD_FORMATS = {
  name: 'text',
  code: 'text',
  login: 'text',
  deviceName: 'text',
  role: 'choice',
  active: 'boolean',
  kind: 'choice',
  type: 'choice',
  state: 'choice',
  signState: 'choice',
  signerName: 'text',
  disputeComment: 'text',
  mode: 'choice',
  customerId: 'reference',
  supplierId: 'reference',
  processorId: 'reference',
  partyId: 'reference',
  productId: 'reference',
  batchId: 'reference',
  colour: 'text',
  batchNumber: 'text',
  process: 'choice',
  content: 'lines',
  lines: 'lines',
  draftLines: 'lines',
  inputs: 'lines',
  outputProductId: 'reference',
  outputColour: 'text',
  unit: 'choice',
  quantity: 'quantity',
  expectedQuantity: 'quantity',
  countedQuantity: 'quantity',
  unitPrice: 'unitPrice',
  listPrice: 'unitPrice',
  cost: 'unitPrice',
  feeBasis: 'choice',
  feeRate: 'unitPrice',
  lumpSumFee: 'money',
  fee: 'money',
  discount: 'money',
  otherCharges: 'money',
  total: 'money',
  amount: 'money',
  cashAmount: 'money',
  refundAmount: 'money',
  refundMethod: 'choice',
  paymentMethod: 'choice',
  openingBalance: 'money',
  closingBalance: 'money',
  billId: 'reference',
  sourceId: 'reference',
  purchaseOrderId: 'reference',
  processingOrderId: 'reference',
  stocktakeId: 'reference',
  needsApproval: 'boolean',
  approvedBy: 'reference',
  category: 'choice',
  composition: 'text',
  widthCm: 'text',
  gsm: 'text',
  yarnCount: 'text',
  density: 'text',
  barcode: 'text',
  colours: 'text',
  reorderPoint: 'quantity',
  photoKey: 'image',
  phone: 'text',
  email: 'text',
  address: 'text',
  creditLimit: 'money',
  creditRating: 'text',
  dueDays: 'text',
  dueBasis: 'choice',
  remind: 'boolean',
  remindByEmail: 'boolean',
  isProcessor: 'boolean',
  leadTimeDays: 'text',
  archived: 'boolean',
  currency: 'text',
  timeZone: 'text',
  allowNegativeStock: 'boolean',
  lengthUnit: 'choice',
  accent: 'choice',
  logoKey: 'image',
  paymentQrKey: 'image',
  billTerms: 'text',
  writeOffCap: 'money',
  sharesPrices: 'boolean',
  businessDate: 'date',
  receivedDate: 'date',
  fromDate: 'date',
  toDate: 'date',
  dueDate: 'date',
  expectedDate: 'date',
  startedDate: 'date',
  closedDate: 'date',
  voidDate: 'date',
  voidReason: 'text',
  note: 'text',
} as const;

export type AuditField = keyof typeof FIELD_FORMATS;
export const AUDIT_FIELDS = Object.keys(FIELD_FORMATS) as AuditField[];

export interface AuditLine {
  title: string;
  quantity: Quantity;
  unit: Unit | null;
  unitPrice: UnitPrice | null;
}

/** A stored value, with its references resolved to names. Null is empty. */
export type AuditValue = string | number | boolean | AuditLine[] | null;

export interface FieldDescription {
  field: AuditField;
  /** Absent for a new record, and when the earlier value is not known. */
  before?: AuditValue;
  after: AuditValue;
  /** The unit of the record, for a quantity. */
  unit: Unit | null;
}
