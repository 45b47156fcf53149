import type {FileEntry, Files} from '../../src/device/Files';
import type {FakeDisk} from './FakeDisk';

const PICKER_FOLDER = '/picker';

export class FakeFiles implements Files {
  vaultFolder = '/vault';
  scratchFolder = '/scratch';
  /** Each path's bytes, as a binary string. */
  contents = new Map<string, string>();
  private readonly disk: FakeDisk;
  private pickerCopies = 0;

  constructor(disk: FakeDisk) {
    this.disk = disk;
  }

  uriOf(path: string): string {
    return `data:image/jpeg;base64,${btoa(this.contents.get(path) ?? '')}`;
  }

  async list(folder: string): Promise<FileEntry[]> {
    return [...this.contents]
      .filter(([path]) => path.startsWith(`${folder}/`))
      .map(([path, bytes]) => ({
        name: path.slice(folder.length + 1),
        size: bytes.length,
      }));
  }

  async sizeOf(path: string): Promise<number> {
    return this.bytesAt(path).length;
  }

  async readBase64(
    path: string,
    start: number,
    length: number,
  ): Promise<string> {
    const bytes = this.bytesAt(path);
    if (start + length > bytes.length) {
      throw new Error('The range is outside the file');
    }
    return btoa(bytes.slice(start, start + length));
  }

  async appendBase64(path: string, base64: string): Promise<void> {
    this.disk.beforeWrite();
    this.contents.set(path, (this.contents.get(path) ?? '') + atob(base64));
  }

  async move(from: string, to: string): Promise<void> {
    this.disk.beforeWrite();
    if (this.contents.has(to)) {
      throw new Error(`${to} already exists`);
    }
    this.contents.set(to, this.bytesAt(from));
    this.contents.delete(from);
  }

  async remove(path: string): Promise<void> {
    this.disk.beforeRemove();
    this.contents.delete(path);
  }

  async sweepPickerCopies(): Promise<void> {
    for (const {name} of await this.list(PICKER_FOLDER)) {
      await this.remove(`${PICKER_FOLDER}/${name}`);
    }
  }

  /** Leaves a copy in the cache, as a picker does, and gives its path. */
  addPickerCopy(bytes: string): string {
    const path = `${PICKER_FOLDER}/${++this.pickerCopies}`;
    this.contents.set(path, bytes);
    return path;
  }

  bytesAt(path: string): string {
    const bytes = this.contents.get(path);
    if (bytes === undefined) {
      throw new Error(`No such file: ${path}`);
    }
    return bytes;
  }
}
