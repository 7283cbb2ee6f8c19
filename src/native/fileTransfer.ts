import { mapKeys } from 'es-toolkit';
import { DeviceEventEmitter } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { FileTransfer } from '../device/fileTransfer';
import { encoding } from './encoding';

/**
 * The library adds a listener for each request and never removes it. That
 * listener retains both bodies, so every transferred file would stay in memory.
 */
const PROGRESS_EVENT_NAME = 'ReactNativeBlobUtilProgress';

export const fileTransfer: FileTransfer = {
  async sendRequest({ method, url, headers, body, signal }) {
    const task = ReactNativeBlobUtil.fetch(
      method,
      url,
      // Otherwise the library decodes a response that is valid UTF-8 as text.
      { ...headers, 'RNFB-Response': 'base64' },
      body && encoding.encodeBase64(body),
    );
    const cancelTask = (): void => void task.cancel();
    signal.addEventListener('abort', cancelTask);
    try {
      const response = await task;
      return {
        status: response.info().status,
        headers: mapKeys(
          // On iOS the headers come in an event that can arrive too late.
          (response.info().headers ?? {}) as Record<string, string>,
          (_value, name) => name.toLowerCase(),
        ),
        body: encoding.decodeBase64((response.base64() ?? '') as string),
      };
    } finally {
      signal.removeEventListener('abort', cancelTask);
      DeviceEventEmitter.removeAllListeners(PROGRESS_EVENT_NAME);
    }
  },
};
