import {answerStatement} from '../../dev/signature';
import {listStatementRows} from '../../src/domain/statement';
import {requestSignature} from '../../src/features/statements/signatureRequest';
import {listAlerts} from '../../src/services/alerts.service';
import {changeStatementPeriod} from '../../src/services/statements/statement.service';
import {createWorkspace} from '../../src/services/workspace';
import {bindLedger, createLedger} from '../finance/support';
import {
  TEST_SERVER_URL,
  createOwnerPhone,
  createStaffPhone,
} from '../support/phones';
import {syncPhones} from '../sync/support';
import {
  APRIL,
  FEBRUARY,
  MARCH,
  MAY,
  addStatement,
  freezeStatement,
  listSummaries,
  readFigures,
  readStatement,
  runMonth,
  withdrawRequest,
} from './support';

const IN_MARCH = {businessDate: '2026-03-20'};

let owner;
let ledger;
beforeEach(async () => {
  owner = await createOwnerPhone();
  ledger = await createLedger(owner);
  await ledger.addBill(1000, {businessDate: '2026-03-10'});
});

async function createSalesLedger() {
  return bindLedger(await createStaffPhone(owner, 'sales'), ledger);
}

describe('an entry backdated into a frozen period', () => {
  beforeEach(() => freezeStatement(ledger, MARCH));

  it('leaves the frozen statement as it was', async () => {
    await ledger.addReceipt(300, IN_MARCH);

    expect(await readFigures(ledger, MARCH)).toEqual({
      opening: 0,
      amounts: [1000],
      closing: 1000,
    });
  });

  it('is a prior-period item of the next statement, which opens at the frozen balance', async () => {
    await ledger.addReceipt(300, IN_MARCH);

    const {content} = await readStatement(ledger, APRIL);

    expect(content.openingBalance).toBe(100_000);
    expect(listStatementRows(content)).toMatchObject([
      {...IN_MARCH, isPriorPeriod: true, balance: 70_000},
    ]);
  });

  it('appears on one statement only', async () => {
    await ledger.addReceipt(300, IN_MARCH);

    expect(await readFigures(ledger, MAY)).toEqual({
      opening: 700,
      amounts: [],
      closing: 700,
    });
  });

  it('skips every statement that was frozen before it arrived', async () => {
    await freezeStatement(ledger, APRIL);
    await ledger.addReceipt(300, IN_MARCH);

    expect(await readFigures(ledger, MAY)).toEqual({
      opening: 1000,
      amounts: [-300],
      closing: 700,
    });
  });

  it('leaves an earlier statement closing at the frozen opening balance', async () => {
    await ledger.addBill(50, {businessDate: '2026-02-10'});

    expect(await readFigures(ledger, FEBRUARY)).toMatchObject({closing: 0});
  });

  it('puts the customer in the next monthly run, even when it settles the balance', async () => {
    await ledger.addReceipt(1000, IN_MARCH);

    expect(await runMonth(owner, APRIL)).toEqual([ledger.customerId]);
  });
});

describe('two phones', () => {
  it('carry forward an entry that was recorded before the freeze and synced after it', async () => {
    const salesLedger = await createSalesLedger();
    await salesLedger.addReceipt(300, IN_MARCH);

    await freezeStatement(ledger, MARCH);
    await syncPhones(salesLedger.workspace, owner);

    const expected = {opening: 1000, amounts: [-300], closing: 700};
    expect(await readFigures(ledger, APRIL)).toEqual(expected);
    expect(await readFigures(salesLedger, APRIL)).toEqual(expected);
  });

  it('cannot freeze figures that lack an entry which the server has', async () => {
    const statementId = await addStatement(ledger, MARCH);
    const salesLedger = await createSalesLedger();
    await salesLedger.addReceipt(300, IN_MARCH);
    await salesLedger.workspace.syncChanges();

    await expect(
      requestSignature(owner.getSyncContext(), {statementId, language: 'en'}),
    ).rejects.toMatchObject({code: 'statementOutdated'});
  });

  it('share the statements of one monthly run, even after one is frozen', async () => {
    const salesLedger = await createSalesLedger();
    const sales = salesLedger.workspace;
    await runMonth(sales, MARCH);
    await freezeStatement(salesLedger, MARCH);

    await runMonth(owner, MARCH);
    await syncPhones(owner, sales);

    expect(await listSummaries(owner)).toMatchObject([
      {signState: 'requested'},
    ]);
    expect(await listSummaries(sales)).toEqual(await listSummaries(owner));
  });
});

describe('a frozen statement', () => {
  let link;
  beforeEach(async () => {
    link = await freezeStatement(ledger, MARCH);
  });

  it('keeps its period', async () => {
    await expect(
      owner.runCommand(changeStatementPeriod, {
        statementId: link.statementId,
        ...APRIL,
      }),
    ).rejects.toMatchObject({code: 'statementIsFrozen'});
  });

  it('follows the ledger again once its request is withdrawn', async () => {
    await ledger.addReceipt(300, IN_MARCH);

    await withdrawRequest(owner, link.statementId);

    expect(await readFigures(ledger, MARCH)).toMatchObject({closing: 700});
  });

  it.each([
    ['a later', APRIL],
    ['an earlier', FEBRUARY],
  ])(
    'cannot be withdrawn once %s one was frozen on its figures',
    async (_description, period) => {
      await freezeStatement(ledger, period);

      await expect(
        withdrawRequest(owner, link.statementId),
      ).rejects.toMatchObject({code: 'statementHasDependent'});
    },
  );

  it('is listed as expired after 14 days', async () => {
    const laterPhone = createWorkspace(
      owner.database,
      owner.session,
      () => link.expiresAt + 60_000,
    );

    expect(
      await listSummaries(laterPhone, {signState: 'expired'}),
    ).toHaveLength(1);
    expect(await listSummaries(laterPhone, {signState: 'requested'})).toEqual(
      [],
    );
  });

  it('raises an alert when it is disputed', async () => {
    await answerStatement(TEST_SERVER_URL, link.shareToken, {
      decision: 'dispute',
      name: 'Lin',
      comment: 'I paid 300',
    });
    await owner.syncChanges();

    expect(await owner.runQuery(listAlerts)).toContainEqual({
      kind: 'disputedStatements',
      count: 1,
    });
  });
});
