export type SqlValue = string | number | null;

/** One open SQLite connection. It is never handed two statements at once. */
export type SqlConnection = {
  /** Runs one statement and gives its rows as lists of values. */
  query: (sql: string, params: SqlValue[]) => Promise<SqlValue[][]>;
  /** Runs statements that take no parameters and give no rows. */
  execute: (sql: string) => Promise<void>;
  close: () => Promise<void>;
};

export type KeyValueStore = {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
};

export type ByteReader = {
  size: number;
  /** Gives fewer bytes than asked for only at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => Promise<void>;
};

export type ByteWriter = { write: (bytes: Uint8Array) => Promise<void>; close: () => Promise<void> };

/** The app's own folder. Paths are relative to it, with "/" between their parts. */
export type Files = {
  /** Null where there is no such file. */
  open: (path: string) => Promise<ByteReader | null>;
  /** Starts an empty file, making its folders and replacing what was there. */
  create: (path: string) => Promise<ByteWriter>;
  /** Removing a file that is not there is no error. */
  remove: (path: string) => Promise<void>;
  /** The names in a folder; none where there is no such folder. */
  list: (folder: string) => Promise<string[]>;
  /** An address that an image view can load, or null where there is no such file. */
  uriOf: (path: string) => Promise<string | null>;
};

export type DocumentKind = "zip" | "csv";

/** Files that pass between the app and the rest of the phone. */
export type Documents = {
  /** Null when the user cancels. Closing the reader drops any temporary copy. */
  pick: () => Promise<(ByteReader & { name: string }) | null>;
  /** Offers one of the app's files to other apps. Whether the user kept it cannot be known. */
  share: (path: string, kind: DocumentKind) => Promise<void>;
};
