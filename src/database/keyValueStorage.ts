import type {Storage} from 'redux-persist';
import type {SqliteDriver} from '../platform/sqlite';

export const KEY_VALUE_FILE_NAME = 'preferences.sqlite';

/** Stores redux-persist's state in a file of its own, which is readable before anyone signs in. */
export function createKeyValueStorage(sqlite: SqliteDriver): Storage {
  const connectionPromise = sqlite
    .openConnection(KEY_VALUE_FILE_NAME)
    .then(async connection => {
      await connection.execute(
        'create table if not exists item (key text primary key, value text not null)',
      );
      return connection;
    });
  const executeSql = async (
    sql: string,
    parameters: string[],
  ): Promise<unknown[][]> => (await connectionPromise).execute(sql, parameters);
  return {
    getItem: async key =>
      (await executeSql('select value from item where key = ?', [key]))[0]?.[0],
    setItem: (key, value) =>
      executeSql('replace into item values (?, ?)', [key, value]),
    removeItem: key => executeSql('delete from item where key = ?', [key]),
  };
}
