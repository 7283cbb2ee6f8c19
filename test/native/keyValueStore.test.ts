import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';

import { keyValueStore } from '../../src/native/keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest
    .fn()
    .mockReturnValue({ getMany: jest.fn(), setMany: jest.fn() }),
}));

const storage = jest.mocked(createAsyncStorage('siegelpost'));
const keys = range(2_000).map(String);

function createRows(rowKeys: string[]) {
  return Object.fromEntries(rowKeys.map(key => [key, `row ${key}`]));
}

beforeEach(() => jest.clearAllMocks());

test('writes any number of rows in one transaction', async () => {
  await keyValueStore.setMany(createRows(keys));

  expect(storage.setMany.mock.calls).toEqual([[createRows(keys)]]);
});

test('reads more keys than SQLite binds in one statement', async () => {
  storage.getMany.mockImplementation(async batch => {
    if (batch.length > 999) {
      throw new Error('too many SQL variables');
    }
    return createRows(batch);
  });

  expect(await keyValueStore.getMany(keys)).toEqual(createRows(keys));
});

test.each([
  ['database or disk is full (code 13 SQLITE_FULL)', 'disk_full'],
  ['disk I/O error (code 10 SQLITE_IOERR)', 'io'],
])('the error "%s" is %s', async (message, kind) => {
  storage.setMany.mockRejectedValueOnce(new Error(message));

  await expect(keyValueStore.setMany({ a: '1' })).rejects.toMatchObject({
    name: 'StorageError',
    kind,
  });
});
