import type {Camera, ImagePick} from '../../src/device/Camera';
import type {FakeFiles} from './FakeFiles';

export type Picture = {
  bytes: string;
  width: number;
  height: number;
  exifDate?: string | null;
};

/** What the user does in the camera or the library. No pictures means that they cancel, and null is an unreadable one. */
type Choose = (source: 'camera' | 'library') => Promise<(Picture | null)[]>;

export class FakeCamera implements Camera {
  choose: Choose = async () => [];
  isDenied = false;
  prompts = 0;
  private readonly files: FakeFiles;

  constructor(files: FakeFiles) {
    this.files = files;
  }

  takePhoto = (): Promise<ImagePick> => this.pickFrom('camera');

  pickFromLibrary = (): Promise<ImagePick> => this.pickFrom('library');

  private async pickFrom(source: 'camera' | 'library'): Promise<ImagePick> {
    this.prompts += 1;
    if (this.isDenied) {
      return {outcome: 'denied'};
    }
    try {
      const chosen = await this.choose(source);
      const images = chosen
        .filter(picture => picture !== null)
        .map(({bytes, exifDate = null, ...size}) => ({
          path: this.files.addPickerCopy(bytes),
          exifDate,
          ...size,
        }));
      const unreadableCount = chosen.length - images.length;
      return chosen.length > 0
        ? {outcome: 'picked', images, unreadableCount}
        : {outcome: 'cancelled'};
    } catch {
      return {outcome: 'unreadable'};
    }
  }
}
