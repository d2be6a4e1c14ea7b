import {resolve} from 'node:path';
import type {Knex} from 'knex';
import {connectDatabase, migrateDatabase} from '../database/connection.js';

/** npm runs a script in the package directory, and passes the caller's directory as INIT_CWD. */
export function resolveCallerPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Runs `operation` on the migrated database at DATABASE_URL. */
export async function runWithDatabase<Result>(
  operation: (database: Knex) => Promise<Result>,
): Promise<Result> {
  if (!process.env.DATABASE_URL) {
    throw new Error('DATABASE_URL is required');
  }
  const database = connectDatabase(process.env.DATABASE_URL);
  try {
    await migrateDatabase(database);
    return await operation(database);
  } finally {
    await database.destroy();
  }
}

/** Reports a failure of `command` as one line and exit status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    process.stderr.write(`${message || code}\n`);
    process.exitCode = 1;
  }
}
