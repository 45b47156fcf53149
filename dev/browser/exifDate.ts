const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const APP1 = 0xffe1;
const EXIF_HEADER = 'Exif\0\0';

const EXIF_DIRECTORY_TAG = 0x8769;
const DATE_TIME_ORIGINAL_TAG = 0x9003;
const ENTRY_BYTES = 12;
const DATE_LENGTH = 'YYYY:MM:DD hh:mm:ss'.length;

const textAt = (view: DataView, start: number, length: number): string =>
  String.fromCharCode(...new Uint8Array(view.buffer, start, length));

/** A JPEG's EXIF segment, which is laid out as a TIFF file. */
const tiffIn = (file: ArrayBuffer): DataView | null => {
  const jpeg = new DataView(file);
  if (jpeg.getUint16(0) !== START_OF_IMAGE) {
    return null;
  }
  let start = 2;
  while (jpeg.getUint16(start) !== START_OF_SCAN) {
    const content = start + 4;
    const end = start + 2 + jpeg.getUint16(start + 2);
    if (
      jpeg.getUint16(start) === APP1 &&
      textAt(jpeg, content, EXIF_HEADER.length) === EXIF_HEADER
    ) {
      return new DataView(file.slice(content + EXIF_HEADER.length, end));
    }
    start = end;
  }
  return null;
};

const dateIn = (tiff: DataView): string | null => {
  const isLittleEndian = textAt(tiff, 0, 2) === 'II';

  const offsetOf = (tag: number, directory: number): number | null => {
    const count = tiff.getUint16(directory, isLittleEndian);
    for (let index = 0; index < count; index++) {
      const entry = directory + 2 + index * ENTRY_BYTES;
      if (tiff.getUint16(entry, isLittleEndian) === tag) {
        return tiff.getUint32(entry + 8, isLittleEndian);
      }
    }
    return null;
  };

  const exif = offsetOf(EXIF_DIRECTORY_TAG, tiff.getUint32(4, isLittleEndian));
  const date = exif && offsetOf(DATE_TIME_ORIGINAL_TAG, exif);
  return date ? textAt(tiff, date, DATE_LENGTH) : null;
};

/** A JPEG's `DateTimeOriginal`, as the phone's picker gives it. */
export const exifDateOf = (file: ArrayBuffer): string | null => {
  try {
    const tiff = tiffIn(file);
    return tiff && dateIn(tiff);
  } catch {
    // A damaged file points past its own end.
    return null;
  }
};
