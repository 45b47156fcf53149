import {clear, del, entries, keys, set} from 'idb-keyval';

// The fakes live in memory. These keep what they hold across reloads.

type Mirror = {
  set: (key: string, value: string) => void;
  delete: (key: string) => void;
};

class MirroredMap extends Map<string, string> {
  private readonly mirror: Mirror;

  constructor(kept: [string, string][], mirror: Mirror) {
    super();
    this.mirror = mirror;
    kept.forEach(([key, value]) => super.set(key, value));
  }

  set(key: string, value: string): this {
    this.mirror.set(key, value);
    return super.set(key, value);
  }

  delete(key: string): boolean {
    this.mirror.delete(key);
    return super.delete(key);
  }
}

/** Written at once, as a phone's storage is. */
export const mapInLocalStorage = (name: string): Map<string, string> => {
  const prefix = `${name}:`;
  const kept = Object.entries<string>(localStorage)
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, value]): [string, string] => [key.slice(prefix.length), value]);
  return new MirroredMap(kept, {
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: key => localStorage.removeItem(prefix + key),
  });
};

/** For files, which would not fit in localStorage. */
export const mapInIndexedDb = async (): Promise<Map<string, string>> =>
  new MirroredMap(await entries<string, string>(), {set, delete: del});

/** IndexedDB answers a read only after the writes before it. */
export const filesAreKept = (): Promise<unknown> => keys();

const keeping = new AbortController();

export const keepAcrossReloads = (name: string, state: object): void => {
  Object.assign(state, JSON.parse(localStorage.getItem(name) ?? '{}'));
  addEventListener(
    'pagehide',
    () => localStorage.setItem(name, JSON.stringify(state)),
    {signal: keeping.signal},
  );
};

export const forgetEverything = async (): Promise<void> => {
  keeping.abort();
  await clear();
  localStorage.clear();
};
