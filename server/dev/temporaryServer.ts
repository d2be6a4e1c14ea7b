import {loadConfig} from '../src/config.js';
import type {MailMessage} from '../src/mailer.js';
import {type RunningServer, startServer} from '../src/server.js';
import {createTemporaryDatabase, dropDatabase} from './database.js';
import {developmentEnvironment} from './environment.js';

export interface TemporaryServer extends RunningServer {
  sentMessages: MailMessage[];
}

/** Starts the real server on a free port and a temporary database, which `close` drops. */
export async function startTemporaryServer(
  environment: Record<string, string> = {},
  temporaryDatabaseUrl?: string,
): Promise<TemporaryServer> {
  const databaseUrl = temporaryDatabaseUrl ?? (await createTemporaryDatabase());
  const sentMessages: MailMessage[] = [];
  const server = await startServer(
    loadConfig({
      ...developmentEnvironment,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      LOG_LEVEL: 'error',
      ...environment,
    }),
    {
      async sendMail(message) {
        sentMessages.push(message);
      },
    },
  );
  return {
    ...server,
    sentMessages,
    async close() {
      await server.close();
      await dropDatabase(databaseUrl);
    },
  };
}
