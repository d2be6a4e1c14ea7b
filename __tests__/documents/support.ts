import {toMoney, toQuantity} from '../../dev/inputs';
import {getPrintedDocument} from '../../src/services/printing/printedDocument.service';
import {getProductStock} from '../../src/services/stock/stockLevels.service';
import {addReceipt, setUpShop} from '../purchases/support';
import {addOrder} from '../support/records';

export const SHOP_DETAILS = {
  name: '金丰布业',
  address: '柯桥东市场 3 楼',
  phone: '0575 8412 6688',
  accent: 'indigo',
};

export function queryDocument({phone}, id, options = {}) {
  return phone.runQuery(getPrintedDocument, {
    entity: 'salesOrder',
    id,
    language: 'en',
    hasPrices: true,
    ...options,
  });
}

export function mapValuesByLabel(fields) {
  return Object.fromEntries(fields.map(({label, value}) => [label, value]));
}

export function sellGoods({phone, productId, customerId}, fields = {}) {
  return addOrder(phone, {productId, customerId, ...fields});
}

/** Returns a shop that holds batch G1, of five rolls and 500.2 m. */
export async function createRollShop(workspace?, productFields = {}) {
  const shop = await setUpShop(workspace, productFields);
  await addReceipt(shop, {
    batchNumber: 'G1',
    rolls: [98.5, 102.3, 100, 97.8, 101.6],
  });
  const {batches} = await shop.phone.runQuery(getProductStock, shop.productId);
  return {
    ...shop,
    batchId: batches[0].id,
    rollIds: batches[0].rolls.map(roll => roll.id),
  };
}

/** Returns the bill for all of batch G1 at 12.80, rounded off to 6,400.00. */
export async function createRollBill(options = {}, orderFields = {}) {
  const shop = await createRollShop();
  const orderId = await sellGoods(shop, {
    quantity: 500.2,
    price: 12.8,
    discount: toMoney(2.56),
    ...orderFields,
  });
  return queryDocument(shop, orderId, options);
}

export function sellFromRoll(shop, rollId, quantity) {
  return sellGoods(shop, {
    quantity,
    line: {rolls: [{rollId, quantity: toQuantity(quantity)}]},
  });
}
