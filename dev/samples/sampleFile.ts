export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createTextFile(
  name: string,
  text: string,
  mimeType = 'text/plain',
): SampleFile {
  return { name, mimeType, buffer: Buffer.from(text) };
}
