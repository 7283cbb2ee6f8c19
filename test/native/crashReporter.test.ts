import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';

import type { CrashReporter } from '../../src/device/services';
import { startCrashReporter } from '../../src/native/crashReporter';

// The JavaScript SDK is real; only the native module that uploads is replaced.
jest.mock('@sentry/react-native', () => {
  jest.requireActual('react-native').NativeModules.RNSentry = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    addBreadcrumb: jest.fn(),
    captureEnvelope: jest.fn(),
    disableNativeFramesTracking: jest.fn(),
    initNativeSdk: jest.fn(async () => true),
    fetchNativeDeviceContexts: async () => ({
      user: { id: 'installation-id' },
      contexts: { device: { model: 'iPhone17,1', name: 'Weidners iPhone' } },
    }),
    fetchNativeRelease: async () => ({ id: 'app', version: '1', build: '1' }),
    fetchNativeSdkInfo: async () => null,
  };
  return jest.requireActual('@sentry/react-native');
});

const nativeSentry = NativeModules.RNSentry;
const SUBJECT = 'Kuendigungsschutzklage';
const RECIPIENT = 'Weidner';
const FILE_NAME = 'Gutachten.pdf';
const MAIL_CONTENT = new RegExp([SUBJECT, RECIPIENT, FILE_NAME].join('|'));

async function readLastEnvelope() {
  await Sentry.flush();
  return Buffer.from(
    nativeSentry.captureEnvelope.mock.lastCall[0],
    'base64',
  ).toString();
}

function createReleaseError(message: string) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at sendDraft (address at /var/Siegelpost.app/main.jsbundle:1:4711)`;
  return error;
}

test('without a DSN, Sentry is not started', () => {
  startCrashReporter('').reportCrash(new Error('crash'));

  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  let crashReporter: CrashReporter;

  beforeAll(() => {
    ErrorUtils.setGlobalHandler(jest.fn());
    crashReporter = startCrashReporter('https://key@sentry.test/1');
  });

  test('a crash report holds no subject, recipient or file name', async () => {
    const url = `https://backend.test/directory?q=${RECIPIENT}`;
    const error = createReleaseError(
      `Cannot send "${SUBJECT}"\n${url}\n    at ${FILE_NAME}:1:1`,
    );
    Object.assign(error, { cause: new Error(FILE_NAME), config: { url } });
    Sentry.addBreadcrumb({ type: 'http', data: { url } });

    ErrorUtils.getGlobalHandler()(error, true);

    const envelope = await readLastEnvelope();
    expect(envelope).toContain('"level":"fatal"');
    expect(envelope).not.toMatch(MAIL_CONTENT);
    expect(JSON.stringify(nativeSentry.addBreadcrumb.mock.calls)).not.toMatch(
      MAIL_CONTENT,
    );
  });

  test('a thrown value that is no Error is not serialized', async () => {
    nativeSentry.captureEnvelope.mockClear();

    crashReporter.reportCrash({ subject: SUBJECT });

    expect(await readLastEnvelope()).not.toMatch(MAIL_CONTENT);
  });

  test('a crash report keeps the error type, stack and device model', async () => {
    crashReporter.reportCrash(
      createReleaseError('undefined is not a function'),
    );

    const [, , eventJson] = (await readLastEnvelope()).split('\n');
    expect(JSON.parse(eventJson!)).toMatchObject({
      contexts: { device: { model: 'iPhone17,1' } },
      exception: {
        values: [
          {
            type: 'TypeError',
            stacktrace: {
              frames: [
                { filename: 'app:///main.jsbundle', function: 'sendDraft' },
              ],
            },
          },
        ],
      },
    });
  });

  test('the native SDK collects nothing but crashes', () => {
    expect(nativeSentry.initNativeSdk.mock.lastCall[0]).toMatchObject({
      maxBreadcrumbs: 0,
      enableAppHangTracking: false,
      enableAutoBreadcrumbTracking: false,
      enableAutoSessionTracking: false,
      enableCaptureFailedRequests: false,
      enableMemoryIntrospection: false,
      enableNetworkBreadcrumbs: false,
      sendClientReports: false,
    });
  });
});
