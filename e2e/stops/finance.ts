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
    route: 'Finance',
    roles: ['owner', 'sales'],
    getSteps: messages => [messages.common.tabs.Finance],
  },
  {
    name: 'finance-payables',
    route: 'Finance',
    roles: ['owner'],
    getSteps: messages => [
      messages.common.tabs.Finance,
      messages.finance.supplier.tab,
    ],
  },
  {
    name: 'finance-overdue',
    route: 'OverdueReceivables',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.Finance,
      messages.finance.buckets.upTo90,
    ],
  },
  {
    name: 'finance-cash-book',
    route: 'Finance',
    roles: ['owner', 'sales'],
    getSteps: openCashBook,
  },
  {
    name: 'finance-ledger',
    route: 'PartyLedger',
    roles: ['owner', 'sales'],
    getSteps: openLedger,
  },
  {
    name: 'finance-ledger-entries',
    route: 'PartyLedger',
    roles: ['owner'],
    getSteps: messages => [
      ...openLedger(messages),
      page => page.getByText(messages.finance.terms.title).waitFor(),
      scrollToEnd,
    ],
  },
  {
    name: 'finance-payment',
    route: 'PartyLedger',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      ...openLedger(messages),
      messages.finance.customer.paymentTitle,
      page => fillField(page, messages.finance.customer.paymentAmount, '9000'),
    ],
  },
  {
    name: 'finance-write-off',
    route: 'PartyLedger',
    roles: ['owner'],
    getSteps: messages => [
      ...openLedger(messages),
      messages.finance.writeOff.title,
    ],
  },
  {
    name: 'finance-opening-balance',
    route: 'PartyLedger',
    roles: ['owner'],
    getSteps: messages => [
      ...openLedger(messages),
      messages.finance.kinds.openingBalance,
    ],
  },
  {
    name: 'finance-expense',
    route: 'Finance',
    roles: ['owner'],
    getSteps: messages => [
      ...openCashBook(messages),
      messages.common.newEntry,
      messages.finance.kinds.expense,
    ],
  },
  {
    name: 'finance-opening-cash',
    route: 'Finance',
    roles: ['owner'],
    getSteps: messages => [
      ...openCashBook(messages),
      messages.common.newEntry,
      messages.finance.kinds.openingCash,
    ],
  },
  {
    name: 'finance-entry',
    route: 'LedgerEntry',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      ...openCashBook(messages),
      messages.finance.kinds.receipt,
    ],
  },
  {
    name: 'finance-profit',
    route: 'ProfitSummary',
    roles: ['owner'],
    getSteps: messages => [
      ...openCashBook(messages),
      messages.finance.profit.title,
    ],
  },
  {
    name: 'finance-similar-payments',
    route: 'SimilarPayments',
    roles: ['owner'],
    getSteps: ({settings: {alerts}}) => [
      alerts.title,
      alerts.kinds.similarPayments,
    ],
  },
  {
    name: 'finance-reminders',
    route: 'Reminders',
    roles: ['owner', 'sales'],
    getSteps: ({settings: {alerts}}) => [
      alerts.title,
      alerts.kinds.dueReminders,
    ],
  },
];
