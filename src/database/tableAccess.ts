// A query runs again when a commit writes a table that it read. Both lists come from the executed SQL, so neither can be forgotten.
import {removeDuplicates} from '../utils/collections';

const READ_PATTERN = /\b(?:from|join)\s+"?(\w+)/gi;
const WRITE_PATTERN = /\b(?:into|update|delete\s+from)\s+"?(\w+)/gi;

function listTableNames(statements: Set<string>, pattern: RegExp): string[] {
  return removeDuplicates(
    [...statements].flatMap(statement =>
      [...statement.matchAll(pattern)].map(match => match[1]),
    ),
  );
}

export function listReadTables(statements: Set<string>): string[] {
  return listTableNames(statements, READ_PATTERN);
}

export function listWrittenTables(statements: Set<string>): string[] {
  return listTableNames(statements, WRITE_PATTERN);
}
