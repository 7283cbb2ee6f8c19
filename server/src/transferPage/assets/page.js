import { clearQrCode, drawQrCode } from './qrCode.js';
import {
  createTransfer,
  readCertificateFile,
  TransferError,
} from './transfer.js';

const COUNTDOWN_INTERVAL_MS = 250;

const form = document.getElementById('form');
const safeIdInput = document.getElementById('safe-id');
const fileInput = document.getElementById('file');
const submitButton = document.getElementById('submit');
const qrCanvas = document.getElementById('qr-code');

let countdownIntervalId;

function showView(viewId) {
  for (const view of document.querySelectorAll('section')) {
    view.hidden = view.id !== viewId;
  }
  document.querySelector(`#${viewId} h1`).focus();
}

function showFileName() {
  document.getElementById('file-name').textContent =
    fileInput.files[0]?.name ?? '';
}

/** Null hides the current error. */
function showError(kind) {
  for (const paragraph of form.querySelectorAll('[data-error]')) {
    paragraph.hidden = paragraph.dataset.error !== kind;
  }
  for (const input of [safeIdInput, fileInput]) {
    const error = form.querySelector(`#${input.id}-errors > :not([hidden])`);
    input.setAttribute('aria-invalid', error !== null);
  }
  form.querySelector('[aria-invalid=true]')?.focus();
}

function discardCode() {
  clearInterval(countdownIntervalId);
  clearQrCode(qrCanvas);
}

function updateCountdown(expiryTime) {
  const secondCount = Math.floor((expiryTime - Date.now()) / 1000);
  if (secondCount <= 0) {
    discardCode();
    showView('expired-view');
    return;
  }
  const minutes = Math.floor(secondCount / 60);
  const seconds = String(secondCount % 60).padStart(2, '0');
  document.getElementById('countdown').textContent = `${minutes}:${seconds}`;
}

function showCode({ safeId, codeText, lifetimeMs }) {
  const expiryTime = Date.now() + lifetimeMs;
  drawQrCode(qrCanvas, codeText);
  document.getElementById('code-safe-id').textContent = safeId;
  showView('code-view');
  countdownIntervalId = setInterval(
    () => updateCountdown(expiryTime),
    COUNTDOWN_INTERVAL_MS,
  );
  updateCountdown(expiryTime);
}

async function createTransferFromForm() {
  const safeId = safeIdInput.value.trim();
  const [file] = fileInput.files;
  if (!window.isSecureContext) {
    throw new TransferError('insecureContext');
  }
  if (!safeId) {
    throw new TransferError('missingSafeId');
  }
  if (!file) {
    throw new TransferError('missingFile');
  }
  const maxBytes = Number(fileInput.dataset.maxBytes);
  return createTransfer(safeId, await readCertificateFile(file, maxBytes));
}

async function submitForm(event) {
  event.preventDefault();
  showError(null);
  submitButton.disabled = true;
  try {
    showCode(await createTransferFromForm());
  } catch (error) {
    showError(error instanceof TransferError ? error.kind : 'unavailable');
  } finally {
    submitButton.disabled = false;
  }
}

function renewCode() {
  showView('form-view');
  form.requestSubmit();
}

function resetPage() {
  discardCode();
  form.reset();
  showFileName();
  showView('form-view');
}

form.addEventListener('submit', submitForm);
form.addEventListener('input', () => showError(null));
fileInput.addEventListener('change', showFileName);
document.getElementById('renew').addEventListener('click', renewCode);
document.getElementById('done').addEventListener('click', resetPage);
