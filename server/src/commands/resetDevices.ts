import {connectDatabase} from '../database/connection.js';
import {resetDevices} from '../services/sync/resetDevices.js';

const {DATABASE_URL} = process.env;
if (!DATABASE_URL) {
  process.stderr.write('Usage: DATABASE_URL=<url> npm run reset:devices\n');
  process.exit(1);
}

const database = connectDatabase(DATABASE_URL);
try {
  process.stdout.write(`Signed out ${await resetDevices(database)} devices\n`);
} finally {
  await database.destroy();
}
