import {rmSync} from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import type {SqliteDriver} from '../src/platform/sqlite';

/** Real SQLite for Node, with the phone's durability settings. Without a `directory`, each database is in memory. */
export function createNodeSqliteDriver(directory?: string): SqliteDriver {
  return {
    async openConnection(fileName) {
      const database = new Database(
        directory ? path.join(directory, fileName) : ':memory:',
      );
      database.pragma('journal_mode = wal');
      database.pragma('synchronous = full');
      database.pragma('temp_store = memory');
      return {
        async execute(sql, parameters = []) {
          const statement = database.prepare<unknown[], unknown[]>(sql);
          // better-sqlite3 binds every number as a real. op-sqlite binds a whole number of up to 32 bits as an integer.
          const values = parameters.map(value =>
            typeof value === 'number' &&
            Number.isInteger(value) &&
            Math.abs(value) < 2 ** 31
              ? BigInt(value)
              : value,
          );
          if (statement.reader) {
            return statement.raw().all(values);
          }
          statement.run(values);
          return [];
        },
        async close() {
          database.close();
        },
        async deleteFile() {
          database.close();
          if (!database.memory) {
            rmSync(database.name);
          }
        },
      };
    },
  };
}
