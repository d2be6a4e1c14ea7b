import {PARTY_TYPES, PAYMENT_METHODS} from '../../../src/domain/enums';
import {CASH_CATEGORIES} from '../../../src/domain/ledger';
import {refundAdvance} from '../../../src/services/finance/advance.service';
import {recordCashEntry} from '../../../src/services/finance/cashEntry.service';
import {listOpenBills} from '../../../src/services/finance/openBills.service';
import {setOpeningBalance} from '../../../src/services/finance/openingBalance.service';
import {setOpeningCash} from '../../../src/services/finance/openingCash.service';
import {recordPayment} from '../../../src/services/finance/payment.service';
import {reverseLedgerEntry} from '../../../src/services/finance/reverseEntry.service';
import {
  dismissSimilarPayments,
  listSimilarPayments,
} from '../../../src/services/finance/similarPayments.service';
import {writeOffBalance} from '../../../src/services/finance/writeOff.service';
import {dismissReminders} from '../../../src/services/reminders/reminderRecords.service';
import {pickBusinessDate, pickRecord} from '../pickRecord';

async function pickMoneyFields(phone, random) {
  return {
    paymentMethod: random.pickItem(PAYMENT_METHODS),
    businessDate: await pickBusinessDate(phone, random),
  };
}

/** An action that runs `command` for a random party, sometimes naming one of its open bills. */
function definePartyAction(command, roles, pickAmount) {
  return {
    name: command.name,
    roles,
    async run(phone, random) {
      const partyType =
        phone.session.role === 'owner'
          ? random.pickItem(PARTY_TYPES)
          : 'customer';
      const party = await pickRecord(phone, random, partyType);
      if (party) {
        const bills = await phone.runQuery(listOpenBills, party.id);
        await phone.runCommand(command, {
          ...(await pickMoneyFields(phone, random)),
          partyType,
          partyId: party.id,
          billId: random.pickItem([undefined, ...bills])?.billId,
          amount: pickAmount(random),
        });
      }
    },
  };
}

export const financeActions = [
  // Round amounts make similar payments likely.
  definePartyAction(
    recordPayment,
    ['owner', 'sales'],
    random => random.nextInteger(1, 8) * 10_000,
  ),
  definePartyAction(writeOffBalance, ['owner', 'sales'], random =>
    random.nextInteger(1, 5000),
  ),
  definePartyAction(refundAdvance, ['owner', 'sales'], random =>
    random.nextInteger(1, 10_000),
  ),
  definePartyAction(
    setOpeningBalance,
    ['owner'],
    random => random.nextInteger(-2, 8) * 12_345,
  ),
  {
    name: 'setOpeningCash',
    roles: ['owner'],
    async run(phone, random) {
      const {paymentMethod, businessDate} = await pickMoneyFields(
        phone,
        random,
      );
      await phone.runCommand(setOpeningCash, {
        amounts: {[paymentMethod]: random.nextInteger(0, 5) * 100_000},
        businessDate,
      });
    },
  },
  {
    name: 'recordCashEntry',
    roles: ['owner'],
    async run(phone, random) {
      const kind = random.pickItem(['income', 'expense']);
      await phone.runCommand(recordCashEntry, {
        ...(await pickMoneyFields(phone, random)),
        kind,
        category: random.pickItem(CASH_CATEGORIES[kind]),
        amount: random.nextInteger(1, 50_000),
      });
    },
  },
  {
    name: 'reverseLedgerEntry',
    roles: ['owner'],
    async run(phone, random) {
      const entry = await pickRecord(phone, random, 'ledgerEntry');
      if (entry) {
        await phone.runCommand(reverseLedgerEntry, {
          entryId: entry.id,
          reason: 'Keyed wrongly',
        });
      }
    },
  },
  {
    name: 'dismissSimilarPayments',
    roles: ['owner'],
    async run(phone, random) {
      const pair = random.pickItem(
        await phone.runQuery(listSimilarPayments, {limit: 10, offset: 0}),
      );
      if (pair) {
        await phone.runCommand(dismissSimilarPayments, pair);
      }
    },
  },
  {
    name: 'dismissReminders',
    roles: ['owner', 'sales'],
    async run(phone, random) {
      const customer = await pickRecord(phone, random, 'customer');
      if (customer) {
        await phone.runCommand(dismissReminders, customer.id);
      }
    },
  },
];
