// `npm run generate:fixtures` stores the demo shop in today's formats, for the tests that upgrade it. It needs pg_dump.
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {MIGRATIONS} from '../src/database/migrations/statements.generated';
import {recordCashEntry} from '../src/services/finance/cashEntry.service';
import {getDatabaseFileName} from '../src/services/workspace';
import {seedDemoShop} from './demo';
import {DEMO_ACCOUNTS} from './demo/accounts';
import {signInPhone} from './headlessPhone';
import {toMoney} from './inputs';
import {createNodeSqliteDriver} from './nodeSqlite';
import {startTemporaryServer, stopTemporaryServer} from './serverProcess';

/** Returns the owner's database file, with one unsent mutation in its outbox. */
async function dumpPhoneDatabase(apiUrl: string): Promise<Buffer> {
  const directory = mkdtempSync(path.join(tmpdir(), 'weftbook-fixture-'));
  const phone = await signInPhone(apiUrl, DEMO_ACCOUNTS.owner, {
    sqlite: createNodeSqliteDriver(directory),
  });
  await phone.runCommand(recordCashEntry, {
    kind: 'expense',
    category: 'freight',
    amount: toMoney(45),
    paymentMethod: 'cash',
  });
  await phone.database.rewriteFile();
  await phone.database.close();
  const content = readFileSync(
    path.join(directory, getDatabaseFileName(phone.session)),
  );
  rmSync(directory, {recursive: true});
  return content;
}

/** Returns SQL without psql's backslash commands, so that any client can run it. */
function dumpServerDatabase(databaseUrl: string): string {
  return execFileSync(
    'pg_dump',
    ['--no-owner', '--rows-per-insert=1000', databaseUrl],
    {encoding: 'utf8', maxBuffer: Infinity},
  ).replace(/^\\.*$/gm, '');
}

/** Keeps an existing fixture, because it holds what a release stored. */
function addFixture(filePath: string, content: Buffer | string): void {
  if (!existsSync(filePath)) {
    writeFileSync(filePath, gzipSync(content));
    console.log(`Wrote ${filePath}`);
  }
}

async function main(): Promise<void> {
  const serverVersion = readdirSync('server/migrations').filter(fileName =>
    /^\d/.test(fileName),
  ).length;
  const server = await startTemporaryServer();
  await seedDemoShop(server.url);
  addFixture(
    `__tests__/upgrade/fixtures/version-${MIGRATIONS.length}.sqlite.gz`,
    await dumpPhoneDatabase(server.url),
  );
  addFixture(
    `server/test/fixtures/upgrade/version-${serverVersion}.sql.gz`,
    dumpServerDatabase(server.databaseUrl),
  );
  await stopTemporaryServer(server);
}

main();
