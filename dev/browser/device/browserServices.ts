import { version } from '../../../package.json';
import type { Services } from '../../../src/device/services';
import { BACKEND_PATH } from '../../controlProtocol';
import { systemSettings } from '../systemSettings';
import { appLifecycle } from './appLifecycle';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { clock } from './clock';
import { cryptography } from './cryptography';
import { encoding } from './encoding';
import { files } from './files';
import { fileTransfer, httpAdapter, network } from './network';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { shareTarget } from './shareTarget';
import { sharing } from './sharing';
import { keyValueStore, secureStore } from './stores';

export const browserServices: Services = {
  appLifecycle,
  biometrics,
  camera,
  clock,
  config: { backendUrl: location.origin + BACKEND_PATH, appVersion: version },
  crashReporter: { reportCrash: error => reportError(error) },
  cryptography,
  encoding,
  files,
  fileTransfer,
  httpAdapter,
  keyValueStore,
  locale: {
    getLanguageTags() {
      const { languageTag } = systemSettings.get();
      return languageTag ? [languageTag] : [...navigator.languages];
    },
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  network,
  PdfView,
  pickers,
  secureStore,
  shareTarget,
  sharing,
};
