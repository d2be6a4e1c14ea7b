import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {connectDatabase, migrateDatabase} from '../database/connection.js';
import {parsePriceCsv} from '../services/priceIndex/parsePriceCsv.js';
import {savePricePoints} from '../services/priceIndex/priceIndex.service.js';

const USAGE =
  'Usage: DATABASE_URL=<url> npm run import:prices -- <csv> --source <publisher>';

async function importPrices(): Promise<void> {
  const {values, positionals} = parseArgs({
    options: {source: {type: 'string'}},
    allowPositionals: true,
  });
  const [csvPath] = positionals;
  // npm runs a script in the package directory, and passes the caller's directory as INIT_CWD.
  const {DATABASE_URL, INIT_CWD = '.'} = process.env;
  if (!csvPath || positionals.length > 1 || !values.source || !DATABASE_URL) {
    throw new Error(USAGE);
  }
  const points = parsePriceCsv(
    await readFile(resolve(INIT_CWD, csvPath)),
    values.source,
  );
  const database = connectDatabase(DATABASE_URL);
  try {
    await migrateDatabase(database);
    await savePricePoints(database, 'imported', points);
  } finally {
    await database.destroy();
  }
  process.stdout.write(`Imported ${points.length} prices\n`);
}

try {
  await importPrices();
} catch (error) {
  const {message, code} = error as NodeJS.ErrnoException;
  process.stderr.write(`${message || code}\n`);
  process.exitCode = 1;
}
