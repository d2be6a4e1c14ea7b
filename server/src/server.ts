import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {pino} from 'pino';
import {createApp} from './app.js';
import type {Config} from './config.js';
import type {ServerContext} from './context.js';
import {connectDatabase, migrateDatabase} from './database/connection.js';
import {jobs} from './jobs/index.js';
import {startJobRunner} from './jobs/runner.js';
import type {Mailer} from './mailer.js';
import {createNotifier} from './notifier.js';
import {WorkerPools} from './workerPools.js';

export interface RunningServer {
  url: string;
  context: ServerContext;
  jobRunnerStopped: Promise<void>;
  close(): Promise<void>;
}

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Migrates the database, then listens. */
export async function startServer(
  config: Config,
  mailer: Mailer | null,
): Promise<RunningServer> {
  const logger = pino({
    level: config.LOG_LEVEL,
    // A PostgreSQL error can carry row values and its client's connection settings.
    redact: {paths: ['err.detail', 'err.where', 'err.client'], remove: true},
  });
  const database = connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);

  const notifier = createNotifier({config, database, logger});
  const workers = new WorkerPools(error =>
    logger.error({err: error}, 'worker thread failed'),
  );
  const context: ServerContext = {
    config,
    database,
    logger,
    mailer,
    notifier,
    workers,
  };
  const jobRunner = await startJobRunner(context, jobs);
  const httpServer = createServer(createApp(context));
  // Longer than a proxy's idle timeout, so that no request is sent on a connection that is being closed.
  httpServer.keepAliveTimeout = 620_000;
  notifier.attach(httpServer);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const url = `http://${config.HOST}:${(httpServer.address() as AddressInfo).port}`;
  logger.info({url}, 'server is listening');

  return {
    url,
    context,
    jobRunnerStopped: jobRunner.stopped,
    async close() {
      const shutdownTimer = setTimeout(
        () => httpServer.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await notifier.close();
      clearTimeout(shutdownTimer);
      await jobRunner.close();
      await workers.close();
      await database.destroy();
    },
  };
}

/** Also exits, with status 1, when the job runner stops by itself, so that the supervisor restarts the process. */
export function closeOnSignal(server: RunningServer): void {
  void Promise.race([
    once(process, 'SIGINT').then(() => 0),
    once(process, 'SIGTERM').then(() => 0),
    server.jobRunnerStopped.then(() => 1),
  ]).then(async exitCode => {
    server.context.logger.info({exitCode}, 'server is shutting down');
    await server.close();
    process.exit(exitCode);
  });
}
