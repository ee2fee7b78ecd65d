import type {AxiosAdapter} from 'axios';

export type SqlValue = string | number | null;

/** One SQLite connection. */
export type Database = {
  run(sql: string, params: SqlValue[]): Promise<unknown[]>;
  /** Closes the database and removes its files. */
  destroy(): Promise<void>;
};

/** The app's private folder of photos. A file is either whole or absent. */
export type PhotoFolder = {
  /** Copies a temporary file in. */
  copyIn(name: string, temporaryUri: string): Promise<void>;
  write(name: string, content: Blob): Promise<void>;
  uriOf(name: string): Promise<string | null>;
  /** Does nothing when the file is absent. */
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
  removeTemporary(uri: string): Promise<void>;
  /** The file at any URI, as a value that `FormData` can send. */
  formPart(uri: string, mimeType: string): Promise<Blob>;
};

export type Setting = {
  read(): Promise<string | null>;
  write(value: string | null): Promise<void>;
};

export type ConnectionWatcher = {
  onOnline(online: boolean): void;
  onForeground(): void;
};

/** All that the services need from a phone, a browser or a test. */
export type Platform = {
  /** Calls `onWait` when it must wait for another tab to close. */
  openDatabase(onWait: () => void): Promise<Database>;
  photos: PhotoFolder;
  secret: Setting;
  serverAddress: Setting;
  watchConnection(watcher: ConnectionWatcher): () => void;
  newId(): string;
  now(): Date;
  /** Starts a timer and returns what cancels it. */
  after(milliseconds: number, task: () => void): () => void;
  transport?: AxiosAdapter;
};
