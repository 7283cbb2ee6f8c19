import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { Files } from '../device/files';

type Directories = Pick<
  Files,
  'cacheDirectory' | 'persistentDirectory' | 'systemCopyLocations'
>;

/** Names picked documents, iOS photos, slices and files shared on Android. */
const UUID_NAME = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

export function getDirectories(): Directories {
  const { CacheDir, DocumentDir, LibraryDir } = ReactNativeBlobUtil.fs.dirs;
  if (Platform.OS === 'android') {
    return {
      cacheDirectory: CacheDir,
      persistentDirectory: DocumentDir,
      systemCopyLocations: [
        { directory: CacheDir, namePattern: UUID_NAME },
        { directory: CacheDir, namePattern: /^rn_image_picker_lib_temp_/ },
      ],
    };
  }
  const temporaryDirectory = DocumentDir.replace(/Documents$/, 'tmp');
  return {
    cacheDirectory: CacheDir,
    // AppDelegate.swift excludes it from backups.
    persistentDirectory: `${LibraryDir}/Application Support`,
    systemCopyLocations: [
      { directory: CacheDir, namePattern: UUID_NAME },
      { directory: `${DocumentDir}/Inbox`, namePattern: /./ },
      { directory: temporaryDirectory, namePattern: UUID_NAME },
      { directory: temporaryDirectory, namePattern: /-Inbox$|NSItemProvider/ },
    ],
  };
}
