import type { NativeConfig } from 'react-native-config';

import { version } from '../../app.json';
import type { AppConfig } from '../device/services';

export function parseAppConfig({ BACKEND_URL = '' }: NativeConfig): AppConfig {
  const urlPattern = __DEV__ ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  if (!urlPattern.test(BACKEND_URL)) {
    throw new Error(
      `BACKEND_URL in .env must be an https URL, or an http URL in a debug build: received "${BACKEND_URL}"`,
    );
  }
  return { backendUrl: BACKEND_URL.replace(/\/+$/, ''), appVersion: version };
}
