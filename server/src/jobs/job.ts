import type {Knex} from 'knex';
import type * as v from 'valibot';
import type {ServerContext} from '../context.js';

/** A background task. It runs at least once, so `run` must be safe to repeat. */
export interface Job<Payload = unknown> {
  name: string;
  /** The payload is stored as plain text, so it must hold no secret. A scheduled job uses `v.object({})`. */
  payloadSchema: v.GenericSchema<unknown, Payload>;
  /** A cron expression in UTC. One server process runs each occurrence. */
  schedule?: string;
  /** A `run` that throws is retried with exponential backoff, up to this many attempts in total. */
  maxAttempts: number;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

/** When `database` is a transaction, the job is queued only if it commits. */
export async function enqueueJob<Payload>(
  database: Knex,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await database.raw(
    'select from graphile_worker.add_job(?, ?, max_attempts => ?)',
    [job.name, JSON.stringify(payload), job.maxAttempts],
  );
}
