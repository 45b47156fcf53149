import type {Device} from '../../device/Device';
import type {CryptoPrimitives} from '../../rules/backup/age/CryptoPrimitives';
import {
  createHeader,
  headerBytes,
  parseHeader,
  unlockHeader,
} from '../../rules/backup/age/header';
import {
  payloadDecrypter,
  payloadEncrypter,
  type ByteTransform,
} from '../../rules/backup/age/payload';
import type {Write} from '../exportFile';
import {throwIfAborted, type Job} from '../Job';

/** Asks the user for a file's password. Rejects if they give up. */
export type AskPassword = (wasWrong: boolean) => Promise<string>;

/** How to get a file's JSON: pass its bytes from `start` on through `transform`. */
export type Decoding = {start: number; transform: ByteTransform};

/** Makes the key, and gives a `Write` that encrypts each piece before it reaches the disk. */
export const encryptedWrite = async (
  {crypto, random}: Pick<Device, 'crypto' | 'random'>,
  password: string,
  write: Write,
): Promise<Write> => {
  const {header, payloadKey} = await createHeader(
    crypto,
    random.bytes,
    password,
  );
  const encrypter = payloadEncrypter(crypto, payloadKey);
  return async append => {
    await append(headerBytes(header));
    await write(bytes => append(encrypter.update(bytes)));
    await append(encrypter.final());
  };
};

/** Asks for a protected file's password until it gets the right one. */
export const unlockBackup = async (
  crypto: CryptoPrimitives,
  firstBytes: string,
  askPassword: AskPassword,
  job: Job,
): Promise<Decoding> => {
  const header = parseHeader(firstBytes);
  let payloadKey: string | null = null;
  for (let tries = 0; payloadKey === null; tries++) {
    throwIfAborted(job.signal);
    payloadKey = await unlockHeader(
      crypto,
      header,
      await askPassword(tries > 0),
    );
  }
  return {
    start: headerBytes(header).length,
    transform: payloadDecrypter(crypto, payloadKey),
  };
};
