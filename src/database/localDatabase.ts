import {Mutex} from 'async-mutex';
import {drizzle} from 'drizzle-orm/sqlite-proxy';
import type {SqliteConnection} from '../platform/sqlite';
import {installCaches} from './caches';
import {migrateSchema} from './migrate';
import {listWrittenTables} from './tableAccess';
import type {Reader, Transaction} from './transaction';

type CommitListener = (writtenTables: string[]) => void;

/** A page cache of up to 32 MB instead of 2 MB, and a checkpoint after 16 MB of log instead of 4 MB. */
export const CONNECTION_PRAGMAS = [
  'pragma cache_size = -32000',
  'pragma wal_autocheckpoint = 4000',
];

function createReader(driverConnection: SqliteConnection): Reader {
  const executedStatements = new Set<string>();
  const connection: SqliteConnection = {
    ...driverConnection,
    execute(sql, parameters) {
      executedStatements.add(sql);
      return driverConnection.execute(sql, parameters);
    },
  };
  const db = drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.execute(sql, parameters);
      return {rows: method === 'get' ? rows[0] : rows};
    },
    // The driver reads `casing` only from its third parameter.
    undefined,
    {casing: 'snake_case'},
  );
  return {db, connection, executedStatements};
}

/** One user's copy of one shop. It has one connection, so reads and transactions run one at a time. */
export class LocalDatabase {
  private readonly reader: Reader;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<CommitListener>();

  private constructor(connection: SqliteConnection) {
    this.reader = createReader(connection);
  }

  static async open(connection: SqliteConnection): Promise<LocalDatabase> {
    for (const pragma of CONNECTION_PRAGMAS) {
      await connection.execute(pragma);
    }
    const database = new LocalDatabase(connection);
    await database.write(async transaction => {
      await installCaches(transaction, await migrateSchema(connection));
    });
    return database;
  }

  read<Result>(
    operation: (reader: Reader) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(() => {
      this.reader.executedStatements.clear();
      return operation(this.reader);
    });
  }

  /** Runs `operation` in a transaction, and notifies the listeners once it has committed. */
  write<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.read(async reader => {
      const result = await reader.db.transaction(() =>
        operation({...reader, isWritable: true}),
      );
      const writtenTables = listWrittenTables(reader.executedStatements);
      this.listeners.forEach(listener => listener(writtenTables));
      return result;
    });
  }

  /** Rebuilds the file and empties its write-ahead log, so that no byte of a deleted row remains in either. */
  rewriteFile(): Promise<void> {
    return this.read(async ({connection}) => {
      await connection.execute('vacuum');
      await connection.execute('pragma wal_checkpoint(truncate)');
    });
  }

  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: CommitListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.read(({connection}) => connection.close());
  }
}
