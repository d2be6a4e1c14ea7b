import type {SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';
import type {SqliteConnection} from '../platform/sqlite';

/** Exclusive access to the database. */
export interface Reader {
  db: SqliteRemoteDatabase;
  connection: SqliteConnection;
  /** The SQL that has run since the access began. */
  executedStatements: Set<string>;
}

/** Exclusive access inside a transaction. */
export interface Transaction extends Reader {
  isWritable: true;
}
