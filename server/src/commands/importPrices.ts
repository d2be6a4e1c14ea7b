import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {parsePriceCsv} from '../services/priceIndex/parsePriceCsv.js';
import {savePricePoints} from '../services/priceIndex/priceIndex.service.js';
import {resolveCallerPath, runCommand, runWithDatabase} from './command.js';

const USAGE =
  'Usage: DATABASE_URL=<url> npm run import:prices -- <csv> --source <publisher>';

await runCommand(async () => {
  const {values, positionals} = parseArgs({
    options: {source: {type: 'string'}},
    allowPositionals: true,
  });
  const [csvPath] = positionals;
  if (!csvPath || positionals.length > 1 || !values.source) {
    throw new Error(USAGE);
  }
  const points = parsePriceCsv(
    await readFile(resolveCallerPath(csvPath)),
    values.source,
  );
  await runWithDatabase(database =>
    savePricePoints(database, 'imported', points),
  );
  process.stdout.write(`Imported ${points.length} prices\n`);
});
