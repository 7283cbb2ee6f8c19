// quick-crypto implements Node's API, and adds the three conversions.
jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual('node:crypto'),
  Buffer,
  toArrayBuffer: (bytes: Uint8Array) => new Uint8Array(bytes).buffer,
  stringToBuffer: (text: string) => new Uint8Array(Buffer.from(text)).buffer,
  bufferToString: (buffer: ArrayBuffer) => Buffer.from(buffer).toString(),
}));

jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text: string) => new Uint8Array(Buffer.from(text, 'base64')),
}));
