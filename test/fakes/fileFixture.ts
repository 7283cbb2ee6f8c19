import { nodeEncoding } from './device/nodeCryptography';

export interface FileFixture {
  fileName: string;
  /** Defaults to application/pdf. */
  mimeType?: string;
  /** Defaults to a PDF header followed by `fileName`. */
  content?: Uint8Array | string;
}

export function getFixtureBytes({
  fileName,
  content = `%PDF-1.7\n% ${fileName}\n`,
}: FileFixture): Uint8Array {
  return typeof content === 'string'
    ? nodeEncoding.encodeUtf8(content)
    : content;
}
