import './support/mockBlobUtil';

import { basename, dirname } from 'node:path/posix';

import ReactNativeBlobUtil, {
  type ReactNativeBlobUtilStat,
} from 'react-native-blob-util';

import { getDirectories } from '../../src/native/directories';
import { files } from '../../src/native/files';
import { setPlatform } from './support/setPlatform';

const fs = jest.mocked(ReactNativeBlobUtil.fs);
const CACHE = '/var/app/Library/Caches';
const UUID = '0F8FAD5B-D9CB-469F-A165-70867728950E';

function isSystemCopy(path: string) {
  return getDirectories().systemCopyLocations.some(
    ({ directory, namePattern }) =>
      directory === dirname(path) && namePattern.test(basename(path)),
  );
}

function createStat(fields: object) {
  return fields as ReactNativeBlobUtilStat;
}

test.each([
  ['ios', `${CACHE}/${UUID}`],
  ['ios', `/var/app/tmp/${UUID}.jpg`],
  ['ios', '/var/app/tmp/app.siegelpost-Inbox'],
  ['ios', '/var/app/Documents/Inbox/Urteil.pdf'],
  ['android', `${CACHE}/${UUID.toLowerCase()}`],
  ['android', `${CACHE}/rn_image_picker_lib_temp_1.jpg`],
] as const)('F6: on %s the sweep covers %s', (os, path) => {
  setPlatform(os);

  expect(isSystemCopy(path)).toBe(true);
});

test.each(['plain', 'io.sentry'])(
  'the cache entry %s is no system copy',
  name => {
    expect(isSystemCopy(`${CACHE}/${name}`)).toBe(false);
  },
);

test('creating an existing directory succeeds', async () => {
  fs.mkdir.mockRejectedValue({ code: 'EEXIST' });
  fs.isDir.mockResolvedValue(true);

  await expect(files.createDirectory('/a')).resolves.toBeUndefined();
});

test('a listing has numeric sizes, and omits an entry that vanished', async () => {
  fs.isDir.mockResolvedValue(true);
  fs.lstat.mockResolvedValue([
    createStat({ filename: 'a', size: '7' }),
    null as never,
  ]);

  expect(await files.listDirectory('/a')).toEqual([
    { name: 'a', sizeBytes: 7 },
  ]);
});

describe('a missing path', () => {
  beforeEach(() => {
    fs.exists.mockResolvedValue(false);
    fs.isDir.mockResolvedValue(false);
  });

  test('has no entries', async () => {
    expect(await files.listDirectory('/a')).toEqual([]);
  });

  test('has no size', async () => {
    expect(await files.getSize('/a')).toBeNull();
  });

  test('is not unlinked, which would fail on Android', async () => {
    await files.remove('/a');

    expect(fs.unlink).not.toHaveBeenCalled();
  });
});

test.each(['writeFile', 'appendFile'] as const)(
  '%s passes base64',
  async name => {
    await files[name]('/a', new Uint8Array([1, 2, 3]));

    expect(fs[name]).toHaveBeenCalledWith('/a', 'AQID', 'base64');
  },
);

test.each([
  'write failed: ENOSPC (No space left on device)',
  "File '/a' could not be written; error: Error Domain=NSCocoaErrorDomain Code=640",
])('the error "%s" is a full disk', async message => {
  fs.writeFile.mockRejectedValueOnce({ code: 'EUNSPECIFIED', message });

  await expect(files.writeFile('/a', new Uint8Array(1))).rejects.toMatchObject({
    kind: 'disk_full',
  });
});

describe('readRange', () => {
  beforeEach(() => {
    fs.exists.mockResolvedValue(true);
    fs.stat.mockResolvedValue(createStat({ size: 10 }));
    fs.readFile.mockResolvedValue('AQID');
  });

  test('stops at the end of the file', async () => {
    expect(await files.readRange('/a', 7, 100)).toEqual(
      new Uint8Array([1, 2, 3]),
    );
    expect(fs.slice).toHaveBeenCalledWith('/a', expect.any(String), 7, 10);
  });

  test('puts its slice where the sweep finds it after a crash', async () => {
    await files.readRange('/a', 0, 3);

    expect(isSystemCopy(fs.slice.mock.lastCall![1])).toBe(true);
  });

  test('removes its slice when the read fails', async () => {
    fs.readFile.mockRejectedValue(new Error('I/O error'));

    await expect(files.readRange('/a', 0, 3)).rejects.toMatchObject({
      kind: 'io',
    });
    expect(fs.unlink).toHaveBeenCalledWith(fs.slice.mock.lastCall![1]);
  });

  test('rejects a slice that a full disk cut short', async () => {
    await expect(files.readRange('/a', 0, 5)).rejects.toMatchObject({
      kind: 'disk_full',
    });
  });
});
