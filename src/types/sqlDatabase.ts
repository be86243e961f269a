export type SqlValue = string | number | null;

/** Exactly one statement, with positional parameters. */
export type SqlCommand = { sql: string; params?: SqlValue[] };

/** Both methods reject with an error that contains SQLite's own message. */
export interface SqlDatabase {
  executeQuery<Row>(command: SqlCommand): Promise<Row[]>;
  /** Runs one or more commands in one transaction. */
  executeBatch(commands: SqlCommand[]): Promise<void>;
}
