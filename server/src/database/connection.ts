import knex, {type Knex} from 'knex';
import pg from 'pg';
import {migrationSource} from '../../migrations/index.js';
import {toCamelCase, toSnakeCase} from './identifiers.js';

// Amounts are bounded below 2^53. A date stays text, because a `Date` would shift it by the process's time zone.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

function convertRowKeys(row: unknown): unknown {
  if (row?.constructor !== Object) {
    return row;
  }
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [toCamelCase(column), value]),
  );
}

/** Query-builder identifiers and result keys are camelCase; raw SQL uses the database's snake_case. */
export function connectDatabase(databaseUrl: string): Knex {
  return knex({
    client: 'pg',
    connection: {connectionString: databaseUrl},
    pool: {min: 0, max: 10},
    // Keeps bound values, which can be secrets, out of error messages and logs.
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quote) =>
      quote(identifier === '*' ? identifier : toSnakeCase(identifier)),
    postProcessResponse: result =>
      Array.isArray(result)
        ? result.map(convertRowKeys)
        : convertRowKeys(result),
  });
}

/** Safe to run from several processes at once: an advisory lock makes the others wait. */
export async function migrateDatabase(database: Knex): Promise<void> {
  await database.transaction(async transaction => {
    await transaction.raw(
      "select pg_advisory_xact_lock(hashtext('weftbook_migrations'))",
    );
    await database.migrate.latest({migrationSource});
  });
}
