import type { Clock } from '../../../src/device/clock';
import type { PdfViewProps } from '../../../src/device/pdfView';
import type { Services } from '../../../src/device/services';
import type { RawRequest, ServerResponse } from '../server/httpMessages';
import type { TestServer } from '../server/testServer';
import { FakeAppLifecycle } from './fakeAppLifecycle';
import { FakeBiometrics } from './fakeBiometrics';
import { FakeCamera } from './fakeCamera';
import type { FakeClock } from './fakeClock';
import { FakeDisk } from './fakeDisk';
import { FakeNetwork } from './fakeNetwork';
import { FakePickers } from './fakePickers';
import { FakeProcess } from './fakeProcess';
import { FakeShareTarget } from './fakeShareTarget';
import { FakeSharing } from './fakeSharing';
import { createFileTransfer, createHttpAdapter } from './fakeTransport';
import { FakeView } from './fakeView';
import { MemoryFiles } from './memoryFiles';
import { MemoryKeyValueStore } from './memoryKeyValueStore';
import { MemorySecureStore } from './memorySecureStore';
import { nodeCryptography, nodeEncoding } from './nodeCryptography';

/** A phone in memory. The app gets `services`; tests use the other members. */
export class FakeDevice {
  readonly disk = new FakeDisk(() => this.killApp());
  readonly keyValueStore = new MemoryKeyValueStore(this.disk);
  readonly secureStore = new MemorySecureStore(this.disk);
  readonly appLifecycle = new FakeAppLifecycle();
  readonly biometrics = new FakeBiometrics();
  readonly camera = new FakeCamera();
  readonly network = new FakeNetwork();
  readonly pdfView = new FakeView<PdfViewProps>();
  readonly reportedCrashes: unknown[] = [];
  readonly files = new MemoryFiles(this.disk);
  readonly pickers = new FakePickers(this.files);
  readonly shareTarget = new FakeShareTarget(this.files);
  readonly sharing = new FakeSharing(this.files);
  readonly clock: FakeClock;
  languageTags = ['en-GB'];
  timeZone = 'Europe/Berlin';
  process = new FakeProcess();
  services: Services;

  constructor(private readonly server: TestServer) {
    this.clock = server.clock;
    this.services = this.createServices();
  }

  killApp(): void {
    this.process.kill();
    this.appLifecycle.removeAllListeners();
    this.network.removeAllListeners();
    this.shareTarget.removeAllListeners();
  }

  /** Kills the app, keeps its storage, and replaces `services`. */
  restartApp(): Services {
    this.killApp();
    this.appLifecycle.setState('active');
    this.process = new FakeProcess();
    this.services = this.createServices();
    return this.services;
  }

  /** Every key, row, path and file outside the secure store, as one text. */
  dumpStorage(): string {
    const files = [...this.files.getContents()].map(([path, bytes]) => [
      path,
      nodeEncoding.decodeUtf8(bytes),
    ]);
    return [...this.keyValueStore.rows, ...files].flat().join('\n');
  }

  private async sendRequest(request: RawRequest): Promise<ServerResponse> {
    if (!this.network.isConnected()) {
      throw new Error('The device has no network connection');
    }
    return this.server.receiveRequest(request);
  }

  private createServices(): Services {
    const { process } = this;
    const sendRequest = process.bindFunction(this.sendRequest.bind(this));
    const clock: Clock = {
      getWallTime: () => this.clock.getWallTime(),
      getMonotonicTime: () => this.clock.getMonotonicTime(),
      startTimer: (callback, delayMs) =>
        this.clock.startTimer(process.bindCallback(callback), delayMs),
    };
    return {
      appLifecycle: this.appLifecycle,
      biometrics: process.bindAsyncMethods(this.biometrics),
      camera: this.camera,
      clock,
      config: { backendUrl: this.server.url, appVersion: '1.0.0' },
      crashReporter: { reportCrash: error => this.reportedCrashes.push(error) },
      cryptography: nodeCryptography,
      encoding: nodeEncoding,
      files: process.bindAsyncMethods(this.files),
      fileTransfer: createFileTransfer(sendRequest),
      httpAdapter: createHttpAdapter(sendRequest, clock),
      keyValueStore: process.bindAsyncMethods(this.keyValueStore),
      locale: {
        getLanguageTags: () => this.languageTags,
        getTimeZone: () => this.timeZone,
      },
      network: this.network,
      PdfView: this.pdfView.Component,
      pickers: process.bindAsyncMethods(this.pickers),
      secureStore: process.bindAsyncMethods(this.secureStore),
      shareTarget: this.shareTarget,
      sharing: process.bindAsyncMethods(this.sharing),
    };
  }
}
