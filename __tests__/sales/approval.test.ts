import {buildUpdate} from '../../src/database/changes';
import {commitMutation} from '../../src/database/commitMutation';
import {listAlerts} from '../../src/services/alerts.service';
import {updateCustomer} from '../../src/services/parties/customer.service';
import {
  approveSalesDraft,
  discardSalesDraft,
  saveSalesDraft,
} from '../../src/services/sales/draft.service';
import {countPendingApprovals} from '../../src/services/sales/draftList.service';
import {postSalesOrder} from '../../src/services/sales/postOrder.service';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {addCustomer, addOrder} from '../support/records';
import {createSalesShop} from './salesShop';

let owner;
let sales;
let shop;
let input;

beforeEach(async () => {
  owner = await createOwnerPhone();
  shop = await createSalesShop({
    workspace: owner,
    customer: {creditRating: 'D'},
  });
  sales = await createStaffPhone(owner, 'sales');
  input = shop.buildInput();
  await sales.runCommand(saveSalesDraft, input);
  await syncBoth(sales, owner);
});

async function syncBoth(sender, receiver) {
  await sender.syncChanges();
  await receiver.syncChanges();
}

async function approveDraft() {
  await owner.runCommand(approveSalesDraft, input.id);
  await syncBoth(owner, sales);
}

function writeDraftFields(fields) {
  return sales.runCommand(context =>
    commitMutation(context, 'saveSalesDraft', [
      buildUpdate('salesDraft', {id: input.id}, fields),
    ]),
  );
}

it('alerts the owner', async () => {
  expect(await owner.runQuery(listAlerts)).toEqual([
    {kind: 'pendingApprovals', count: 1},
  ]);
});

it('alerts only the salesperson after the approval', async () => {
  await approveDraft();
  expect([
    await sales.runQuery(listAlerts),
    await owner.runQuery(listAlerts),
  ]).toEqual([[{kind: 'approvedDrafts', count: 1}], []]);
});

it('refuses the order before the approval', async () => {
  await expect(sales.runCommand(postSalesOrder, input)).rejects.toMatchObject({
    code: 'approvalRequired',
  });
});

it('posts the approved order, also after a further deposit', async () => {
  await approveDraft();
  await sales.runCommand(saveSalesDraft, {...input, paidAmount: 100});
  await sales.runCommand(postSalesOrder, input);
  await syncBoth(sales, owner);
  expect(await shop.getStock()).toBe(50);
});

it('refuses an order that differs from the approved draft', async () => {
  await approveDraft();
  await expect(
    sales.runCommand(postSalesOrder, {...input, discount: 1}),
  ).rejects.toMatchObject({code: 'approvalRequired'});
});

it('clears the approval when the salesperson edits the draft', async () => {
  await approveDraft();
  await sales.runCommand(saveSalesDraft, {...input, discount: 1});
  await syncBoth(sales, owner);
  expect(await owner.runQuery(countPendingApprovals)).toBe(1);
});

it('withdraws the request when the draft is discarded', async () => {
  await sales.runCommand(discardSalesDraft, input.id);
  await syncBoth(sales, owner);
  expect(await owner.runQuery(countPendingApprovals)).toBe(0);
});

describe('the server', () => {
  it('rejects an approval of content that was edited meanwhile', async () => {
    await sales.runCommand(saveSalesDraft, {...input, discount: 1});
    await owner.runCommand(approveSalesDraft, input.id);
    await expect(syncBoth(sales, owner)).rejects.toThrow(
      'rejected approveSalesDraft',
    );
  });

  it("rejects an order that skipped the phone's check", async () => {
    await sales.runCommand(context =>
      postSalesOrder(
        {...context, session: {...context.session, role: 'owner'}},
        input,
      ),
    );
    await expect(sales.syncChanges()).rejects.toThrow(
      'requires an approved salesDraft',
    );
  });

  it('accepts a sale made before the D rating reached the phone', async () => {
    const customerId = await addCustomer(owner, {name: 'Wang'});
    await syncBoth(owner, sales);
    await owner.runCommand(updateCustomer, {id: customerId, creditRating: 'D'});
    await addOrder(sales, {customerId, productId: input.lines[0].productId});
    await syncBoth(owner, sales);
    await owner.syncChanges();
    expect(await shop.getStock()).toBe(50);
  });

  it("rejects a salesperson's approval", async () => {
    await writeDraftFields({approvedBy: owner.session.userId});
    await expect(sales.syncChanges()).rejects.toThrow('approvedBy null');
  });

  it("rejects a salesperson's edit that keeps the approval", async () => {
    await approveDraft();
    await writeDraftFields({total: 1});
    await expect(sales.syncChanges()).rejects.toThrow('approvedBy null');
  });
});
