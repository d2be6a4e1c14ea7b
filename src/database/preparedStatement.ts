import {Placeholder} from 'drizzle-orm';
import type {Reader} from './transaction';

/** Stands for the value that each run of a prepared statement binds. */
export type Parameter<Value> = Placeholder<'value', Value>;

interface PreparedStatement<Result> {
  execute(values: {value: unknown}): Promise<Result>;
}

/** Builds a statement once per database. For a lookup, the query builder takes longer than SQLite does. */
export function prepareStatement<Value, Result>(
  buildStatement: (
    db: Reader['db'],
    parameter: Parameter<Value>,
  ) => {prepare(): PreparedStatement<Result>},
): (reader: Reader, value: Value) => Promise<Result> {
  const statements = new WeakMap<Reader['db'], PreparedStatement<Result>>();
  return ({db}, value) => {
    const statement =
      statements.get(db) ??
      buildStatement(db, new Placeholder('value')).prepare();
    statements.set(db, statement);
    return statement.execute({value});
  };
}
