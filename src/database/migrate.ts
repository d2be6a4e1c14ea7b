import {AppError} from '../domain/errors';
import type {SqliteConnection} from '../platform/sqlite';
import {createDeferredIndexes} from './deferredIndexes';
import {MIGRATIONS} from './migrations/statements.generated';

/** Applies the migrations after `user_version`, inside the caller's transaction. Returns the schema version. */
export async function migrateSchema(
  connection: SqliteConnection,
): Promise<number> {
  const [[userVersion]] = await connection.execute('pragma user_version');
  const appliedCount = Number(userVersion);
  if (appliedCount > MIGRATIONS.length) {
    throw new AppError('appOutdated');
  }
  if (appliedCount < MIGRATIONS.length) {
    await createDeferredIndexes(connection);
    for (const statement of MIGRATIONS.slice(appliedCount).flat()) {
      await connection.execute(statement);
    }
    await connection.execute(`pragma user_version = ${MIGRATIONS.length}`);
  }
  return MIGRATIONS.length;
}
