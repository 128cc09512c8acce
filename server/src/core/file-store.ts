import type { Database, Transaction } from './db/database';

/** Stores the bytes of each row of `files`. Writes join `tx`, so bytes and row commit together. */
export interface FileStore {
  write: (tx: Transaction, fileId: string, content: Buffer) => Promise<void>;
  read: (db: Database, fileId: string) => Promise<Buffer | null>;
  remove: (tx: Transaction, fileIds: string[]) => Promise<void>;
}
