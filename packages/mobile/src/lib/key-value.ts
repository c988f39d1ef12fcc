export type Pair = [key: string, value: string];

/** The device's storage. A value must stay under 2 MB, or Android cannot read it back. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  /** Every pair whose key starts with `prefix`, in key order. */
  getAll(prefix: string): Promise<Pair[]>;
  /** Only each single pair is atomic on every platform. */
  set(pairs: Pair[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  removeAll(prefix: string): Promise<void>;
}
