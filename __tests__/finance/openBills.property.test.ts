import {v7 as createId} from 'uuid';
import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {createRandom} from '../../dev/random';
import {buildCreation} from '../../src/database/changes';
import {commitMutation} from '../../src/database/commitMutation';
import {addDays} from '../../src/domain/dates';
import {buildLedgerEntry} from '../../src/services/finance/ledgerPostings';
import {listOpenBills} from '../../src/services/finance/openBills.service';
import {splitIntoChunks, sumBy} from '../../src/utils/collections';

/** Bills, credits and debits that name a bill, the open draft, a missing document or nothing. */
function generateEntries(random, draftId, entryCount) {
  const billIds = [];
  return Array.from({length: entryCount}, () => {
    const id = createId();
    const businessDate = addDays('2027-01-01', random.nextInteger(0, 20));
    const amount = random.nextInteger(1, 20) * 50;
    if (random.nextFraction() < 0.55) {
      billIds.push(id);
      return {
        id,
        businessDate,
        amount,
        kind: 'sale',
        billId: id,
        dueDate: businessDate,
      };
    }
    const billId = random.pickItem([
      null,
      null,
      draftId,
      createId(),
      random.pickItem(billIds),
      random.pickItem(billIds),
    ]);
    const sign = random.nextFraction() < 0.2 ? 1 : -2;
    return {id, businessDate, amount: sign * amount, kind: 'receipt', billId};
  });
}

/** Applies each named credit to its bill, and then walks the bills from the oldest with what is left. */
function allocateNaively(entries, draftId) {
  const sumNamed = billId =>
    sumBy(
      entries.filter(entry => entry.billId === billId),
      entry => entry.amount,
    );
  const bills = entries
    .filter(entry => entry.dueDate)
    .sort((first, second) =>
      first.businessDate.localeCompare(second.businessDate),
    )
    .map(({billId}) => ({billId, openAmount: sumNamed(billId)}));
  const unnamedEntries = entries.filter(
    entry =>
      entry.billId !== draftId &&
      !bills.some(bill => bill.billId === entry.billId),
  );
  let credit =
    sumBy(bills, bill => Math.max(0, -bill.openAmount)) -
    sumBy(unnamedEntries, entry => entry.amount) -
    Math.max(0, sumNamed(draftId));
  const residualBill = {billId: null, openAmount: -credit};
  for (const bill of bills) {
    const share = Math.max(0, Math.min(credit, bill.openAmount));
    bill.openAmount -= share;
    credit -= share;
  }
  return [residualBill, ...bills].filter(bill => bill.openAmount > 0);
}

it.each([
  {seed: 11, historyCount: 60, entryCount: 12},
  {seed: 12, historyCount: 4, entryCount: 600},
])(
  'keeps the open bills equal to a naive allocation in $historyCount histories of $entryCount entries',
  async ({seed, historyCount, entryCount}) => {
    const random = createRandom(seed);
    const workspace = await createOfflineWorkspace();
    const commitChanges = buildChanges =>
      workspace.runCommand(context =>
        commitMutation(context, 'recordReceipt', buildChanges(context)),
      );

    for (let historyIndex = 0; historyIndex < historyCount; historyIndex++) {
      const [partyId, draftId] = [createId(), createId()];
      await commitChanges(({today, session}) => [
        buildCreation('salesDraft', {
          id: draftId,
          customerId: partyId,
          content: {},
          total: 0,
          businessDate: today,
          createdBy: session.userId,
          createdAt: 0,
        }),
      ]);
      const history = [];
      for (const entries of splitIntoChunks(
        generateEntries(random, draftId, entryCount),
        entryCount / 3,
      )) {
        history.push(...entries);
        await commitChanges(context =>
          entries.map(entry =>
            buildLedgerEntry(context, {
              ...entry,
              partyType: 'customer',
              partyId,
            }),
          ),
        );

        expect(await workspace.runQuery(listOpenBills, partyId)).toMatchObject(
          allocateNaively(history, draftId),
        );
      }
    }
  },
);
