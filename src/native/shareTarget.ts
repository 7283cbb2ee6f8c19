import { noop } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import type { ImportedFiles } from '../device/pickers';
import type { ShareTarget } from '../device/shareTarget';
import { encoding } from './encoding';
import { files } from './files';
import { getFilePath } from './fileUrls';

const NO_FILES: ImportedFiles = { files: [], failedFileNames: [] };

/** ShareActivity.kt copies a batch into the cache directory of that name. */
const ANDROID_BATCH_URL = /^siegelpost-share:([0-9a-f-]{36})$/;

/** Relative to the app's container. */
const IOS_INBOX_PATH = /^(Documents\/Inbox|tmp\/[^/]+-Inbox)\/(?!\.\.?$)[^/]+$/;

/** The name of each copy is its index in this list. */
const manifestSchema = z.array(
  z.object({
    fileName: z.string(),
    mimeType: z.string(),
    isCopied: z.boolean(),
  }),
);

async function importAndroidBatch(url: string): Promise<ImportedFiles> {
  const batchId = ANDROID_BATCH_URL.exec(url)?.[1];
  const directory = `${files.cacheDirectory}/${batchId}`;
  const manifestPath = `${directory}/manifest.json`;
  // Android repeats the last intent when it restores the app.
  if (!batchId || (await files.getSize(manifestPath)) === null) {
    return NO_FILES;
  }
  const json = encoding.decodeUtf8(await files.readFile(manifestPath));
  await files.remove(manifestPath);

  const imported: ImportedFiles = { files: [], failedFileNames: [] };
  manifestSchema
    .parse(JSON.parse(json))
    .forEach(({ isCopied, ...file }, index) => {
      if (isCopied) {
        imported.files.push({ ...file, path: `${directory}/${index}` });
      } else {
        imported.failedFileNames.push(file.fileName);
      }
    });
  return imported;
}

/** Accepts only the system's copies, since the caller removes the file. */
function importIosDocument(url: string): ImportedFiles {
  if (!url.startsWith('file://')) {
    return NO_FILES;
  }
  const path = getFilePath(url);
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  const container = files.cacheDirectory.replace(/Library\/Caches$/, '');
  const isInboxCopy =
    path.startsWith(container) &&
    IOS_INBOX_PATH.test(path.slice(container.length));
  return isInboxCopy
    ? { files: [{ path, fileName, mimeType: '' }], failedFileNames: [] }
    : { files: [], failedFileNames: [fileName] };
}

async function importUrl(url: string): Promise<ImportedFiles> {
  return Platform.OS === 'android'
    ? importAndroidBatch(url)
    : importIosDocument(url);
}

export const shareTarget: ShareTarget = {
  async getLaunchFiles() {
    const url = await Linking.getInitialURL();
    return url ? importUrl(url) : NO_FILES;
  },

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      importUrl(url).then(listener, noop);
    });
    return () => subscription.remove();
  },
};
