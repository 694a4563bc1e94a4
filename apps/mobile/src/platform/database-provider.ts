export type SqlValue = string | number | null;

export interface SqlStatement {
  /** One statement, with `?` placeholders. */
  sql: string;
  parameters?: SqlValue[];
}

/** A SQLite connection. Operations run one at a time, in call order. */
export interface LocalDatabase {
  queryRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  /** Applies all of `statements` or none. */
  runTransaction: (statements: SqlStatement[]) => Promise<void>;
}

export interface DatabaseProvider {
  /** Opens the app's database, creating an empty one if it was deleted or the OS purged it. */
  openDatabase: () => Promise<LocalDatabase>;
  /** Deletes the database, if any. Every later operation on an earlier connection rejects. */
  deleteDatabase: () => Promise<void>;
}
