export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement. Each returned row is an array of its column values. */
  execute(sql: string, parameters?: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
  /** Closes the connection and deletes its file. */
  deleteFile(): Promise<void>;
}

export interface SqliteDriver {
  openConnection(fileName: string): Promise<SqliteConnection>;
}
