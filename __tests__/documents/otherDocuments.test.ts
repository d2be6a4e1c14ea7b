import {saveProcessingDraft} from '../../src/services/processing/saveOrder.service';
import {
  buildDyeingInput,
  createDyeingShop,
  sendOrder,
} from '../processing/dyeingShop';
import {addPurchase, setUpShop} from '../purchases/support';
import {addReturn, addSale} from '../returns/support';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {
  createRollShop,
  mapValuesByLabel,
  queryDocument,
  sellGoods,
} from './support';

async function joinAs(owner, role) {
  await owner.syncChanges();
  const phone = await createStaffPhone(owner, role);
  await phone.syncChanges();
  return {phone};
}

it('prints a draft purchase order with its prices and a mark', async () => {
  const shop = await setUpShop();
  const orderId = await addPurchase(shop, {}, 'draft');
  expect(
    await queryDocument(shop, orderId, {entity: 'purchaseOrder'}),
  ).toMatchObject({
    title: 'Purchase order',
    statusMark: 'DRAFT',
    lines: [
      {
        title: 'Twill 8012',
        quantity: '100 m',
        unitPrice: '6.00',
        amount: '600.00',
      },
    ],
  });
});

it('prints a return with its source and its credit', async () => {
  const shop = await createRollShop();
  const returnId = await addReturn(shop, await addSale(shop));
  const {fields, totals} = await queryDocument(shop, returnId, {
    entity: 'goodsReturn',
  });
  expect(mapValuesByLabel([...fields, ...totals])).toMatchObject({
    Customer: 'Lin',
    'Returned from': 'S-A1-00001',
    'Total (CNY)': '400.00',
  });
});

it('prints the planned input of a processing draft', async () => {
  const shop = await createDyeingShop();
  const input = buildDyeingInput(shop, {feeBasis: 'perInputUnit'});
  await shop.phone.runCommand(saveProcessingDraft, input);
  expect(
    await queryDocument(shop, input.id, {entity: 'processingOrder'}),
  ).toMatchObject({
    statusMark: 'DRAFT',
    lines: [{title: 'Greige G1', quantity: '1,000 m'}],
  });
});

it("prints a processing order's terms on a plant manager's phone", async () => {
  const shop = await createDyeingShop(await createOwnerPhone());
  const orderId = await sendOrder(shop);
  const {fields} = await queryDocument(
    await joinAs(shop.phone, 'plant'),
    orderId,
    {entity: 'processingOrder'},
  );
  expect(mapValuesByLabel(fields)).toMatchObject({
    Processor: 'Dyer',
    'Expected output': '950 m',
    'Processing fee': 'CNY 2.50/m received',
  });
});

it("prints the same bill on a salesperson's phone as on the owner's", async () => {
  const shop = await createRollShop(await createOwnerPhone());
  await sellGoods(shop);
  const orderId = await sellGoods(shop, {paidAmount: 30_000});
  expect(
    await queryDocument(await joinAs(shop.phone, 'sales'), orderId),
  ).toEqual(await queryDocument(shop, orderId));
});

it.each([
  ['sales', 'purchaseOrder'],
  ['sales', 'processingOrder'],
  ['plant', 'salesOrder'],
])('refuses the %s role a %s', async (role, entity) => {
  const staff = await joinAs(await createOwnerPhone(), role);
  await expect(queryDocument(staff, 'any-id', {entity})).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it.each([
  ['purchaseOrder', createRollShop, shop => addPurchase(shop)],
  ['processingOrder', createDyeingShop, shop => sendOrder(shop)],
  [
    'goodsReturn',
    createRollShop,
    async shop => addReturn(shop, await addSale(shop)),
  ],
])(
  'leaves every amount off a %s without prices',
  async (entity, createShop, addDocument) => {
    const shop = await createShop();
    const printedDocument = await queryDocument(shop, await addDocument(shop), {
      entity,
      hasPrices: false,
    });
    expect(JSON.stringify(printedDocument)).not.toMatch(/\d\.\d\d|CNY/);
  },
);
