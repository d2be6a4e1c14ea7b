import {del, get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import type {SqliteDriver} from '../../src/platform/sqlite';

const sqlJsPromise = initSqlJs({
  locateFile: fileName => `/preview/sqlite/${fileName}`,
});

/** SQLite in WebAssembly. Each commit resolves only after the whole file is in IndexedDB, so it survives a reload. */
export const previewSqliteDriver: SqliteDriver = {
  async openConnection(fileName) {
    const {Database} = await sqlJsPromise;
    const database = new Database(await get<Uint8Array>(fileName));
    let isInTransaction = false;
    return {
      async execute(sql, parameters) {
        const rows = database.exec(sql, parameters)[0]?.values ?? [];
        if (/^(begin|commit|rollback)$/.test(sql)) {
          isInTransaction = sql === 'begin';
        }
        if (!isInTransaction && !/^\s*(select|with)\b/i.test(sql)) {
          await set(fileName, database.export());
        }
        return rows;
      },
      close: async () => database.close(),
      async deleteFile() {
        database.close();
        await del(fileName);
      },
    };
  },
};
