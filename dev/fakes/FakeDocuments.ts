import type {Documents, PickedDocument} from '../../src/device/Documents';
import type {FakeFiles} from './FakeFiles';

/** `size` lets a small file pass for a huge one. */
export type UserFile = {name: string; bytes: string; size?: number};

export class FakeDocuments implements Documents {
  sheetsStayAboveApp = false;
  /** The files that the user has saved or shared. */
  kept: UserFile[] = [];
  /** What the user picks: by default, the file that they kept last. */
  choose = async (): Promise<UserFile | undefined> => this.kept.at(-1);
  /** What the user does with a file on offer. False means that they cancel. */
  keep = (file: UserFile): boolean => this.kept.push(file) > 0;
  private readonly files: FakeFiles;

  constructor(files: FakeFiles) {
    this.files = files;
  }

  pick = async (): Promise<PickedDocument | null> => {
    const file = await this.choose();
    return file
      ? {
          name: file.name,
          size: file.size ?? file.bytes.length,
          copyIn: async () => this.files.addPickerCopy(file.bytes),
        }
      : null;
  };

  save = async (path: string): Promise<boolean> =>
    this.keep({
      name: path.slice(path.lastIndexOf('/') + 1),
      bytes: this.files.bytesAt(path),
    });

  share = this.save;
}
