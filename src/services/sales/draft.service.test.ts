import {createSalesShop} from '../../../__tests__/sales/salesShop';
import {addCustomer} from '../../../__tests__/support/records';
import {toMoney} from '../../../dev/inputs';
import {discardSalesDraft, saveSalesDraft} from './draft.service';
import {countOpenDrafts, findDraftDetails} from './draftList.service';
import {postSalesOrder} from './postOrder.service';

let shop;
let id;

beforeEach(async () => {
  shop = await createSalesShop({product: {stock: 940}});
  id = await shop.workspace.runCommand(
    saveSalesDraft,
    shop.buildInput({quantity: 800, price: 13, paidAmount: toMoney(3000)}),
  );
});

it('reserves no stock', async () => {
  await shop.postOrder({quantity: 940});
  expect(await shop.getStock()).toBe(0);
});

it('leaves 7,444.20 due when 3,000 down is shipped for 10,444.20', async () => {
  await shop.postOrder({id, quantity: 803.4, price: 13});
  expect((await shop.getDetails(id)).openAmount).toBe(toMoney(7444.2));
  expect(await shop.workspace.runQuery(countOpenDrafts)).toBe(0);
});

it('applies the deposit to another bill only after the draft is discarded', async () => {
  const orderId = await shop.postOrder();
  expect((await shop.getDetails(orderId)).openAmount).toBe(toMoney(1000));
  await shop.workspace.runCommand(discardSalesDraft, id);
  expect(await shop.getDetails(orderId)).toMatchObject({
    openAmount: 0,
    amountFromAccount: toMoney(1000),
  });
});

it.each([
  ['saving', saveSalesDraft],
  ['posting', postSalesOrder],
])(
  'refuses %s a draft with a deposit for another customer',
  async (_name, command) => {
    const customerId = await addCustomer(shop.workspace, {name: 'Wang'});
    await expect(
      shop.workspace.runCommand(command, shop.buildInput({id, customerId})),
    ).rejects.toMatchObject({code: 'draftHasDeposit'});
  },
);

it('moves a draft without a deposit to another customer', async () => {
  const input = shop.buildInput();
  await shop.workspace.runCommand(saveSalesDraft, input);
  await shop.workspace.runCommand(saveSalesDraft, {
    ...input,
    customerId: await addCustomer(shop.workspace, {name: 'Wang'}),
  });
  expect(
    (await shop.workspace.runQuery(findDraftDetails, input.id)).customer.name,
  ).toBe('Wang');
});

it('refuses a deposit from a walk-in', async () => {
  await expect(
    shop.workspace.runCommand(
      saveSalesDraft,
      shop.buildInput({customerId: null, paidAmount: 1}),
    ),
  ).rejects.toMatchObject({code: 'depositNeedsCustomer'});
});

it('refuses a draft that is already posted, instead of dropping its payment', async () => {
  await shop.postOrder({id});
  await expect(shop.postOrder({id, paidAmount: 1})).rejects.toMatchObject({
    code: 'draftAlreadyPosted',
  });
});
