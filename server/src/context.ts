import type {Knex} from 'knex';
import type {Logger} from 'pino';
import type {Config} from './config.js';
import type {Mailer} from './mailer.js';
import type {Notifier} from './notifier.js';
import type {WorkerPools} from './workerPools.js';

/** The dependencies that controllers pass to services. */
export interface ServerContext {
  config: Config;
  database: Knex;
  logger: Logger;
  /** Null when the operator has configured no SMTP server. */
  mailer: Mailer | null;
  notifier: Notifier;
  workers: WorkerPools;
}

/** The dependencies of a service that can run in its caller's transaction. */
export type DatabaseContext = Pick<ServerContext, 'config' | 'database'>;
