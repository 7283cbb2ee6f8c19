const IV_BYTES = 12;
const KEY_BYTES = 32;
const HEADER_BYTES = 9;
const REQUEST_TIMEOUT_MS = 20_000;

/** An ASN.1 SEQUENCE of any length form that starts with INTEGER 3, in hex. */
const PKCS12_HEADER = /^30(80|81.{2}|82.{4}|83.{6}|84.{8})020103/;

const ERROR_KIND_BY_STATUS = {
  400: 'unknownMailbox',
  413: 'fileTooLarge',
  422: 'unknownMailbox',
  429: 'rateLimited',
};

/** `kind` is the `data-error` attribute of the text that explains it. */
export class TransferError extends Error {
  constructor(kind) {
    super(`Transfer failed: kind=${kind}`);
    this.kind = kind;
  }
}

function encodeBase64(bytes) {
  return btoa(String.fromCharCode(...bytes));
}

function encodeHex(bytes) {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

async function readBytes(blob) {
  try {
    return new Uint8Array(await blob.arrayBuffer());
  } catch {
    throw new TransferError('unreadableFile');
  }
}

export async function readCertificateFile(file, maxBytes) {
  const header = await readBytes(file.slice(0, HEADER_BYTES));
  if (!PKCS12_HEADER.test(encodeHex(header))) {
    throw new TransferError('wrongFileKind');
  }
  if (file.size > maxBytes) {
    throw new TransferError('fileTooLarge');
  }
  return readBytes(file);
}

/** Resolves with the base64 of the IV, the AES-256-GCM output and the tag. */
async function sealBytes(bytes, rawKey) {
  const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
  const key = await crypto.subtle.importKey('raw', rawKey, 'AES-GCM', false, [
    'encrypt',
  ]);
  const output = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv },
    key,
    bytes,
  );
  return encodeBase64([...iv, ...new Uint8Array(output)]);
}

/** Uploads the sealed file. Its key leaves the browser only in `codeText`. */
export async function createTransfer(safeId, certificateBytes) {
  const rawKey = crypto.getRandomValues(new Uint8Array(KEY_BYTES));
  const ciphertext = await sealBytes(certificateBytes, rawKey);
  const response = await fetch('transfers', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ safeId, ciphertext }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new TransferError(
      ERROR_KIND_BY_STATUS[response.status] ?? 'unavailable',
    );
  }
  const transfer = await response.json();
  return {
    safeId: transfer.safeId,
    // By the server's clock, because this computer's may be wrong.
    lifetimeMs:
      Date.parse(transfer.expiresAt) - Date.parse(response.headers.get('Date')),
    codeText: JSON.stringify({
      type: 'siegelpost-transfer',
      version: 1,
      safeId: transfer.safeId,
      transferId: transfer.id,
      key: encodeBase64(rawKey),
      expiresAt: transfer.expiresAt,
    }),
  };
}
