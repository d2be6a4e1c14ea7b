import {fillField, scrollToEnd} from '../support/preview';
import type {TourStop} from '../support/tour';

const openSuppliers = messages => [
  messages.common.tabs.More,
  messages.settings.links.Suppliers,
];
const openPurchases = messages => [
  messages.common.tabs.More,
  messages.settings.links.Purchases,
];
const openReceipt = messages => [
  ...openPurchases(messages),
  messages.purchases.states.received,
  /^P-.*-00001/,
  /^G-/,
];

function defineStop(name, route, getSteps): TourStop {
  return {name, route, roles: ['owner'], getSteps};
}

export const purchasesStops: TourStop[] = [
  defineStop('purchases-suppliers', 'Suppliers', openSuppliers),
  defineStop('purchases-supplier-form', 'SupplierForm', messages => [
    ...openSuppliers(messages),
    messages.purchases.suppliers.new,
  ]),
  defineStop('purchases-supplier-profile', 'SupplierProfile', messages => [
    ...openSuppliers(messages),
    'Shengze Weaving',
  ]),
  defineStop('purchases', 'Purchases', openPurchases),
  defineStop('purchases-form', 'PurchaseForm', messages => [
    ...openSuppliers(messages),
    'Shengze Weaving',
    messages.purchases.new,
    messages.purchases.initialStates.received.label,
    messages.lines.addProduct,
    'French terry 2602',
    page => fillField(page, messages.common.quantity, '250'),
  ]),
  defineStop('purchases-edit', 'PurchaseEdit', messages => [
    ...openPurchases(messages),
    'Shengze Weaving',
    messages.common.edit,
  ]),
  defineStop('purchases-detail', 'PurchaseDetail', messages => [
    ...openPurchases(messages),
    '张槎针织',
  ]),
  defineStop('purchases-receipt-form', 'ReceiptForm', messages => [
    ...openPurchases(messages),
    '张槎针织',
    messages.purchases.receipt.new,
  ]),
  defineStop('purchases-receipt', 'ReceiptDetail', openReceipt),
  defineStop('purchases-receipt-history', 'ReceiptDetail', messages => [
    ...openReceipt(messages),
    page => page.getByText(messages.purchases.receipt.trace).waitFor(),
    scrollToEnd,
  ]),
  defineStop('purchases-correction', 'ReceiptDetail', messages => [
    ...openReceipt(messages),
    messages.purchases.correction.title,
    page => fillField(page, messages.purchases.correction.unitPrice, '9'),
  ]),
  defineStop('purchases-void', 'ReceiptDetail', messages => [
    ...openReceipt(messages),
    messages.purchases.receipt.void,
  ]),
];
