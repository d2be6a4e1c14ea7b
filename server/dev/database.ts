import {randomUUID} from 'node:crypto';
import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://weftbook:weftbook@localhost:5432/weftbook';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

async function runMaintenanceQuery(
  databaseUrl: string,
  sql: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 15_000,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const {rowCount} = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  }
}

/** Creates an empty database with a random name, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    DEVELOPMENT_DATABASE_URL,
    `weftbook_test_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${name}`);
}
