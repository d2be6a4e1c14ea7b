import type {SQLiteColumn, SQLiteTable} from 'drizzle-orm/sqlite-core';
import type {Transaction} from '../transaction';

/** Derived rows that are recomputed, a key at a time, whenever one of their source rows changes. */
export interface CacheDefinition {
  name: string;
  /** Increase it when `refresh` computes something else, so that installed apps rebuild the cache. */
  revision: number;
  tables: SQLiteTable[];
  /** Writing a row of a column's table marks the value in that column as a stale key. */
  keyColumns: SQLiteColumn[];
  /** Replaces the derived rows of `keys`. It may read the caches that are registered before it. */
  refresh(transaction: Transaction, keys: string[]): Promise<void>;
}
