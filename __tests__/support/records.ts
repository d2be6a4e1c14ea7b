// Creates common records through the real services. Numbers are in plain units: 50 is 50 m, and 20 is 20.00.
import {
  buildOrderInput,
  buildStockLine,
  toQuantity,
  toUnitPrice,
} from '../../dev/inputs';
import {sumQuantities} from '../../src/domain/stockAllocation';
import {createCustomer} from '../../src/services/parties/customer.service';
import {createProduct} from '../../src/services/products/product.service';
import {postSalesOrder} from '../../src/services/sales/postOrder.service';
import {getProductStock} from '../../src/services/stock/stockLevels.service';

export function addProduct(
  workspace,
  {stock = 100, listPrice = 20, cost = 12, ...fields} = {},
) {
  return workspace.runCommand(createProduct, {
    name: 'Twill',
    code: '8012',
    unit: 'm',
    listPrice: toUnitPrice(listPrice),
    cost: toUnitPrice(cost),
    openingStock: stock ? [{colour: '', quantity: toQuantity(stock)}] : [],
    ...fields,
  });
}

export function addCustomer(workspace, fields = {}) {
  return workspace.runCommand(createCustomer, {name: 'Lin', ...fields});
}

/** Posts a one-line order, and returns its id. `line` and `orderFields` are in stored units. */
export function addOrder(
  workspace,
  {productId, quantity = 50, price = 20, line = {}, ...orderFields},
) {
  const lines = [
    buildStockLine({
      productId,
      quantity: toQuantity(quantity),
      unitPrice: toUnitPrice(price),
      ...line,
    }),
  ];
  return workspace.runCommand(
    postSalesOrder,
    buildOrderInput({lines, ...orderFields}),
  );
}

export async function getStockTotal(workspace, productId) {
  const {batches} = await workspace.runQuery(getProductStock, productId);
  return sumQuantities(batches) / 1000;
}
