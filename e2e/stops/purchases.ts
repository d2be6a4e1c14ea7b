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

const STEPS_BY_NAME = {
  'purchases-suppliers': openSuppliers,
  'purchases-supplier-form': messages => [
    ...openSuppliers(messages),
    messages.purchases.suppliers.new,
  ],
  'purchases-supplier-profile': messages => [
    ...openSuppliers(messages),
    'Shengze Weaving',
  ],
  purchases: openPurchases,
  'purchases-form': messages => [
    ...openSuppliers(messages),
    'Shengze Weaving',
    messages.purchases.new,
    messages.purchases.initialStates.received.label,
    messages.lines.addProduct,
    'French terry 2602',
    page => fillField(page, messages.common.quantity, '250'),
  ],
  'purchases-edit': messages => [
    ...openPurchases(messages),
    'Shengze Weaving',
    messages.common.edit,
  ],
  'purchases-detail': messages => [...openPurchases(messages), '张槎针织'],
  'purchases-receipt-form': messages => [
    ...openPurchases(messages),
    '张槎针织',
    messages.purchases.receipt.new,
  ],
  'purchases-receipt': openReceipt,
  'purchases-receipt-history': messages => [
    ...openReceipt(messages),
    page => page.getByText(messages.purchases.receipt.trace).waitFor(),
    scrollToEnd,
  ],
  'purchases-correction': messages => [
    ...openReceipt(messages),
    messages.purchases.correction.title,
    page => fillField(page, messages.purchases.correction.unitPrice, '9'),
  ],
  'purchases-void': messages => [
    ...openReceipt(messages),
    messages.purchases.receipt.void,
  ],
};

export const purchasesStops: TourStop[] = Object.entries(STEPS_BY_NAME).map(
  ([name, getSteps]) => ({name, roles: ['owner'], getSteps}),
);
