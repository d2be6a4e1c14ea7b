import type {SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';
import type {SqliteConnection} from '../platform/sqlite';
import type {EntityName} from './entities';

/** What a write changed. The queries that declare a changed topic run again. */
export type ChangeTopic = EntityName | (typeof LOCAL_TOPICS)[number];
export const LOCAL_TOPICS = ['outbox', 'auditEntry', 'localState', 'media'] as const;

/** Exclusive access to the database. */
export interface Reader {
  db: SqliteRemoteDatabase;
  connection: SqliteConnection;
}

export interface Transaction extends Reader {
  changedTopics: Set<ChangeTopic>;
}
