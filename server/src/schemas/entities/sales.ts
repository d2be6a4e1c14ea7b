import * as v from 'valibot';
import {POSTED_STATES, SALES_MODES, UNITS} from '../enums.js';
import {
  countSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  positiveQuantitySchema,
  quantitySchema,
  rollListSchema,
  unitPriceSchema,
  unsignedMoneySchema,
  unsignedQuantitySchema,
} from '../primitives.js';
import {defineEntity} from './defineEntity.js';

/** An unposted order. The posted order takes its id. */
const salesDraft = defineEntity({
  kind: 'mutable',
  fields: {
    customerId: v.nullish(idSchema, null),
    /** The mode, lines, discount, other charges and note. */
    content: v.record(v.string(), v.unknown()),
    total: unsignedMoneySchema,
    businessDate: dateSchema,
    needsApproval: v.optional(v.boolean(), false),
    approvedBy: v.nullish(idSchema, null),
    state: v.optional(v.picklist(['open', 'posted', 'discarded']), 'open'),
    createdBy: idSchema,
    createdAt: instantSchema,
  },
  references: {
    customerId: 'customer',
    approvedBy: 'member',
    createdBy: 'member',
  },
});

const salesOrder = defineEntity({
  kind: 'document',
  fields: {
    documentNumber: nameSchema,
    /** Null is a walk-in customer. */
    customerId: v.nullish(idSchema, null),
    mode: v.picklist(SALES_MODES),
    discount: unsignedMoneySchema,
    otherCharges: unsignedMoneySchema,
    total: unsignedMoneySchema,
    note: v.optional(noteSchema, ''),
    state: v.optional(v.picklist(POSTED_STATES), 'confirmed'),
    voidReason: v.optional(noteSchema, ''),
    voidDate: v.nullish(dateSchema, null),
    businessDate: dateSchema,
    dueDate: dateSchema,
    createdBy: idSchema,
    createdAt: instantSchema,
  },
  updatableFields: ['state', 'voidReason', 'voidDate'],
  references: {customerId: 'customer', createdBy: 'member'},
});

const salesLine = defineEntity({
  kind: 'appendOnly',
  fields: {
    orderId: idSchema,
    lineNumber: countSchema,
    productId: idSchema,
    batchId: idSchema,
    unit: v.picklist(UNITS),
    /** Physical quantity, in the line's unit. */
    quantity: positiveQuantitySchema,
    /** Physical quantity, in the product's unit. */
    stockQuantity: positiveQuantitySchema,
    /** Quantity after deductions, in the line's unit. */
    billedQuantity: unsignedQuantitySchema,
    rollCount: v.optional(countSchema, 0),
    rolls: v.optional(rollListSchema, []),
    rollDeduction: v.optional(unsignedQuantitySchema, 0),
    billingBasisPoints: v.optional(countSchema, 10000),
    billingAdjustment: v.optional(quantitySchema, 0),
    unitPrice: unitPriceSchema,
    amount: unsignedMoneySchema,
    /** `amount` less the line's share of the order discount. */
    netAmount: unsignedMoneySchema,
    isSample: v.optional(v.boolean(), false),
  },
  references: {orderId: 'salesOrder', productId: 'product', batchId: 'batch'},
});

export const salesEntities = {salesDraft, salesOrder, salesLine};
