import {fillField, scrollToEnd} from '../support/preview';
import type {TourStop} from '../support/tour';

const openLedger = messages => [messages.common.tabs.Finance, /^Everbright/];
const openCashBook = messages => [
  messages.common.tabs.Finance,
  messages.finance.cash.tab,
];

export const financeStops: TourStop[] = [
  {
    name: 'finance-receivables',
    roles: ['owner', 'sales'],
    getSteps: messages => [messages.common.tabs.Finance],
  },
  {
    name: 'finance-payables',
    roles: ['owner'],
    getSteps: messages => [
      messages.common.tabs.Finance,
      messages.finance.supplier.tab,
    ],
  },
  {
    name: 'finance-overdue',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.Finance,
      messages.finance.buckets.upTo90,
    ],
  },
  {
    name: 'finance-cash-book',
    roles: ['owner', 'sales'],
    getSteps: openCashBook,
  },
  {name: 'finance-ledger', roles: ['owner', 'sales'], getSteps: openLedger},
  {
    name: 'finance-ledger-entries',
    roles: ['owner'],
    getSteps: messages => [
      ...openLedger(messages),
      page => page.getByText(messages.finance.terms.title).waitFor(),
      scrollToEnd,
    ],
  },
  {
    name: 'finance-payment',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      ...openLedger(messages),
      messages.finance.customer.paymentTitle,
      page => fillField(page, messages.finance.customer.paymentAmount, '9000'),
    ],
  },
  {
    name: 'finance-write-off',
    roles: ['owner'],
    getSteps: messages => [
      ...openLedger(messages),
      messages.finance.writeOff.title,
    ],
  },
  {
    name: 'finance-opening-balance',
    roles: ['owner'],
    getSteps: messages => [
      ...openLedger(messages),
      messages.finance.kinds.openingBalance,
    ],
  },
  {
    name: 'finance-expense',
    roles: ['owner'],
    getSteps: messages => [
      ...openCashBook(messages),
      messages.common.newEntry,
      messages.finance.kinds.expense,
    ],
  },
  {
    name: 'finance-opening-cash',
    roles: ['owner'],
    getSteps: messages => [
      ...openCashBook(messages),
      messages.common.newEntry,
      messages.finance.kinds.openingCash,
    ],
  },
  {
    name: 'finance-entry',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      ...openCashBook(messages),
      messages.finance.kinds.receipt,
    ],
  },
  {
    name: 'finance-profit',
    roles: ['owner'],
    getSteps: messages => [
      ...openCashBook(messages),
      messages.finance.profit.title,
    ],
  },
  {
    name: 'finance-similar-payments',
    roles: ['owner'],
    getSteps: ({settings: {alerts}}) => [
      alerts.title,
      alerts.kinds.similarPayments,
    ],
  },
  {
    name: 'finance-reminders',
    roles: ['owner', 'sales'],
    getSteps: ({settings: {alerts}}) => [
      alerts.title,
      alerts.kinds.dueReminders,
    ],
  },
];
