import {
  errorCodes as pickerErrorCodes,
  saveDocuments,
} from '@react-native-documents/picker';
import {
  errorCodes as viewerErrorCodes,
  viewDocument,
} from '@react-native-documents/viewer';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { PlainFile } from '../device/files';
import type { Sharing } from '../device/sharing';
import { getFileUrl } from './fileUrls';
import { getErrorCode, runStorageOperation } from './nativeErrors';

async function shareFiles(files: PlainFile[]): Promise<void> {
  const urls = files.map(file => getFileUrl(file.path));
  await Share.open({
    // On Android `urls` sends SEND_MULTIPLE, which fewer apps accept.
    ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    // The library widens the type if the other files differ.
    type: files[0]?.mimeType,
    failOnCancel: false,
  });
}

async function saveFile(file: PlainFile): Promise<'saved' | 'cancelled'> {
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [getFileUrl(file.path)],
      fileName: file.fileName,
      mimeType: file.mimeType,
      // iOS would move the file.
      copy: true,
    });
    if (error) {
      throw new Error(error);
    }
    return 'saved';
  } catch (error) {
    if (getErrorCode(error) === pickerErrorCodes.OPERATION_CANCELED) {
      return 'cancelled';
    }
    throw error;
  }
}

async function viewFile(file: PlainFile): Promise<'opened' | 'no_app'> {
  try {
    await viewDocument({
      uri: getFileUrl(file.path),
      mimeType: file.mimeType,
      grantPermissions: 'read',
    });
    return 'opened';
  } catch (error) {
    if (getErrorCode(error) === viewerErrorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
      return 'no_app';
    }
    throw error;
  }
}

export function createSharing(): Sharing {
  return {
    dialogsCoverLock: Platform.OS === 'ios',
    shareFiles,
    saveFile: file => runStorageOperation(() => saveFile(file)),
    viewFile: Platform.OS === 'android' ? viewFile : null,
  };
}
