/** A temporary file, meant to be a JPEG of at most 2,048 px a side with no location. */
export type PickedImage = {path: string; width: number; height: number};

export type ImagePick =
  | {outcome: 'picked'; images: PickedImage[]}
  | {outcome: 'cancelled' | 'denied' | 'no-camera' | 'unreadable'};

/** Neither call rejects, and neither adds to the camera roll. */
export type Camera = {
  takePhoto: () => Promise<ImagePick>;
  pickFromLibrary: () => Promise<ImagePick>;
};
