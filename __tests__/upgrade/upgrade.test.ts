import {readFileSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {getTableName} from 'drizzle-orm';
import {createNodeSqliteDriver} from '../../dev/nodeSqlite';
import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {entityTables} from '../../src/database/entities';
import {LocalDatabase} from '../../src/database/localDatabase';
import {createWorkspace} from '../../src/services/workspace';
import {getBalanceSheet} from '../bookkeeping/balanceSheet';
import {expectCachesToEqualRebuild} from '../simulation/runRandomActions';
import {createDatabaseDirectory, readOutbox, readRows} from '../sync/support';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const FILE_NAME = 'shop.sqlite';

function openFixture(fixtureName) {
  const directory = createDatabaseDirectory();
  writeFileSync(
    path.join(directory, FILE_NAME),
    gunzipSync(readFileSync(path.join(FIXTURE_DIRECTORY, fixtureName))),
  );
  return createNodeSqliteDriver(directory).openConnection(FILE_NAME);
}

/** Returns one statement per entity table, which selects the columns that the table has now. */
async function listSelectStatements(connection) {
  const rows = await connection.execute(
    `select format('select %s from "%w" order by id', group_concat(format('"%w"', info.name)), tables.value)
     from json_each(?) tables, pragma_table_info(tables.value) info group by tables.value`,
    [JSON.stringify(Object.values(entityTables).map(getTableName))],
  );
  return rows.flat();
}

function executeAll(connection, statements) {
  return Promise.all(statements.map(sql => connection.execute(sql)));
}

function readSchema({database}) {
  return database.read(({connection}) =>
    connection.execute(
      "select sql from sqlite_schema where name not like 'sqlite%' order by name",
    ),
  );
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('opening %s', fixtureName => {
  let connection;
  let selectStatements;
  let originalRows;
  let database;
  beforeAll(async () => {
    connection = await openFixture(fixtureName);
    selectStatements = await listSelectStatements(connection);
    originalRows = await executeAll(connection, selectStatements);
    database = await LocalDatabase.open(connection);
  });
  afterAll(() => database.close());

  it('gives it the schema of a new database', async () => {
    expect(await readSchema({database})).toEqual(
      await readSchema(await createOfflineWorkspace()),
    );
  });

  it('keeps every stored value', async () => {
    expect(originalRows.flat().length).toBeGreaterThan(500);
    expect(await executeAll(connection, selectStatements)).toEqual(
      originalRows,
    );
  });

  it('keeps the unsent mutation', async () => {
    expect(await readOutbox({database}, 'pending')).toMatchObject([
      {changes: [{entity: 'ledgerEntry', fields: {cashAmount: -4500}}]},
    ]);
  });

  it('shows the figures that its release showed', async () => {
    const [shop] = await readRows({database}, 'shop');
    const session = {shopId: shop.id, role: 'owner'};
    const workspace = createWorkspace(database, session, Date.now);
    expect(await workspace.runQuery(getBalanceSheet)).toMatchSnapshot();
  });

  it('leaves caches that equal a rebuild', () =>
    expectCachesToEqualRebuild({database}));
});
