import type { KeyValueStore } from '@/lib/key-value';

/** A device's storage. Each step of each call waits its turn in `steps`, so a kill can fall between any two. */
export class Disk {
  readonly pairs = new Map<string, string>();
  isFull = false;

  /** IndexedDB writes several pairs as one; an iPhone writes them one by one. */
  constructor(private readonly isAtomic: boolean) {}

  connect(steps: (() => void)[]): KeyValueStore {
    const { pairs } = this;
    const step = async <Result>(work: () => Result) =>
      new Promise<Result>((resolve, reject) =>
        steps.push(() => {
          try {
            resolve(work());
          } catch (error) {
            reject(error);
          }
        }),
      );
    const stepThrough = async <Part>(parts: Part[], work: (part: Part) => unknown) => {
      for (const group of this.isAtomic ? [parts] : parts.map((part) => [part]))
        await step(() => group.forEach(work));
    };
    const keysUnder = (prefix: string) => [...pairs.keys()].filter((key) => key.startsWith(prefix)).sort();
    const remove = (keys: string[]) => stepThrough(keys, (key) => pairs.delete(key));
    return {
      get: (key) => step(() => pairs.get(key) ?? null),
      getAll: (prefix) => step(() => keysUnder(prefix).map((key) => [key, pairs.get(key)!])),
      set: (given) =>
        stepThrough(given, ([key, value]) => {
          if (this.isFull) throw new Error('The disk is full');
          pairs.set(key, value);
        }),
      remove,
      removeAll: (prefix) => remove(keysUnder(prefix)),
    };
  }
}
