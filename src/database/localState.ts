import {eq} from 'drizzle-orm';
import {localStateTable} from './schema/local';
import type {Reader, Transaction} from './transaction';

/** A JSON value that stays on this phone. */
export interface LocalValue<Value> {
  read(reader: Reader): Promise<Value>;
  write(transaction: Transaction, value: Value): Promise<void>;
}

export function defineLocalValue<Value>(
  key: string,
  defaultValue: Value,
): LocalValue<Value> {
  return {
    async read({db}) {
      const row = await db
        .select()
        .from(localStateTable)
        .where(eq(localStateTable.key, key))
        .get();
      return row ? (row.value as Value) : defaultValue;
    },
    async write({db}, value) {
      await db
        .insert(localStateTable)
        .values({key, value})
        .onConflictDoUpdate({target: localStateTable.key, set: {value}});
    },
  };
}
