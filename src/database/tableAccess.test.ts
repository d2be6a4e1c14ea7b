import {
  addCustomer,
  addOrder,
  addProduct,
} from '../../__tests__/support/records';
import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {getProductStock} from '../services/stock/stockLevels.service';

it('reports the tables that a query joined', async () => {
  const workspace = await createOfflineWorkspace();
  const onSettled = jest.fn();
  await workspace.runQuery(
    getProductStock,
    await addProduct(workspace),
    onSettled,
  );
  expect(onSettled).toHaveBeenCalledWith(
    expect.arrayContaining(['product', 'batch_stock', 'batch']),
  );
});

it('reports the tables that a failed query read', async () => {
  const workspace = await createOfflineWorkspace();
  const onSettled = jest.fn();
  await workspace
    .runQuery(getProductStock, 'absent', onSettled)
    .catch(() => {});
  expect(onSettled).toHaveBeenCalledWith(expect.arrayContaining(['product']));
});

it('reports the records and the caches that a command wrote', async () => {
  const workspace = await createOfflineWorkspace();
  const order = {
    productId: await addProduct(workspace),
    customerId: await addCustomer(workspace),
  };
  const onCommit = jest.fn();
  workspace.database.subscribe(onCommit);
  await addOrder(workspace, order);
  expect(onCommit).toHaveBeenCalledWith(
    expect.arrayContaining([
      'sales_order',
      'batch_stock',
      'party_balance',
      'outbox',
    ]),
  );
});
