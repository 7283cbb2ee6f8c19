import { saveDocuments } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';

import { createSharing } from '../../src/native/sharing';
import { setPlatform } from './support/setPlatform';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn().mockResolvedValue([{ error: null }]),
}));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  viewDocument: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const fileName = 'Anlage #3 – 50% & mehr.pdf';
const mimeType = 'application/pdf';
const file = { path: `/cache/${fileName}`, fileName, mimeType };
const url = 'file:///cache/Anlage%20%233%20%E2%80%93%2050%25%20%26%20mehr.pdf';

test('F3: shares one file as a percent-encoded URL with its type', async () => {
  await createSharing().shareFiles([file]);

  expect(Share.open).toHaveBeenLastCalledWith({
    url,
    type: mimeType,
    failOnCancel: false,
  });
});

test('shares several files as a list', async () => {
  await createSharing().shareFiles([file, file]);

  expect(Share.open).toHaveBeenLastCalledWith({
    urls: [url, url],
    type: mimeType,
    failOnCancel: false,
  });
});

test.each([
  ['ios', true],
  ['android', false],
] as const)('on %s, dialogsCoverLock is %s', (platform, expected) => {
  setPlatform(platform);

  expect(createSharing().dialogsCoverLock).toBe(expected);
});

describe('saveFile', () => {
  test('saves a copy under the real name', async () => {
    expect(await createSharing().saveFile(file)).toBe('saved');
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: [url],
      fileName,
      mimeType,
      copy: true,
    });
  });

  test('a cancel is not an error', async () => {
    jest
      .mocked(saveDocuments)
      .mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await createSharing().saveFile(file)).toBe('cancelled');
  });

  test('an error inside the result rejects', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValueOnce([
        { uri: url, name: null, error: 'No output stream found' },
      ]);

    await expect(createSharing().saveFile(file)).rejects.toMatchObject({
      name: 'StorageError',
    });
  });
});

describe('viewFile', () => {
  test('does not exist on iOS', () => {
    expect(createSharing().viewFile).toBeNull();
  });

  test('grants read access only', async () => {
    setPlatform('android');

    expect(await createSharing().viewFile?.(file)).toBe('opened');
    expect(viewDocument).toHaveBeenLastCalledWith({
      uri: url,
      mimeType,
      grantPermissions: 'read',
    });
  });

  test('reports that no app fits', async () => {
    setPlatform('android');
    jest
      .mocked(viewDocument)
      .mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

    expect(await createSharing().viewFile?.(file)).toBe('no_app');
  });
});
