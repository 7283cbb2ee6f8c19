import type { Encoding } from '../../../src/device/encoding';

/** Stays below the engine's limit on the number of function arguments. */
const CHUNK_LENGTH = 8_192;

export const encoding: Encoding = {
  encodeUtf8: text => new TextEncoder().encode(text),
  decodeUtf8: bytes =>
    new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes),

  encodeBase64(bytes) {
    let binary = '';
    for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
      const chunk = bytes.subarray(offset, offset + CHUNK_LENGTH);
      binary += String.fromCharCode(...chunk);
    }
    return btoa(binary);
  },

  decodeBase64(base64) {
    const binary = atob(base64);
    return new Uint8Array(binary.length).map((_, index) =>
      binary.charCodeAt(index),
    );
  },
};
