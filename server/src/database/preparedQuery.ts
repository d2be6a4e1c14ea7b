import type {Knex} from 'knex';

/** Bounds the memory of each connection, because a push has one statement per combination of entities. */
const MAX_STATEMENT_COUNT = 100;

const statementNamesBySql = new Map<string, string>();

function getStatementName(sql: string): string | undefined {
  if (
    !statementNamesBySql.has(sql) &&
    statementNamesBySql.size < MAX_STATEMENT_COUNT
  ) {
    statementNamesBySql.set(sql, `statement_${statementNamesBySql.size}`);
  }
  return statementNamesBySql.get(sql);
}

/** Returns the rows of `sql`. With `reusesPlan` the statement is named, so that each connection keeps its plan. */
export async function runPreparedQuery<Row>(
  database: Knex,
  sql: string,
  bindings: Knex.RawBinding[] | Knex.ValueDict,
  {reusesPlan = true} = {},
): Promise<Row[]> {
  const name = reusesPlan ? getStatementName(sql) : undefined;
  const {rows} = await database
    .raw<{rows: Row[]}>(sql, bindings)
    .options({name});
  return rows;
}
