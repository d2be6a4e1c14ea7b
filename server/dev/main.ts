import {loadConfig} from '../src/config.js';
import type {Mailer} from '../src/mailer.js';
import {closeOnSignal, startServer} from '../src/server.js';
import {createDatabaseIfMissing} from './database.js';
import {developmentEnvironment} from './environment.js';
import {seedSamplePrices} from './samplePrices.js';

const printingMailer: Mailer = {
  async sendMail({to, subject, text}) {
    console.log(`E-mail to ${to}: ${subject}\n${text}`);
  },
};

const config = loadConfig({
  ...developmentEnvironment,
  LOG_LEVEL: 'warn',
  ...process.env,
});

try {
  await createDatabaseIfMissing(config.DATABASE_URL);
} catch (error) {
  const {message, code} = error as NodeJS.ErrnoException;
  console.error(
    `Cannot use PostgreSQL at ${new URL(config.DATABASE_URL).host} (${message || code}): start it, and set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/weftbook`,
  );
  process.exit(1);
}

const server = await startServer(config, printingMailer);
closeOnSignal(server);
await seedSamplePrices(server.context.database);
process.send?.({url: server.url});
