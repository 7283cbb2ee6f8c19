import axios from 'axios';
import { Platform } from 'react-native';
import Config from 'react-native-config';

import type { Services } from '../device/services';
import { appLifecycle } from './appLifecycle';
import { androidBiometrics, iosBiometrics } from './biometrics';
import { camera } from './camera';
import { clock } from './clock';
import { parseAppConfig } from './config';
import { startCrashReporter } from './crashReporter';
import { cryptography } from './cryptography';
import { encoding } from './encoding';
import { files } from './files';
import { fileTransfer } from './fileTransfer';
import { keyValueStore } from './keyValueStore';
import { locale } from './locale';
import { createNetwork } from './network';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { secureStore } from './secureStore';
import { shareTarget } from './shareTarget';
import { createSharing } from './sharing';

export function createNativeServices(): Services {
  return {
    crashReporter: startCrashReporter(Config.SENTRY_DSN),
    appLifecycle,
    biometrics: Platform.OS === 'android' ? androidBiometrics : iosBiometrics,
    camera,
    clock,
    config: parseAppConfig(Config),
    cryptography,
    encoding,
    files,
    fileTransfer,
    httpAdapter: axios.getAdapter('xhr'),
    keyValueStore,
    locale,
    network: createNetwork(),
    PdfView,
    pickers,
    secureStore,
    shareTarget,
    sharing: createSharing(),
  };
}
