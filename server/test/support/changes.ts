import {randomUUID} from 'node:crypto';

export const BUSINESS_DATE = '2027-03-03';

export function buildChange(entity, fields) {
  return {entity, id: randomUUID(), fields};
}

export function buildProductChange(fields = {}) {
  return buildChange('product', {
    code: '8012',
    name: 'Twill',
    unit: 'm',
    ...fields,
  });
}

/** The changes of a sale of 50 m at 20.00, and of the records that it references. */
export function buildSaleChanges(userId) {
  const product = buildProductChange();
  const customer = buildChange('customer', {name: 'Lin'});
  const batch = buildChange('batch', {
    productId: product.id,
    source: 'adjustment',
    receivedDate: BUSINESS_DATE,
  });
  const authorFields = {
    businessDate: BUSINESS_DATE,
    createdBy: userId,
    createdAt: Date.now(),
  };
  const stockFields = {productId: product.id, batchId: batch.id};
  const order = buildChange('salesOrder', {
    ...authorFields,
    documentNumber: 'S-A1-00001',
    customerId: customer.id,
    mode: 'woven',
    discount: 0,
    otherCharges: 0,
    total: 100000,
    dueDate: BUSINESS_DATE,
  });
  const documentFields = {documentType: 'salesOrder', documentId: order.id};
  const line = buildChange('salesLine', {
    ...stockFields,
    orderId: order.id,
    lineNumber: 1,
    unit: 'm',
    quantity: 50000,
    stockQuantity: 50000,
    billedQuantity: 50000,
    unitPrice: 200000,
    amount: 100000,
    netAmount: 100000,
  });
  const move = buildChange('stockMove', {
    ...stockFields,
    ...documentFields,
    quantity: -50000,
    businessDate: BUSINESS_DATE,
    occurredAt: Date.now(),
  });
  const entry = buildChange('ledgerEntry', {
    ...authorFields,
    ...documentFields,
    kind: 'sale',
    partyType: 'customer',
    partyId: customer.id,
    amount: 100000,
    billId: order.id,
    dueDate: BUSINESS_DATE,
  });
  return {product, customer, batch, order, line, move, entry};
}
