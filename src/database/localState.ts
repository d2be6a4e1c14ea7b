import {eq} from 'drizzle-orm';
import {insertRows} from './bulkInsert';
import {type Parameter, prepareStatement} from './preparedStatement';
import {localStateTable} from './schema/local';
import type {Reader, Transaction} from './transaction';

/** A JSON value that stays on this phone. */
export interface LocalValue<Value> {
  read(reader: Reader): Promise<Value>;
  write(transaction: Transaction, value: Value): Promise<void>;
}

const selectValue = prepareStatement((db, key: Parameter<string>) =>
  db.select().from(localStateTable).where(eq(localStateTable.key, key)),
);

export function defineLocalValue<Value>(
  key: string,
  defaultValue: Value,
): LocalValue<Value> {
  return {
    async read(reader) {
      const [row] = await selectValue(reader, key);
      return row ? (row.value as Value) : defaultValue;
    },
    write: (transaction, value) =>
      insertRows(transaction, localStateTable, [{key, value}], 'replace'),
  };
}
