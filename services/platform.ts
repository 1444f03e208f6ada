/** The lowest adapters. `services/device/` implements them for the phone. */

/** Synchronous random access to a file. */
export interface ByteSource {
  readonly byteLength: number;
  /** Returns exactly `length` bytes. Throws if the range exceeds `byteLength`. */
  readRange(offset: number, length: number): Uint8Array;
}

export interface OpenFile extends ByteSource {
  close(): void;
}

export interface FileWriter {
  append(bytes: Uint8Array): void;
  close(): void;
}

/** A file outside the app, from the picker or from another app. */
export interface ExternalFile {
  uri: string;
  /** The display name, not percent-encoded. */
  name: string;
  sizeBytes: number | null;
}

export interface FileEntry {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/**
 * One app-private directory. A name is "file" or "subdirectory/file", and each part may contain
 * any character except "/". A subdirectory is created and removed with its file.
 */
export interface FileDirectory {
  /** Copies `file` into the directory. The user's original is never moved or changed. */
  importFile(file: ExternalFile, name: string): Promise<void>;
  /** Creates or truncates the file. */
  createFile(name: string): Promise<FileWriter>;
  /** Rejects if the file does not exist. */
  openFile(name: string): Promise<OpenFile>;
  listFiles(): Promise<FileEntry[]>;
  /** Succeeds if the file does not exist. */
  deleteFile(name: string): Promise<void>;
  getFileUri(name: string): string;
}

export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize their own transactions. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, keyed by column name. */
  query(sql: string, parameters?: readonly SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickPdf(): Promise<ExternalFile | null>;
}

export interface FileSharer {
  /** Opens the share sheet. Resolves when it closes, whether the user shared or cancelled. */
  shareFile(file: { uri: string; mimeType: 'application/pdf' | 'text/csv' }): Promise<void>;
}

/** PDFs that other apps open with this one. */
export interface IncomingFileSource {
  /** Delivers the file that launched the app, once, and each later one. Returns `unsubscribe`. */
  subscribe(listener: (file: ExternalFile) => void): () => void;
}

/** Returns the TrueType data of the bundled Unicode font. */
export type ReportFontLoader = () => Promise<Uint8Array>;
