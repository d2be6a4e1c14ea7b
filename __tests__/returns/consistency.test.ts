// The server's checks of a mutation that disagrees with itself.
import {eq} from 'drizzle-orm';
import {outboxTable} from '../../src/database/schema/local';
import {addPurchase, receiveLines, setUpShop} from '../purchases/support';
import {takeRejection} from '../purchases/twoPhones';
import {createOwnerPhone} from '../support/phones';
import {addPayout, addReturn, addSale} from './support';

let shop;

beforeAll(async () => {
  shop = await setUpShop(await createOwnerPhone(), {stock: 1000});
});

const omitEntity = entity => changes =>
  changes.filter(change => change.entity !== entity);
const setFields = (entity, fields) => changes =>
  changes.map(change =>
    change.entity === entity
      ? {...change, fields: {...change.fields, ...fields}}
      : change,
  );

/** Runs `runAction`, replaces its unsent changes by `alterChanges(changes)`, and returns the server's error code. */
async function pushAltered(runAction, alterChanges) {
  await shop.phone.syncChanges();
  await runAction();
  await shop.phone.database.write(async ({db}) => {
    const isPending = eq(outboxTable.state, 'pending');
    const {changes} = await db
      .select()
      .from(outboxTable)
      .where(isPending)
      .get();
    await db
      .update(outboxTable)
      .set({changes: alterChanges(changes), creationIndexes: []})
      .where(isPending);
  });
  return (await takeRejection(shop.phone))?.error.code;
}

it.each([
  ['without a lock on its order', omitEntity('purchaseOrder')],
  ['without stock moves', omitEntity('stockMove')],
  ['without a payable', omitEntity('ledgerEntry')],
  ['with another cost', setFields('costEntry', {amount: 1})],
  ['with another total', setFields('goodsReceipt', {total: 1})],
])('rejects a goods receipt %s', async (_title, alterChanges) => {
  const id = await addPurchase(shop, {colour: 'Navy'});

  expect(
    await pushAltered(
      () => receiveLines(shop, id, {colour: 'Navy'}),
      alterChanges,
    ),
  ).toBe('inconsistentMutation');
});

it.each([
  ['without a lock on its source', omitEntity('salesOrder')],
  ['without stock moves', omitEntity('stockMove')],
  ['with another credit', setFields('ledgerEntry', {amount: -1})],
  ['for another party', setFields('goodsReturn', {partyId: null})],
])('rejects a return %s', async (_title, alterChanges) => {
  const source = await addSale(shop);

  expect(await pushAltered(() => addReturn(shop, source), alterChanges)).toBe(
    'inconsistentMutation',
  );
});

it('rejects a payout without a lock on its return', async () => {
  const returnId = await addReturn(shop, await addSale(shop, {paid: 1000}), {
    refundMethod: 'payout',
  });

  expect(
    await pushAltered(
      () => addPayout(shop, returnId, 400),
      omitEntity('goodsReturn'),
    ),
  ).toBe('inconsistentMutation');
});
