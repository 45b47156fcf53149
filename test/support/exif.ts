const ASCII = 2;
const LONG = 4;

/** Stands for a location, or anything else that must not be kept. */
export const PRIVATE_NOTE = 'Taken at home';

/** Gives a JPEG an EXIF segment that holds a date and a private note. */
export const withExif = (jpeg, date, byteOrder = 'MM') => {
  const number = (value, size) => {
    const bytes = Buffer.alloc(size);
    bytes.writeUIntBE(value, 0, size);
    return byteOrder === 'II' ? bytes.reverse() : bytes;
  };
  const directory = (...entries) =>
    Buffer.concat([
      number(entries.length, 2),
      ...entries.flatMap(([tag, type, count, offset]) => [
        number(tag, 2),
        number(type, 2),
        number(count, 4),
        number(offset, 4),
      ]),
      number(0, 4),
    ]);
  const content = Buffer.concat([
    Buffer.from(`Exif\0\0${byteOrder}`),
    number(42, 2),
    number(8, 4),
    directory(
      [0x010e, ASCII, PRIVATE_NOTE.length + 1, 76],
      [0x8769, LONG, 1, 38],
    ),
    directory([0x9003, ASCII, 20, 56]),
    Buffer.from(`${date}\0${PRIVATE_NOTE}\0`),
  ]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, content.length + 2]),
    content,
    jpeg.subarray(2),
  ]);
};
