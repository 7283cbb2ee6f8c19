const MAX_FILE_NAME_BYTES = 255;
const FALLBACK_STEM = '_';

/** A detached signature's extension includes that of its document. */
const EXTENSION_PATTERN =
  /(?:\.[a-z0-9]{1,10}\.(?:p7s|pkcs7)|\.[a-z0-9]{1,10})$/i;
/** Separators, controls, lone surrogates and marks that reverse the text direction. */
const UNSAFE_CHARACTERS =
  /[/\\\p{Cc}\p{Cs}\u200E\u200F\u2028-\u202E\u2066-\u2069]/gu;

interface FileNameParts {
  stem: string;
  /** With its leading dot, or empty. */
  extension: string;
}

export function splitFileName(fileName: string): FileNameParts {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
  const stem = fileName.slice(0, fileName.length - extension.length);
  return { stem, extension };
}

/** Equal for names that a file system or a reader would take for the same. */
export function getFileNameKey(fileName: string): string {
  return fileName.normalize('NFC').trim().toLowerCase();
}

function getUtf8Length(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint < 0x80) {
    return 1;
  }
  if (codePoint < 0x800) {
    return 2;
  }
  return codePoint < 0x10000 ? 3 : 4;
}

/** Truncates `stem` so that the name fits a file system. `suffix` is ASCII. */
function joinFileName(stem: string, suffix: string): string {
  let truncatedStem = '';
  let byteCount = suffix.length;
  for (const character of stem) {
    byteCount += getUtf8Length(character);
    if (byteCount > MAX_FILE_NAME_BYTES) {
      return truncatedStem.replace(/\.$/, '') + suffix;
    }
    truncatedStem += character;
  }
  return stem + suffix;
}

/** One path segment of at most 255 bytes that is not hidden and keeps its extension. */
export function getSafeFileName(fileName: string): string {
  const { stem, extension } = splitFileName(
    fileName
      .trim()
      .replace(UNSAFE_CHARACTERS, '_')
      .normalize('NFC')
      .replace(/\.{2,}/g, '.'),
  );
  return joinFileName(stem.replace(/^\./, '_') || FALLBACK_STEM, extension);
}

/** Names that are in use, compared by `getFileNameKey`. */
export class FileNameSet {
  private readonly keys: Set<string>;
  /** By name key. Resuming from it keeps numbering many equal names linear. */
  private readonly lastCounters = new Map<string, number>();

  constructor(fileNames: readonly string[] = []) {
    this.keys = new Set(fileNames.map(getFileNameKey));
  }

  has(fileName: string): boolean {
    return this.keys.has(getFileNameKey(fileName));
  }

  add(fileName: string): void {
    this.keys.add(getFileNameKey(fileName));
  }

  /** Appends `_2`, `_3`, … to the stem, which courts accept, until the name is free. */
  getUniqueName(fileName: string): string {
    if (!this.has(fileName)) {
      return fileName;
    }
    const key = getFileNameKey(fileName);
    const { stem, extension } = splitFileName(fileName);
    for (let counter = this.lastCounters.get(key) ?? 2; ; counter++) {
      const candidate = joinFileName(stem, `_${counter}${extension}`);
      if (!this.has(candidate)) {
        this.lastCounters.set(key, counter);
        return candidate;
      }
    }
  }
}
