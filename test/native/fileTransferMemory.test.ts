import './support/mockQuickCrypto';

import { DeviceEventEmitter } from 'react-native';

import { fileTransfer } from '../../src/native/fileTransfer';

// The library's own JavaScript runs here, on a stand-in for its native module.
jest.mock('react-native-blob-util', () => {
  jest.requireActual('react-native').NativeModules.ReactNativeBlobUtil = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getConstants: () => ({}),
    fetchBlobForm: jest.fn(),
    fetchBlob: (...args: unknown[]) => {
      const callback = args.at(-1) as (...result: unknown[]) => void;
      setImmediate(() => callback(null, 'base64', 'AQID', { status: 200 }));
    },
  };
  return jest.requireActual('react-native-blob-util');
});

test('a finished request leaves no listener that would retain its bodies', async () => {
  const addListener = jest.spyOn(DeviceEventEmitter, 'addListener');
  const countListeners = () =>
    [...new Set(addListener.mock.calls.map(([eventName]) => eventName))].map(
      eventName => DeviceEventEmitter.listenerCount(eventName),
    );
  const sendRequest = () =>
    fileTransfer.sendRequest({
      method: 'GET',
      url: 'https://backend.test/attachments',
      headers: {},
      signal: new AbortController().signal,
    });
  await sendRequest();
  const expectedCounts = countListeners();

  await sendRequest();

  expect(addListener).toHaveBeenCalled();
  expect(countListeners()).toEqual(expectedCounts);
});
