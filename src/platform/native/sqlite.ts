import {open} from '@op-engineering/op-sqlite';
import type {SqliteDriver} from '../sqlite';

export const nativeSqliteDriver: SqliteDriver = {
  async openConnection(fileName) {
    const database = open({name: fileName});
    await database.execute('pragma journal_mode = wal');
    // With `normal`, a power loss could undo the last saved entry.
    await database.execute('pragma synchronous = full');
    // Up to Android 12, SQLite finds no directory for temporary files, so a large sort or insert would fail.
    await database.execute('pragma temp_store = memory');
    // When Android recreates the activity, the previous connection may still be writing.
    await database.execute('pragma busy_timeout = 5000');
    return {
      execute: async (sql, parameters = []) =>
        (await database.executeRaw(sql, parameters)).rawRows,
      close: async () => database.close(),
      deleteFile: async () => database.delete(),
    };
  },
};
