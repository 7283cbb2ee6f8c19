import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { AppLifecycle } from './appLifecycle';
import type { Biometrics } from './biometrics';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { Encoding } from './encoding';
import type { Files } from './files';
import type { FileTransfer } from './fileTransfer';
import type { KeyValueStore } from './keyValueStore';
import type { Network } from './network';
import type { PdfViewProps } from './pdfView';
import type { Pickers } from './pickers';
import type { SecureStore } from './secureStore';
import type { ShareTarget } from './shareTarget';
import type { Sharing } from './sharing';

export interface AppConfig {
  /** Without a trailing slash. */
  backendUrl: string;
  appVersion: string;
}

export interface Locale {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** An IANA name such as Europe/Berlin. */
  getTimeZone(): string;
}

export interface CrashReporter {
  /** For crashes that an error boundary keeps from the global handler. */
  reportCrash(error: unknown): void;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  appLifecycle: AppLifecycle;
  biometrics: Biometrics;
  camera: Camera;
  clock: Clock;
  config: AppConfig;
  crashReporter: CrashReporter;
  cryptography: Cryptography;
  encoding: Encoding;
  files: Files;
  fileTransfer: FileTransfer;
  httpAdapter: AxiosAdapter;
  keyValueStore: KeyValueStore;
  locale: Locale;
  network: Network;
  PdfView: ComponentType<PdfViewProps>;
  pickers: Pickers;
  secureStore: SecureStore;
  shareTarget: ShareTarget;
  sharing: Sharing;
}
