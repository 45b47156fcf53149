import {UserFacingError} from '../../errors';
import {bytesOfText} from '../../utf8';
import {CUT_SHORT} from '../problems';
import type {CryptoPrimitives} from './CryptoPrimitives';

// The start of an age file with a passphrase, as c2sp.org/age specifies it:
// four lines of text, then the payload's nonce.

export type Header = {
  salt: string;
  /** scrypt's cost is 2 to this power. */
  logCost: number;
  wrappedFileKey: string;
  mac: string;
  nonce: string;
};

export const VERSION_LINE = 'age-encryption.org/v1';

/** 128 MB, which an old phone can spare. */
const LOG_COST = 17;
/** 256 MB, which is what the `age` tool writes. */
const HIGHEST_LOG_COST = 18;

/** The length of the file key, the salt and the nonce alike. */
const RANDOM_BYTES = 16;
const ZERO_NONCE = '\0'.repeat(12);

const HEADER_FIELDS =
  /^.*\n-> scrypt ([a-z\d+/]{22}) ([1-9]\d?)\n([a-z\d+/]{43})\n--- ([a-z\d+/]{43})\n([^]{16})/i;
const KEY_STANZA = /\n-> (X25519|mlkem|ssh-)/;

const unpadded = (bytes: string): string => btoa(bytes).replace(/[=]+$/, '');

const decoded = (base64: string): string =>
  atob(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));

type Stanza = Pick<Header, 'salt' | 'logCost' | 'wrappedFileKey'>;

const textUnderMac = ({salt, logCost, wrappedFileKey}: Stanza): string =>
  [
    VERSION_LINE,
    `-> scrypt ${unpadded(salt)} ${logCost}`,
    unpadded(wrappedFileKey),
    '---',
  ].join('\n');

export const headerBytes = (header: Header): string =>
  `${textUnderMac(header)} ${unpadded(header.mac)}\n${header.nonce}`;

/** Throws a `UserFacingError` for a file that no password could open here. */
export const parseHeader = (firstBytes: string): Header => {
  const fields = HEADER_FIELDS.exec(firstBytes);
  const header = fields && {
    salt: decoded(fields[1]),
    logCost: Number(fields[2]),
    wrappedFileKey: decoded(fields[3]),
    mac: decoded(fields[4]),
    nonce: fields[5],
  };
  // The format allows only one spelling of each header.
  if (!header || !firstBytes.startsWith(headerBytes(header))) {
    throw new UserFacingError(
      KEY_STANZA.test(firstBytes)
        ? 'It is protected with a key, not a password. Open it with the age tool first.'
        : CUT_SHORT,
    );
  }
  if (header.logCost > HIGHEST_LOG_COST) {
    throw new UserFacingError(
      'Checking its password takes more memory than a phone can spare. Open it with the age tool first.',
    );
  }
  return header;
};

/** The password is normalised, since keyboards differ in how they encode an accented letter. */
const deriveWrapKey = (
  crypto: CryptoPrimitives,
  password: string,
  {salt, logCost}: Pick<Header, 'salt' | 'logCost'>,
): Promise<string> =>
  crypto.scrypt(
    bytesOfText(password.normalize()),
    `${VERSION_LINE}/scrypt${salt}`,
    2 ** logCost,
  );

const macOf = (
  crypto: CryptoPrimitives,
  fileKey: string,
  stanza: Stanza,
): string =>
  crypto.hmac(crypto.hkdf(fileKey, '', 'header'), textUnderMac(stanza));

/** The header of a new file, and the key for its payload. */
export const createHeader = async (
  crypto: CryptoPrimitives,
  randomBytes: (count: number) => Uint8Array,
  password: string,
): Promise<{header: Header; payloadKey: string}> => {
  const draw = (): string => String.fromCharCode(...randomBytes(RANDOM_BYTES));
  const [fileKey, salt, nonce] = [draw(), draw(), draw()];
  const work = {salt, logCost: LOG_COST};
  const wrapKey = await deriveWrapKey(crypto, password, work);
  const wrappedFileKey = crypto.encrypt(wrapKey, ZERO_NONCE, fileKey);
  const stanza = {...work, wrappedFileKey};
  return {
    header: {...stanza, mac: macOf(crypto, fileKey, stanza), nonce},
    payloadKey: crypto.hkdf(fileKey, nonce, 'payload'),
  };
};

/** The key for a file's payload, or null if the password is wrong. */
export const unlockHeader = async (
  crypto: CryptoPrimitives,
  header: Header,
  password: string,
): Promise<string | null> => {
  const wrapKey = await deriveWrapKey(crypto, password, header);
  const fileKey = crypto.decrypt(wrapKey, ZERO_NONCE, header.wrappedFileKey);
  if (fileKey === null) {
    return null;
  }
  if (macOf(crypto, fileKey, header) !== header.mac) {
    throw new UserFacingError(CUT_SHORT);
  }
  return crypto.hkdf(fileKey, header.nonce, 'payload');
};
