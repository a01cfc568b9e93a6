/** The most keys that one batch call may carry; SQLite binds one variable per key. */
export const MAX_BATCH_SIZE = 900;

/** A key-value database. Each call is atomic, but concurrent calls are not ordered. */
export interface Storage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}
