import {randomUUID} from 'node:crypto';
import {openWorkspace, pullPages} from '../../bench/pullPages';
import {createNodeSqliteDriver} from '../../dev/nodeSqlite';
import {MIGRATIONS} from '../../src/database/migrations/statements.generated';

function* failAfterOnePage() {
  yield {customer: [{id: randomUUID(), name: 'Wang'}]};
  throw new Error('connection lost');
}

let connection;
let expectedIndexes;

function listIndexes() {
  return connection.execute(
    "select name, sql from sqlite_schema where type = 'index' order by name",
  );
}

beforeEach(async () => {
  connection = await createNodeSqliteDriver().openConnection('');
  const workspace = await openWorkspace(connection);
  expectedIndexes = await listIndexes();
  await expect(pullPages(workspace, failAfterOnePage())).rejects.toThrow(
    'connection lost',
  );
});

describe('an interrupted restore', () => {
  it('stores its pages without the indexes', async () => {
    expect((await listIndexes()).flat()).not.toContain('customer_by_name');
  });

  it('has every index once a restarted app completes it', async () => {
    await pullPages(await openWorkspace(connection), [].values());

    expect(await listIndexes()).toEqual(expectedIndexes);
  });

  it('survives an upgrade whose migration drops an index', async () => {
    MIGRATIONS.push(['drop index customer_by_name']);
    await openWorkspace(connection).finally(() => MIGRATIONS.pop());

    expect(await listIndexes()).toEqual(
      expectedIndexes.filter(([name]) => name !== 'customer_by_name'),
    );
  });
});
