import './support/mockBlobUtil';

import { Linking } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { shareTarget } from '../../src/native/shareTarget';
import { flushPromises } from '../support/waiting';
import { setPlatform } from './support/setPlatform';

const fs = jest.mocked(ReactNativeBlobUtil.fs);
const NO_FILES = { files: [], failedFileNames: [] };

function launchWithUrl(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return shareTarget.getLaunchFiles();
}

test('a launch from the home screen has no files', async () => {
  expect(await launchWithUrl(null)).toEqual(NO_FILES);
});

describe('iOS', () => {
  const url = 'file:///private/var/app/Documents/Inbox/Anlage%20%233.pdf';
  const expectedFiles = {
    files: [
      {
        path: '/var/app/Documents/Inbox/Anlage #3.pdf',
        fileName: 'Anlage #3.pdf',
        mimeType: '',
      },
    ],
    failedFileNames: [],
  };

  test("a launch gives the Inbox copy under the sweep's path", async () => {
    expect(await launchWithUrl(url)).toEqual(expectedFiles);
  });

  test('a listener receives a file that arrives later', async () => {
    const listener = jest.fn();
    shareTarget.subscribe(listener);

    jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url });
    await flushPromises();

    expect(listener).toHaveBeenCalledWith(expectedFiles);
  });

  test.each([
    'file:///var/other/Documents/Inbox/a.pdf',
    'file:///var/app/Library/Application%20Support/mailbox',
    'file:///var/app/Documents/Inbox/%2E%2E',
  ])('%s is not an Inbox copy', async otherUrl => {
    expect((await launchWithUrl(otherUrl)).files).toEqual([]);
  });
});

describe('Android', () => {
  const batchId = '0f8fad5b-d9cb-469f-a165-70867728950e';
  const directory = `${fs.dirs.CacheDir}/${batchId}`;
  const manifest = [
    { fileName: 'Defekt.pdf', mimeType: '', isCopied: false },
    { fileName: 'Urteil.pdf', mimeType: 'application/pdf', isCopied: true },
  ];

  beforeEach(() => {
    setPlatform('android');
    fs.exists.mockImplementation(async () => fs.unlink.mock.calls.length === 0);
    fs.stat.mockResolvedValue({ size: 1 } as never);
    fs.readFile.mockResolvedValue(btoa(JSON.stringify(manifest)));
  });

  test('a batch gives its copied files and names the others', async () => {
    expect(await launchWithUrl(`siegelpost-share:${batchId}`)).toEqual({
      files: [
        {
          path: `${directory}/1`,
          fileName: 'Urteil.pdf',
          mimeType: 'application/pdf',
        },
      ],
      failedFileNames: ['Defekt.pdf'],
    });
  });

  test('a repeated intent gives no files', async () => {
    await launchWithUrl(`siegelpost-share:${batchId}`);

    expect(await launchWithUrl(`siegelpost-share:${batchId}`)).toEqual(
      NO_FILES,
    );
  });

  test('a URL that names no batch gives no files', async () => {
    expect(await launchWithUrl('siegelpost-share:../files')).toEqual(NO_FILES);
  });
});
