/** A temporary file, meant to be a JPEG of at most 2,048 px a side with no metadata but its orientation. */
export type PickedImage = {
  path: string;
  width: number;
  height: number;
  /** The original's EXIF `DateTimeOriginal`, unchecked: "2026:03:15 07:30:00". */
  exifDate: string | null;
};

export type PickedImages = {
  outcome: 'picked';
  images: PickedImage[];
  /** How many more were chosen, but left out. */
  unreadableCount: number;
};

export type ImagePick =
  PickedImages | {outcome: 'cancelled' | 'denied' | 'no-camera' | 'unreadable'};

/** Neither call rejects, and neither adds to the camera roll. */
export type Camera = {
  takePhoto: () => Promise<ImagePick>;
  pickFromLibrary: () => Promise<ImagePick>;
};
