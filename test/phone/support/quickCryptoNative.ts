import * as node from 'node:crypto';

// Stands in for quick-crypto's C++ with Node's OpenSSL, under the library's own
// JavaScript. Like the C++, it takes and gives nothing but ArrayBuffers.

const input = arrayBuffer => {
  expect(Object.prototype.toString.call(arrayBuffer)).toBe(
    '[object ArrayBuffer]',
  );
  return Buffer.from(arrayBuffer);
};

const output = bytes => Uint8Array.from(Buffer.from(bytes)).buffer;

const createCipher = ({isCipher, cipherType, cipherKey, iv, authTagLen}) => {
  const create = isCipher ? node.createCipheriv : node.createDecipheriv;
  const cipher = create(cipherType, input(cipherKey), input(iv), {
    authTagLength: authTagLen,
  });
  return {
    update: data => output(cipher.update(input(data))),
    final: () => output(cipher.final()),
    getAuthTag: () => output(cipher.getAuthTag()),
    setAuthTag: tag => Boolean(cipher.setAuthTag(input(tag))),
  };
};

const HYBRID_OBJECTS = {
  Utils: () => ({
    stringToBuffer: (text, encoding) => output(Buffer.from(text, encoding)),
    bufferToString: (buffer, ...range) => input(buffer).toString(...range),
  }),
  Cipher: () => ({getCipherInfo: name => node.getCipherInfo(name)}),
  CipherFactory: () => ({createCipher}),
  Scrypt: () => ({
    deriveKey: async (password, salt, N, r, p, maxmem, length) =>
      output(
        node.scryptSync(input(password), input(salt), length, {
          N,
          r,
          p,
          maxmem,
        }),
      ),
  }),
  Hkdf: () => ({
    deriveKeySync: (digest, key, salt, info, length) =>
      output(
        node.hkdfSync(digest, input(key), input(salt), input(info), length),
      ),
  }),
  Hmac: () => {
    let hmac;
    return {
      createHmac: (digest, key) => (hmac = node.createHmac(digest, input(key))),
      update: data => hmac.update(input(data)),
      digest: () => output(hmac.digest()),
    };
  },
};

/** The library also makes objects as it loads that a backup never calls. */
export const NitroModules = {
  createHybridObject: name => HYBRID_OBJECTS[name]?.() ?? {},
};
