import {Logger, type Task, parseCronItems, run} from 'graphile-worker';
import * as v from 'valibot';
import type {ServerContext} from '../context.js';
import type {Job} from './job.js';

export interface JobRunner {
  /** Resolves after `close`, or when the runner stops because it could not store a job's result for minutes. */
  stopped: Promise<void>;
  /** Waits for the running jobs. */
  close(): Promise<void>;
}

const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'info',
  debug: 'debug',
} as const;

/** An occurrence that was missed while no process ran is still queued within this period. */
const BACKFILL_PERIOD_MS = 3_600_000;

function createTask(context: ServerContext, job: Job): Task {
  return payload => job.run(context, v.parse(job.payloadSchema, payload));
}

/** Migrates graphile-worker's own schema, then runs queued and scheduled `jobs`. */
export async function startJobRunner(
  context: ServerContext,
  jobs: Job[],
): Promise<JobRunner> {
  const runner = await run({
    connectionString: context.config.DATABASE_URL,
    concurrency: 2,
    maxPoolSize: 3,
    noHandleSignals: true,
    // Omits the metadata argument, because it holds the job's payload.
    logger: new Logger(
      () => (level, message) => context.logger[LOG_LEVELS[level]](message),
    ),
    taskList: Object.fromEntries(
      jobs.map(job => [job.name, createTask(context, job)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({name, schedule, maxAttempts}) =>
        schedule
          ? {
              task: name,
              match: schedule,
              options: {maxAttempts, backfillPeriod: BACKFILL_PERIOD_MS},
            }
          : [],
      ),
    ),
    // Only a batched result is written again after a lost connection.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
  });
  let isRunning = true;
  runner.events.once('stop', () => {
    isRunning = false;
  });
  return {
    stopped: runner.promise,
    close: () => (isRunning ? runner.stop() : runner.promise),
  };
}
