// Hermes has no TextDecoder. Bytes here are binary strings, one character a
// byte, which is what atob gives and btoa takes.

/** Null if the bytes aren't UTF-8. */
export const textOfBytes = (bytes: string): string | null => {
  try {
    return decodeURIComponent(escape(bytes));
  } catch {
    return null;
  }
};

/** Half of an emoji, as a length limit can leave behind, has no UTF-8 form. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

export const bytesOfText = (text: string): string =>
  unescape(encodeURIComponent(text.replace(LONE_SURROGATE, '\uFFFD')));
