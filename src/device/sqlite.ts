export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows, keyed by column name. */
  all: <Row>(sql: string, params?: readonly SqlValue[]) => Promise<Row[]>;
  /** Runs one statement that returns no rows. */
  run: (sql: string, params?: readonly SqlValue[]) => Promise<void>;
  close: () => Promise<void>;
}

/** SQLCipher database files in the app's private directory. */
export interface Sqlite {
  /** Creates the file if it is missing. Rejects when the 64-digit `hexKey` does not decrypt it. */
  openFile: (fileName: string, hexKey: string) => Promise<SqlConnection>;
  hasFile: (fileName: string) => Promise<boolean>;
  /** The file must be closed. */
  renameFile: (fileName: string, newFileName: string) => Promise<void>;
  /** The file must be closed. A missing file is no error. */
  deleteFile: (fileName: string) => Promise<void>;
}
