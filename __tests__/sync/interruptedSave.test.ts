import {createNodeSqliteDriver} from '../../dev/nodeSqlite';
import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {LocalDatabase} from '../../src/database/localDatabase';
import {
  createWorkspace,
  getDatabaseFileName,
} from '../../src/services/workspace';
import {addCustomer, addOrder, addProduct} from '../support/records';
import {createDatabaseDirectory} from './support';

/** After `failAfter`, runs `statementCount` statements and then none, not even a rollback. */
function createFailingConnection(connection) {
  let remainingCount = Infinity;
  return {
    ...connection,
    failAfter(statementCount) {
      remainingCount = statementCount;
    },
    execute(sql, parameters) {
      if (remainingCount-- <= 0) {
        throw new Error('the process was killed');
      }
      return connection.execute(sql, parameters);
    },
  };
}

async function dumpTables(sqlite, fileName) {
  const connection = await sqlite.openConnection(fileName);
  const tables = {};
  for (const [name] of await connection.execute(
    "select name from sqlite_schema where type = 'table'",
  )) {
    tables[name] = await connection.execute(`select * from "${name}"`);
  }
  await connection.close();
  return tables;
}

it('leaves no part of a part-paid order when the app is killed at any statement of its save', async () => {
  const sqlite = createNodeSqliteDriver(createDatabaseDirectory());
  const workspace = await createOfflineWorkspace({sqlite});
  const order = {
    productId: await addProduct(workspace),
    customerId: await addCustomer(workspace),
    paidAmount: 300_00,
  };
  await workspace.database.close();
  const fileName = getDatabaseFileName(workspace.session);
  const initialTables = await dumpTables(sqlite, fileName);

  const saveOrder = async statementCount => {
    const connection = createFailingConnection(
      await sqlite.openConnection(fileName),
    );
    const database = await LocalDatabase.open(connection);
    connection.failAfter(statementCount);
    const [result] = await Promise.allSettled([
      addOrder(createWorkspace(database, workspace.session, Date.now), order),
    ]);
    await connection.close();
    return result.status === 'fulfilled';
  };
  let statementCount = 0;
  while (!(await saveOrder(statementCount))) {
    expect(await dumpTables(sqlite, fileName)).toEqual(initialTables);
    statementCount++;
  }

  const tables = await dumpTables(sqlite, fileName);
  expect(statementCount).toBeGreaterThan(10);
  expect([tables.sales_order.length, tables.ledger_entry.length]).toEqual([
    1, 2,
  ]);
});
