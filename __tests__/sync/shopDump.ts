// Dumps and restores one shop's rows of the server's database, which other tests are using at the same time.
import {Client} from 'pg';
import {TEST_DATABASE_URL} from '../support/phones';

const FOREIGN_KEY_ORDER = ['tenant', 'account', 'device'];

async function runQueries(operation) {
  const client = new Client(TEST_DATABASE_URL);
  await client.connect();
  try {
    return await operation(
      async (sql, values) => (await client.query(sql, values)).rows,
    );
  } finally {
    await client.end();
  }
}

/** Returns the function that restores the shop of `phone` to its current rows. */
export async function dumpShop({session: {shopId}}) {
  const jsonByTable = new Map();
  const shopTables = await runQueries(async query => {
    const rows = await query(
      "select table_name from information_schema.columns where table_schema = current_schema() and column_name = 'shop_id'",
    );
    const tables = [
      ...new Set([...FOREIGN_KEY_ORDER, ...rows.map(row => row.table_name)]),
    ];
    const dumpTable = async (table, condition) => {
      const [{json}] = await query(
        `select json_agg(dumped_row)::text as json from "${table}" dumped_row where ${condition}`,
        [shopId],
      );
      jsonByTable.set(table, json ?? '[]');
    };
    for (const table of tables) {
      await dumpTable(table, 'shop_id = $1');
    }
    await dumpTable(
      'refresh_token',
      'device_id in (select id from device where shop_id = $1)',
    );
    return tables;
  });

  return () =>
    runQueries(async query => {
      await query('begin');
      for (const table of shopTables) {
        await query(`delete from "${table}" where shop_id = $1`, [shopId]);
      }
      for (const [table, json] of jsonByTable) {
        await query(
          `insert into "${table}" select * from json_populate_recordset(null::"${table}", $1)`,
          [json],
        );
      }
      await query('commit');
    });
}
