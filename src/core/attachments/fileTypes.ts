import { filetypemime } from 'magic-bytes.js';

import type { FileKind, FileState } from '../../models/attachments';
import { splitFileName } from './fileNames';

export const PDF_MIME_TYPE = 'application/pdf';
const UNKNOWN_MIME_TYPE = 'application/octet-stream';
const MIME_TYPE_PATTERN = /^[a-z]+\/[a-z0-9.+-]{1,127}$/;
const OFFICE = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

interface FileType {
  kind: FileKind;
  mimeType: string;
  /** The first one is the preferred extension. */
  extensions: string[];
}

interface LabelledFile {
  fileName: string;
  mimeType: string;
}

function defineType(
  kind: FileKind,
  mimeType: string,
  ...extensions: string[]
): FileType {
  return { kind, mimeType, extensions };
}

const FILE_TYPES: readonly FileType[] = [
  defineType('pdf', PDF_MIME_TYPE, 'pdf'),
  defineType('image', 'image/jpeg', 'jpg', 'jpeg', 'jfif'),
  defineType('image', 'image/png', 'png'),
  defineType('image', 'image/gif', 'gif'),
  defineType('image', 'image/webp', 'webp'),
  defineType('image', 'image/tiff', 'tif', 'tiff'),
  defineType('image', 'image/heif', 'heic', 'heif'),
  defineType('archive', 'application/zip', 'zip'),
  defineType('archive', 'application/x-7z-compressed', '7z'),
  defineType('document', `${OFFICE}.wordprocessingml.document`, 'docx'),
  defineType('document', `${OPEN_DOCUMENT}.text`, 'odt'),
  defineType('document', 'application/msword', 'doc'),
  defineType('document', 'application/rtf', 'rtf'),
  defineType('spreadsheet', `${OFFICE}.spreadsheetml.sheet`, 'xlsx'),
  defineType('spreadsheet', `${OPEN_DOCUMENT}.spreadsheet`, 'ods'),
  defineType('spreadsheet', 'application/vnd.ms-excel', 'xls'),
  defineType('spreadsheet', 'text/csv', 'csv'),
  defineType('presentation', `${OFFICE}.presentationml.presentation`, 'pptx'),
  defineType('presentation', `${OPEN_DOCUMENT}.presentation`, 'odp'),
  defineType('presentation', 'application/vnd.ms-powerpoint', 'ppt'),
  defineType('text', 'text/plain', 'txt'),
  defineType('text', 'text/html', 'html', 'htm'),
  defineType('xml', 'application/xml', 'xml'),
  defineType('email', 'message/rfc822', 'eml'),
  defineType('email', 'application/vnd.ms-outlook', 'msg'),
  defineType('audio', 'audio/mpeg', 'mp3'),
  defineType('audio', 'audio/x-m4a', 'm4a'),
  defineType('audio', 'audio/x-wav', 'wav'),
  defineType('video', 'video/mp4', 'mp4'),
  defineType('video', 'video/quicktime', 'mov'),
  defineType('signature', 'application/pkcs7-signature', 'p7s', 'pkcs7'),
  defineType('signature', 'application/pkcs7-mime', 'p7m'),
];

function findTypeByMimeType(mimeType: string): FileType | undefined {
  return FILE_TYPES.find(type => type.mimeType === mimeType);
}

function findTypeByName(fileName: string): FileType | undefined {
  const name = fileName.trim().toLowerCase();
  return FILE_TYPES.find(({ extensions }) =>
    extensions.some(extension => name.endsWith(`.${extension}`)),
  );
}

function parseLabel(label: string): string {
  const mimeType = label.replace(/;.*/, '').trim().toLowerCase();
  return MIME_TYPE_PATTERN.test(mimeType) ? mimeType : UNKNOWN_MIME_TYPE;
}

/** The content decides, then the extension, then the sender's label. */
export function detectMimeType(
  { fileName, mimeType: label }: LabelledFile,
  firstBytes?: Uint8Array,
): string {
  const declaredType = findTypeByName(fileName)?.mimeType ?? parseLabel(label);
  const contentTypes = firstBytes ? filetypemime(firstBytes) : [];
  // A container such as ZIP matches several types; the declared one picks.
  if (
    declaredType !== UNKNOWN_MIME_TYPE &&
    contentTypes.includes(declaredType)
  ) {
    return declaredType;
  }
  return contentTypes.find(findTypeByMimeType) ?? declaredType;
}

/** The content is known only once the file is cached. */
export function getKnownMimeType(
  file: LabelledFile,
  state: FileState | undefined,
): string {
  return state?.status === 'cached' ? state.mimeType : detectMimeType(file);
}

export function getFileKind(mimeType: string): FileKind {
  return findTypeByMimeType(mimeType)?.kind ?? 'other';
}

/** iOS picks the receiving apps by extension, so the name must match the type. */
export function addMissingExtension({
  fileName,
  mimeType,
}: LabelledFile): string {
  const type = findTypeByMimeType(mimeType);
  if (!type || type === findTypeByName(fileName)) {
    return fileName;
  }
  // Many formats are ZIP or XML inside, and their own extension is the right one.
  const isConclusive = type.kind === 'pdf' || type.kind === 'image';
  const hasExtension = splitFileName(fileName).extension !== '';
  return isConclusive || !hasExtension
    ? `${fileName}.${type.extensions[0]}`
    : fileName;
}
