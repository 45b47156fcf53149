import {UserFacingError} from '../../errors';
import {CUT_SHORT} from '../problems';
import {TAG_BYTES, type CryptoPrimitives} from './CryptoPrimitives';

// An age file's payload is a run of chunks, each encrypted under its number and
// whether it is the last. So one that is moved, dropped or added fails its tag.

const CHUNK_BYTES = 64 * 1024;

/** Turns a stream of bytes into another, holding at most a chunk between calls. */
export type ByteTransform = {
  /** Takes the next bytes, and gives whatever is ready. */
  update: (bytes: string) => string;
  /** Gives the rest. */
  final: () => string;
};

/** What the chunks' tags add to that many bytes. */
export const payloadOverhead = (bytes: number): number =>
  Math.ceil(bytes / CHUNK_BYTES) * TAG_BYTES;

/** An 11-byte big-endian counter, then a flag. */
const nonceOf = (index: number, isLast: boolean): string => {
  const nonce = new Uint8Array(12);
  new DataView(nonce.buffer).setUint32(7, index);
  nonce[11] = Number(isLast);
  return String.fromCharCode(...nonce);
};

const chunkwise = (
  chunkBytes: number,
  convert: (chunk: string, index: number, isLast: boolean) => string,
): ByteTransform => {
  let pending = '';
  let index = 0;
  return {
    update: bytes => {
      let ready = '';
      let start = 0;
      // A full chunk waits for one more byte, which shows that it isn't the last.
      while (pending.length + bytes.length - start > chunkBytes) {
        const end = start + chunkBytes - pending.length;
        ready += convert(pending + bytes.slice(start, end), index++, false);
        pending = '';
        start = end;
      }
      pending += bytes.slice(start);
      return ready;
    },
    final: () => convert(pending, index, true),
  };
};

export const payloadEncrypter = (
  crypto: CryptoPrimitives,
  key: string,
): ByteTransform =>
  chunkwise(CHUNK_BYTES, (chunk, index, isLast) =>
    crypto.encrypt(key, nonceOf(index, isLast), chunk),
  );

/** Throws a `UserFacingError` at the first bad chunk. Only `final` shows that the file is whole. */
export const payloadDecrypter = (
  crypto: CryptoPrimitives,
  key: string,
): ByteTransform =>
  chunkwise(CHUNK_BYTES + TAG_BYTES, (chunk, index, isLast) => {
    // Only an empty payload may have an empty chunk.
    const shortest = index === 0 ? TAG_BYTES : TAG_BYTES + 1;
    const bytes =
      chunk.length < shortest
        ? null
        : crypto.decrypt(key, nonceOf(index, isLast), chunk);
    if (bytes === null) {
      throw new UserFacingError(CUT_SHORT);
    }
    return bytes;
  });
