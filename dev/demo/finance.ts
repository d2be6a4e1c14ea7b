import {recordCashEntry} from '../../src/services/finance/cashEntry.service';
import {listOpenBills} from '../../src/services/finance/openBills.service';
import {setOpeningBalance} from '../../src/services/finance/openingBalance.service';
import {setOpeningCash} from '../../src/services/finance/openingCash.service';
import {recordPayment} from '../../src/services/finance/payment.service';
import {sumBy} from '../../src/utils/collections';
import {toMoney} from '../inputs';
import type {DemoShop, DemoStep} from './demoShop';
import {HISTORY_DAY_COUNT} from './salesHistory';

const CASH_ENTRIES = [
  {
    dayCount: 38,
    kind: 'expense',
    category: 'rent',
    amount: 2800,
    paymentMethod: 'bank',
  },
  {
    dayCount: 24,
    kind: 'expense',
    category: 'wages',
    amount: 5200,
    paymentMethod: 'bank',
  },
  {
    dayCount: 7,
    kind: 'expense',
    category: 'rent',
    amount: 2800,
    paymentMethod: 'bank',
  },
  {
    dayCount: 3,
    kind: 'income',
    category: 'remnants',
    amount: 380,
    paymentMethod: 'cash',
  },
  {
    dayCount: 1,
    kind: 'expense',
    category: 'freight',
    amount: 160,
    paymentMethod: 'wechat',
  },
] as const;

async function seedOpeningEntries({
  owner,
  customerIds,
  supplierIds,
  getPastDate,
}: DemoShop): Promise<void> {
  const businessDate = getPastDate(HISTORY_DAY_COUNT);
  await owner.runCommand(setOpeningCash, {
    amounts: {cash: toMoney(5000), bank: toMoney(60_000)},
    businessDate,
  });
  for (const [partyType, partyId, amount] of [
    ['customer', customerIds.everbright, 8000],
    ['supplier', supplierIds.weaver, 18_000],
  ] as const) {
    await owner.runCommand(setOpeningBalance, {
      partyType,
      partyId,
      amount: toMoney(amount),
      businessDate,
    });
  }
}

async function seedCashEntries({owner, getPastDate}: DemoShop): Promise<void> {
  for (const {dayCount, amount, ...entry} of CASH_ENTRIES) {
    await owner.runCommand(recordCashEntry, {
      ...entry,
      amount: toMoney(amount),
      businessDate: getPastDate(dayCount),
    });
  }
}

async function seedPayments({
  owner,
  sales,
  customerIds,
  supplierIds,
  getPastDate,
}: DemoShop): Promise<void> {
  const bills = await owner.runQuery(listOpenBills, customerIds.hongda);
  await owner.runCommand(recordPayment, {
    partyType: 'customer',
    partyId: customerIds.hongda,
    amount: sumBy(bills.slice(0, 3), bill => bill.openAmount),
    paymentMethod: 'bank',
    businessDate: getPastDate(5),
  });
  await owner.runCommand(recordPayment, {
    partyType: 'supplier',
    partyId: supplierIds.weaver,
    amount: toMoney(15_000),
    paymentMethod: 'bank',
    businessDate: getPastDate(4),
  });
  // Both phones record the same transfer, which the owner is then asked to check.
  for (const phone of [owner, sales]) {
    await phone.runCommand(recordPayment, {
      partyType: 'customer',
      partyId: customerIds.chen,
      amount: toMoney(1000),
      paymentMethod: 'wechat',
      businessDate: getPastDate(2),
    });
  }
}

export const financeSteps: DemoStep[] = [
  seedOpeningEntries,
  seedCashEntries,
  seedPayments,
];
