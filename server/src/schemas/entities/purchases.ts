import * as v from 'valibot';
import {POSTED_STATES, UNITS} from '../enums.js';
import {
  countSchema,
  dateSchema,
  idSchema,
  instantSchema,
  moneySchema,
  nameSchema,
  noteSchema,
  positiveQuantitySchema,
  rollListSchema,
  textSchema,
  unitPriceSchema,
  unsignedMoneySchema,
} from '../primitives.js';
import {defineEntity} from './defineEntity.js';

/** 'partReceived' and 'received' are derived from its goods receipts. */
const purchaseOrder = defineEntity({
  kind: 'mutable',
  fields: {
    documentNumber: nameSchema,
    supplierId: idSchema,
    lines: v.array(
      v.strictObject({
        id: idSchema,
        productId: idSchema,
        colour: textSchema,
        unit: v.picklist(UNITS),
        quantity: positiveQuantitySchema,
        stockQuantity: positiveQuantitySchema,
        unitPrice: unitPriceSchema,
        amount: unsignedMoneySchema,
      }),
    ),
    total: unsignedMoneySchema,
    state: v.picklist(['draft', 'ordered', 'closed', 'cancelled']),
    expectedDate: v.nullish(dateSchema, null),
    note: v.optional(noteSchema, ''),
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: instantSchema,
  },
  references: {supplierId: 'supplier', createdBy: 'member'},
});

const goodsReceipt = defineEntity({
  kind: 'document',
  fields: {
    documentNumber: nameSchema,
    purchaseOrderId: idSchema,
    supplierId: idSchema,
    total: unsignedMoneySchema,
    state: v.optional(v.picklist(POSTED_STATES), 'confirmed'),
    voidReason: v.optional(noteSchema, ''),
    voidDate: v.nullish(dateSchema, null),
    note: v.optional(noteSchema, ''),
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: instantSchema,
  },
  updatableFields: ['state', 'voidReason', 'voidDate'],
  references: {
    purchaseOrderId: 'purchaseOrder',
    supplierId: 'supplier',
    createdBy: 'member',
  },
});

const receiptLine = defineEntity({
  kind: 'appendOnly',
  fields: {
    receiptId: idSchema,
    purchaseLineId: idSchema,
    lineNumber: countSchema,
    productId: idSchema,
    batchId: idSchema,
    unit: v.picklist(UNITS),
    quantity: positiveQuantitySchema,
    stockQuantity: positiveQuantitySchema,
    rolls: v.optional(rollListSchema, []),
    unitPrice: unitPriceSchema,
    amount: unsignedMoneySchema,
  },
  references: {
    receiptId: 'goodsReceipt',
    productId: 'product',
    batchId: 'batch',
  },
});

/** A later price of a receipt line. */
const priceCorrection = defineEntity({
  kind: 'appendOnly',
  fields: {
    receiptLineId: idSchema,
    /** Counts from 1 within the line. The highest holds the current price. */
    correctionNumber: countSchema,
    unitPrice: unitPriceSchema,
    /** The change of the payable and of the batch's value. */
    amount: moneySchema,
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: instantSchema,
  },
  references: {receiptLineId: 'receiptLine', createdBy: 'member'},
});

export const purchaseEntities = {
  purchaseOrder,
  goodsReceipt,
  receiptLine,
  priceCorrection,
};
