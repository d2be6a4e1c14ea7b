import {open} from '@op-engineering/op-sqlite';
import type {SqliteDriver} from '../sqlite';

export const nativeSqliteDriver: SqliteDriver = {
  async openConnection(fileName) {
    const database = open({name: fileName});
    await database.execute('pragma journal_mode = wal');
    // With `normal`, a power loss could undo the last saved entry.
    await database.execute('pragma synchronous = full');
    return {
      execute: async (sql, parameters = []) =>
        (await database.executeRaw(sql, parameters)).rawRows,
      close: async () => database.close(),
      deleteFile: async () => database.delete(),
    };
  },
};
