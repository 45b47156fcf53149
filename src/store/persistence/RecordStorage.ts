import type {KeyValueStore} from '../../device/KeyValueStore';
import {StorageError, UserFacingError} from '../../rules/errors';
import {
  COLLECTION_NAMES,
  type CollectionName,
} from '../../rules/records/collections';
import type {Records} from '../../rules/records/records';
import {FORMAT_VERSION, migrateRecords} from './migrations';

/** Names the key that holds each collection's JSON document. */
type Index = {version: number; keys: Record<string, string>};

const INDEX_KEY = 'index';

/** Written before the first documents, so that documents with no index mean damage. */
const NOTHING_YET = 'null';

/**
 * Keeps the records on disk, all old or all new whenever the app is killed. A
 * write puts changed collections under fresh keys, then switches the index.
 */
export class RecordStorage {
  private readonly disk: KeyValueStore;
  private readonly newId: () => string;
  private isWritable = false;
  private index: Index | null = null;
  /** The collections that are known to be on disk in today's format. */
  private written: Partial<Records> = {};

  constructor(disk: KeyValueStore, newId: () => string) {
    this.disk = disk;
    this.newId = newId;
  }

  /** Undefined on a fresh install. Rejects if the data is unreadable. */
  async read(): Promise<Records | undefined> {
    await this.disk.open();
    const index = this.readIndex();
    const records = index ? this.readDocuments(index) : undefined;
    this.index = index;
    this.written = index?.version === FORMAT_VERSION ? {...records} : {};
    this.isWritable = true;
    return records;
  }

  /** One collection of unreadable data, unchecked. Undefined if that is lost too. */
  salvage(name: CollectionName): unknown {
    try {
      const key = this.readIndex()?.keys[name];
      return key && JSON.parse(this.readText(key));
    } catch {
      return undefined;
    }
  }

  /** Refuses until a read has succeeded, so that unreadable data is never overwritten. */
  write(records: Records): void {
    if (!this.isWritable) {
      throw new Error('The stored records have not been read');
    }
    if (!this.index) {
      this.writeText(INDEX_KEY, NOTHING_YET);
    }
    if (this.changedIn(records).length > 0) {
      this.commit(records);
    }
  }

  /** Replaces whatever is stored, readable or not: for a restore or a reset. */
  overwrite(records: Records): void {
    this.commit(records);
    this.isWritable = true;
    this.cleanUp(() => this.disk.compact());
  }

  private changedIn(records: Records): CollectionName[] {
    return COLLECTION_NAMES.filter(
      name => records[name] !== this.written[name],
    );
  }

  private readIndex(): Index | null {
    const isEmpty = this.disk.keys().length === 0;
    return isEmpty ? null : JSON.parse(this.readText(INDEX_KEY));
  }

  private readDocuments({version, keys}: Index): Records {
    const documents = Object.entries(keys).map(([name, key]) => [
      name,
      JSON.parse(this.readText(key)),
    ]);
    return migrateRecords(Object.fromEntries(documents), version);
  }

  private readText(key: string): string {
    const text = this.disk.read(key);
    if (text === undefined) {
      throw new UserFacingError('Part of it is missing.');
    }
    return text;
  }

  private writeText(key: string, text: string): void {
    try {
      this.disk.write(key, text);
    } catch (cause) {
      throw new StorageError(cause);
    }
  }

  private commit(records: Records): void {
    // An older version's index may name collections that no longer exist.
    const keys = this.index?.version === FORMAT_VERSION ? this.index.keys : {};
    const index = {version: FORMAT_VERSION, keys: {...keys}};
    try {
      for (const name of this.changedIn(records)) {
        index.keys[name] = `${name}.${this.newId()}`;
        this.writeText(index.keys[name], JSON.stringify(records[name]));
      }
      this.writeText(INDEX_KEY, JSON.stringify(index));
      this.index = index;
      this.written = {...records};
    } finally {
      this.cleanUp(() => this.removeUnindexed());
    }
  }

  private removeUnindexed(): void {
    if (this.index) {
      const inUse = [INDEX_KEY, ...Object.values(this.index.keys)];
      const unused = this.disk.keys().filter(key => !inUse.includes(key));
      unused.forEach(key => this.disk.remove(key));
    }
  }

  private cleanUp(chore: () => void): void {
    try {
      chore();
    } catch {
      // Cleaning up doesn't decide whether a write counts, and the next one cleans up again.
    }
  }
}
