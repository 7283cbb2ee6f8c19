import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { pickers } from '../../src/native/pickers';
import { setPlatform } from './support/setPlatform';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const NO_FILES = { files: [], failedFileNames: [] };

describe('pickFiles', () => {
  const document = {
    uri: 'content://provider/1',
    name: '../Anlage #3.pdf',
    type: 'application/pdf',
  };

  beforeEach(() => {
    jest.mocked(pick).mockResolvedValue([document] as never);
  });

  test("F4: a copy has a fixed name, and reports the provider's name", async () => {
    jest.mocked(keepLocalCopy).mockImplementation(async ({ files: [file] }) => [
      {
        status: 'success',
        sourceUri: file.uri,
        localUri: `file:///my%20cache/${file.fileName}`,
      },
    ]);

    expect((await pickers.pickFiles()).files).toEqual([
      {
        path: '/my cache/document',
        fileName: document.name,
        mimeType: 'application/pdf',
      },
    ]);
  });

  test('a copy that fails is reported by name', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([
        { status: 'error', sourceUri: document.uri, copyError: 'ENOSPC' },
      ]);

    expect(await pickers.pickFiles()).toEqual({
      files: [],
      failedFileNames: [document.name],
    });
  });

  test('a cancel gives no files', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickers.pickFiles()).toEqual(NO_FILES);
  });
});

describe('pickPhotos', () => {
  beforeEach(() => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
  });

  test('asks for photos that are encoded again, without their location', async () => {
    await pickers.pickPhotos();

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 0,
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
  });

  test('a cancel gives no files', async () => {
    expect(await pickers.pickPhotos()).toEqual(NO_FILES);
  });

  test.each([
    [
      'ios',
      '0F8FAD5B-D9CB-469F-A165-70867728950E.jpg',
      'image/jpg',
      'IMG_0F8FAD5B.jpg',
    ],
    ['android', 'Schaden.heic', 'image/heic', 'Schaden.jpg'],
    ['android', 'Plan.png', 'image/png', 'Plan.png'],
  ] as const)(
    'on %s names %s (%s) as %s',
    async (os, fileName, type, expectedName) => {
      setPlatform(os);
      jest.mocked(launchImageLibrary).mockResolvedValue({
        assets: [{ uri: 'file:///tmp/photo', fileName, type }],
      });

      expect((await pickers.pickPhotos()).files).toMatchObject([
        { path: '/tmp/photo', fileName: expectedName },
      ]);
    },
  );

  test('an error code rejects', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

    await expect(pickers.pickPhotos()).rejects.toThrow('errorCode=others');
  });
});
