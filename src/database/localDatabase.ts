import {Mutex} from 'async-mutex';
import {drizzle} from 'drizzle-orm/sqlite-proxy';
import type {SqliteConnection} from '../platform/sqlite';
import {installCaches} from './caches';
import {migrateSchema} from './migrate';
import type {ChangeTopic, Reader, Transaction} from './transaction';

type ChangeListener = (topics: ChangeTopic[]) => void;

/** One user's copy of one shop. It has one connection, so reads and transactions run one at a time. */
export class LocalDatabase {
  private readonly reader: Reader;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();

  private constructor(connection: SqliteConnection) {
    const db = drizzle(
      async (sql, parameters, method) => {
        const rows = await connection.execute(sql, parameters);
        return {rows: method === 'get' ? rows[0] : rows};
      },
      {casing: 'snake_case'},
    );
    this.reader = {db, connection};
  }

  static async open(connection: SqliteConnection): Promise<LocalDatabase> {
    const database = new LocalDatabase(connection);
    await database.write(async transaction => {
      await installCaches(transaction, await migrateSchema(connection));
    });
    return database;
  }

  read<Result>(operation: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => operation(this.reader));
  }

  /** Runs `operation` in a transaction, and notifies the listeners once it has committed. */
  async write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const changedTopics = new Set<ChangeTopic>();
    const result = await this.read(reader => reader.db.transaction(() => operation({...reader, changedTopics})));
    if (changedTopics.size > 0) {
      this.listeners.forEach(listener => listener([...changedTopics]));
    }
    return result;
  }

  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.read(({connection}) => connection.close());
  }
}
