import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';

import type { Encoding } from '../device/encoding';

export const encoding: Encoding = {
  encodeUtf8: text => new Uint8Array(QuickCrypto.stringToBuffer(text, 'utf8')),
  decodeUtf8: bytes =>
    QuickCrypto.bufferToString(QuickCrypto.toArrayBuffer(bytes), 'utf8'),
  encodeBase64: bytes => fromByteArray(bytes),
  decodeBase64: base64 => toByteArray(base64),
};
