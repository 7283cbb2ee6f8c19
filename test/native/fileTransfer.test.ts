import './support/mockBlobUtil';

import ReactNativeBlobUtil from 'react-native-blob-util';

import { fileTransfer } from '../../src/native/fileTransfer';

const fetch = jest.mocked(ReactNativeBlobUtil.fetch);
const request = {
  method: 'GET',
  url: 'https://backend.test/attachments',
  headers: {},
  signal: new AbortController().signal,
} as const;

function queueResponse(info: object, base64: string) {
  const response = Promise.resolve({ info: () => info, base64: () => base64 });
  const task = Object.assign(response, { cancel: jest.fn() });
  fetch.mockReturnValue(task as never);
  return task;
}

test('sends and requests base64, so that no byte is decoded as text', async () => {
  queueResponse({ status: 200 }, '');

  await fileTransfer.sendRequest({
    ...request,
    method: 'POST',
    headers: { 'Content-Type': 'application/octet-stream' },
    body: new Uint8Array([1, 2, 3]),
  });

  expect(fetch).toHaveBeenCalledWith(
    'POST',
    request.url,
    { 'Content-Type': 'application/octet-stream', 'RNFB-Response': 'base64' },
    'AQID',
  );
});

test('resolves with an error status and lower-case header names', async () => {
  queueResponse({ status: 429, headers: { 'Retry-After': '5' } }, 'AQID');

  expect(await fileTransfer.sendRequest(request)).toEqual({
    status: 429,
    headers: { 'retry-after': '5' },
    body: new Uint8Array([1, 2, 3]),
  });
});

test('aborting cancels the native task', () => {
  const task = queueResponse({ status: 200 }, '');
  const controller = new AbortController();
  void fileTransfer.sendRequest({ ...request, signal: controller.signal });

  controller.abort();

  expect(task.cancel).toHaveBeenCalledTimes(1);
});
