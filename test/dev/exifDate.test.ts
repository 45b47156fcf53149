import {exifDateOf} from '../../dev/browser/exifDate';
import {withExif} from '../support/exif';

const DATE = '2026:03:15 07:30:00';
const BARE_JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 2, 0xff, 0xda]);

const dateOf = bytes => exifDateOf(Uint8Array.from(bytes).buffer);

test.each(['MM', 'II'])('the date is read in byte order %s', byteOrder => {
  expect(dateOf(withExif(BARE_JPEG, DATE, byteOrder))).toBe(DATE);
});

test.each([
  ['a JPEG with no EXIF', BARE_JPEG],
  ['a JPEG that is cut short', withExif(BARE_JPEG, DATE).subarray(0, 70)],
  ['a PNG', Buffer.from('\x89PNG\r\n', 'latin1')],
  ['an empty file', []],
])('%s has no date', (_, bytes) => {
  expect(dateOf(bytes)).toBeNull();
});
