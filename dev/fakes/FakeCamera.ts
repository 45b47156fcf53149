import type {Camera, ImagePick} from '../../src/device/Camera';
import type {FakeFiles} from './FakeFiles';

export type Picture = {bytes: string; width: number; height: number};

/** What the user does in the camera or the library. No pictures means that they cancel. */
type Choose = (source: 'camera' | 'library') => Promise<Picture[]>;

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
      const images = (await this.choose(source)).map(({bytes, ...size}) => ({
        path: this.files.addPickerCopy(bytes),
        ...size,
      }));
      return images.length > 0
        ? {outcome: 'picked', images}
        : {outcome: 'cancelled'};
    } catch {
      return {outcome: 'unreadable'};
    }
  }
}
