import { LRUCache } from 'lru-cache';
import { Refusal } from '../http/Refusal';

/** Remembering a failure keeps a crowd from hammering an upstream that is down. */
const FAILURE_SECONDS = 2;

export type Fresh<Value> = { value: Value; freshUntil: number };

/** A failure keeps the value from before it, if there was one. */
export type Entry<Value> =
  | (Fresh<Value> & { failure?: undefined })
  | { value?: Value; freshUntil: number; failure: Refusal };

type LoadOne<Value> = (key: string, previous?: Value) => Promise<Fresh<Value>>;

export type SharedCache<Value> = {
  /**
   * `startLoad` is called at most once, with the keys that are neither fresh
   * nor already on their way. It returns the reader of each key's result.
   */
  getMany: (
    keys: string[],
    startLoad: (missing: string[]) => LoadOne<Value>,
  ) => Promise<Entry<Value>[]>;
  get: (key: string, load: LoadOne<Value>) => Promise<Value>;
  getIfFresh: (key: string) => Value | undefined;
};

export function valueOf<Value>(entry: Entry<Value>): Value {
  if (entry.failure) {
    throw entry.failure;
  }
  return entry.value;
}

/** A cache, bounded in bytes, whose callers share each load from the upstream. */
export function createSharedCache<Value>(options: {
  now: () => number;
  megabytes: number;
  bytesOf?: (value: Value) => number;
}): SharedCache<Value> {
  const { now, megabytes, bytesOf } = options;
  const loading = new Map<string, Promise<Entry<Value>>>();
  const entries = new LRUCache<string, Entry<Value>>({
    maxSize: megabytes * 2 ** 20,
    sizeCalculation: ({ value }) =>
      1024 + (value && bytesOf ? bytesOf(value) : 0),
  });

  function freshEntry(key: string): Entry<Value> | undefined {
    const entry = entries.get(key);
    return entry && now() < entry.freshUntil ? entry : undefined;
  }

  async function refresh(
    key: string,
    load: LoadOne<Value>,
  ): Promise<Entry<Value>> {
    const previous = entries.peek(key)?.value;
    const entry = await load(key, previous).catch((failure: unknown) => {
      if (!(failure instanceof Refusal)) {
        throw failure;
      }
      const seconds = failure.retryAfterSeconds ?? FAILURE_SECONDS;
      return { value: previous, failure, freshUntil: now() + seconds * 1000 };
    });
    entries.set(key, entry);
    return entry;
  }

  const getMany: SharedCache<Value>['getMany'] = (keys, startLoad) => {
    const known = keys.map(key => freshEntry(key) ?? loading.get(key));
    let load: LoadOne<Value> | undefined;
    return Promise.all(
      keys.map((key, index) => {
        if (known[index]) {
          return known[index];
        }
        load ??= startLoad(keys.filter((_, other) => !known[other]));
        const entry = refresh(key, load).finally(() => loading.delete(key));
        loading.set(key, entry);
        return entry;
      }),
    );
  };

  return {
    getMany,
    get: async (key, load) => valueOf((await getMany([key], () => load))[0]),
    getIfFresh(key) {
      const entry = freshEntry(key);
      return entry?.failure ? undefined : entry?.value;
    },
  };
}
