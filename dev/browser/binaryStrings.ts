export const bytesOf = (codes: Uint8Array): string =>
  Array.from(codes, code => String.fromCharCode(code)).join('');

export const codesOf = (bytes: string): Uint8Array<ArrayBuffer> =>
  Uint8Array.from(bytes, byte => byte.charCodeAt(0));
