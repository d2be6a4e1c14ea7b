import {parseArgs} from 'node:util';
import {finishDatabaseRestore} from '../services/databaseRestore.js';
import {runCommand, runWithDatabase} from './command.js';

await runCommand(async () => {
  // Rejects any argument, so that `--help` signs nobody out.
  parseArgs({});
  const {deviceCount, shopCount} = await runWithDatabase(database =>
    finishDatabaseRestore(database, new Date()),
  );
  process.stdout.write(
    `Devices signed out: ${deviceCount}. Shops with a new range of device codes: ${shopCount}\n`,
  );
});
