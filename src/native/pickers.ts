import {
  type DocumentPickerResponse,
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';

import type { PlainFile } from '../device/files';
import type { ImportedFiles, Pickers } from '../device/pickers';
import { getFilePath } from './fileUrls';
import { getErrorCode } from './nativeErrors';

/** The copy does not take the provider's name, which may not be a valid one. */
const COPY_NAME = 'document';

async function pickDocuments(): Promise<DocumentPickerResponse[]> {
  try {
    return await pick({ mode: 'import', allowMultiSelection: true });
  } catch (error) {
    if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

async function pickFiles(): Promise<ImportedFiles> {
  const imported: ImportedFiles = { files: [], failedFileNames: [] };
  for (const { uri, name, type } of await pickDocuments()) {
    const fileName = name ?? COPY_NAME;
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: COPY_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'success') {
      const path = getFilePath(copy.localUri);
      imported.files.push({ path, fileName, mimeType: type ?? '' });
    } else {
      imported.failedFileNames.push(fileName);
    }
  }
  return imported;
}

function getPhotoName({ fileName = '', type }: Asset): string {
  if (Platform.OS === 'ios') {
    // The library names the photo with a whole UUID.
    return `IMG_${fileName.replace(/-.*\./, '.')}`;
  }
  // It keeps the name, although it encodes every format but PNG as JPEG.
  const extension = type === 'image/png' ? 'png' : 'jpg';
  return `${fileName.replace(/\.\w+$/, '')}.${extension}`;
}

function getPhotoFile(asset: Asset): PlainFile {
  return {
    path: getFilePath(asset.uri ?? ''),
    fileName: getPhotoName(asset),
    mimeType: asset.type ?? '',
  };
}

async function pickPhotos(): Promise<ImportedFiles> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 0,
    // A quality below 1 encodes the photo again, which drops its location.
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(`The photo picker failed: errorCode=${errorCode}`);
  }
  return { files: assets.map(getPhotoFile), failedFileNames: [] };
}

export const pickers: Pickers = { pickFiles, pickPhotos };
