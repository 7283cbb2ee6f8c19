/** Native conversions: Hermes has no TextDecoder, and byte loops are slow. */
export interface Encoding {
  encodeUtf8(text: string): Uint8Array;
  decodeUtf8(bytes: Uint8Array): string;
  encodeBase64(bytes: Uint8Array): string;
  decodeBase64(base64: string): Uint8Array;
}
