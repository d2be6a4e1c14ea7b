import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import pg from 'pg';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {createTemporaryDatabase} from '../dev/database.js';
import {startTemporaryServer} from '../dev/temporaryServer.js';
import {toSnakeCase} from '../src/database/identifiers.js';
import {ENTITY_NAMES} from '../src/schemas/entities/index.js';
import {createClient, postLogin, useTestServer} from './support/testServer.js';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures/upgrade');
const FIXTURE_OWNER = {login: 'owner@example.com', password: 'weftbook-demo'};
const TABLE_NAMES = [
  ...ENTITY_NAMES.map(toSnakeCase),
  'account',
  'media',
  'mutation',
];

async function runQuery(databaseUrl, sql, values?) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

async function readRowsByTable(databaseUrl) {
  const tables = await runQuery(
    databaseUrl,
    'select tablename from pg_tables where tablename = any($1)',
    [TABLE_NAMES],
  );
  const rowsByTable = {};
  for (const {tablename} of tables) {
    rowsByTable[tablename] = await runQuery(
      databaseUrl,
      `select * from "${tablename}" order by 1, 2`,
    );
  }
  return rowsByTable;
}

function readColumns({context}) {
  return runQuery(
    context.config.DATABASE_URL,
    `select table_name, column_name, data_type, is_nullable from information_schema.columns
     where table_schema = 'public' order by 1, 2`,
  );
}

const newServer = useTestServer();

describe.each(readdirSync(FIXTURE_DIRECTORY))('starting on %s', fixtureName => {
  let databaseUrl;
  let originalRows;
  let server;
  beforeAll(async () => {
    const dump = readFileSync(path.join(FIXTURE_DIRECTORY, fixtureName));
    databaseUrl = await createTemporaryDatabase();
    await runQuery(databaseUrl, gunzipSync(dump).toString());
    originalRows = await readRowsByTable(databaseUrl);
    server = await startTemporaryServer({}, databaseUrl);
  });
  afterAll(() => server.close());

  it('gives it the columns of a new database', async () => {
    expect(await readColumns(server)).toEqual(await readColumns(newServer));
  });

  it('keeps every stored value', async () => {
    expect(await readRowsByTable(databaseUrl)).toMatchObject(originalRows);
  });

  it('lets the owner sign in and pull the ledger', async () => {
    const {login, password} = FIXTURE_OWNER;
    const {body: tokens} = await postLogin(server, login, password).expect(200);
    const {records} = await createClient(server, tokens).pull();
    expect(records.ledgerEntry).toHaveLength(originalRows.ledger_entry.length);
  });
});
