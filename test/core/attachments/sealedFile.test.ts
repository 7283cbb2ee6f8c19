import fc from 'fast-check';

import { CorruptFileError } from '../../../src/core/attachments/errors';
import { CHUNK_BYTES } from '../../../src/core/attachments/sealedFile';
import { SealedFileStore } from '../../../src/core/attachments/sealedFileStore';
import { StorageError } from '../../../src/device/errors';
import { computeSha256 } from '../../fakes/device/nodeCryptography';
import { createFakes } from '../../support/testContext';
import { createContent } from './attachmentFixtures';

const PROPERTY_OPTIONS = { seed: 4711, numRuns: 200 };
const ROOT_DIRECTORY = '/persistent/mailbox/account/files';

function createStore(device = createFakes().device, keyByte = 1) {
  const store = new SealedFileStore({
    services: device.services,
    accountId: 'account',
    dataKey: new Uint8Array(32).fill(keyByte),
  });

  async function sealFile(fileId: string, content: Uint8Array) {
    const file = await store.createFile({ fileId, sizeBytes: content.length });
    for (let index = 0; index < file.chunkCount; index++) {
      const start = index * CHUNK_BYTES;
      await file.writeChunk(
        index,
        content.subarray(start, start + CHUNK_BYTES),
      );
    }
  }

  async function readFile(fileId: string, sizeBytes: number) {
    const file = await store.openFile({ fileId, sizeBytes });
    const chunks = [];
    for (let index = 0; index < file.chunkCount; index++) {
      chunks.push(await file.readChunk(index));
    }
    return Buffer.concat(chunks);
  }

  async function copyEntry(source: string, destination: string) {
    const bytes = await device.files.readFile(`${ROOT_DIRECTORY}/${source}`);
    device.files.putFile(`${ROOT_DIRECTORY}/${destination}`, bytes);
  }

  return { device, sealFile, readFile, copyEntry };
}

const sizeArbitrary = fc.oneof(
  fc.nat(3 * CHUNK_BYTES),
  fc.constantFrom(0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1),
);

/** Returns the damaged bytes of an entry, or null to delete it. */
type Damage = (bytes: Uint8Array) => Uint8Array | null;

const damageArbitrary = fc.oneof<fc.Arbitrary<Damage>[]>(
  fc.tuple(fc.nat(), fc.nat(7)).map(([position, bit]) => bytes => {
    const damaged = Buffer.from(bytes);
    const index = position % bytes.length;
    damaged.writeUInt8(damaged.readUInt8(index) ^ (1 << bit), index);
    return damaged;
  }),
  fc.nat().map(length => bytes => bytes.subarray(0, length % bytes.length)),
  fc
    .uint8Array({ minLength: 1 })
    .map(suffix => bytes => Buffer.concat([bytes, suffix])),
  fc.uint8Array().map(replacement => () => replacement),
  fc.constant(() => null),
);

test('a file of any size opens with the bytes that were sealed', async () => {
  await fc.assert(
    fc.asyncProperty(sizeArbitrary, async sizeBytes => {
      const { sealFile, readFile } = createStore();
      const content = createContent(sizeBytes);
      await sealFile('a', content);

      const opened = await readFile('a', sizeBytes);

      expect(computeSha256(opened)).toBe(computeSha256(content));
    }),
    PROPERTY_OPTIONS,
  );
});

test('any damage to the key or a chunk is reported as corruption', async () => {
  await fc.assert(
    fc.asyncProperty(
      sizeArbitrary,
      fc.nat(),
      damageArbitrary,
      async (sizeBytes, entryIndex, damageBytes) => {
        const { device, sealFile, readFile } = createStore();
        await sealFile('a', createContent(sizeBytes));
        const paths = [...device.files.getContents().keys()];
        const path = paths[entryIndex % paths.length] ?? '';
        const damaged = damageBytes(await device.files.readFile(path));
        await (damaged
          ? device.files.writeFile(path, damaged)
          : device.files.remove(path));

        await expect(readFile('a', sizeBytes)).rejects.toThrow(
          CorruptFileError,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a chunk cannot be moved to another index', async () => {
  const { sealFile, readFile, copyEntry } = createStore();
  await sealFile('a', createContent(2 * CHUNK_BYTES));

  await copyEntry('a/1', 'a/0');

  await expect(readFile('a', 2 * CHUNK_BYTES)).rejects.toThrow(
    CorruptFileError,
  );
});

test('a file cannot be cut at a chunk boundary', async () => {
  const { sealFile, readFile } = createStore();
  await sealFile('a', createContent(2 * CHUNK_BYTES));

  await expect(readFile('a', CHUNK_BYTES)).rejects.toThrow(CorruptFileError);
});

test('a file cannot be replaced by another one, key included', async () => {
  const { sealFile, readFile, copyEntry } = createStore();
  await sealFile('a', new Uint8Array([1]));
  await sealFile('b', new Uint8Array([2]));

  await copyEntry('b/key', 'a/key');
  await copyEntry('b/0', 'a/0');

  await expect(readFile('a', 1)).rejects.toThrow(CorruptFileError);
});

test('each file has a key of its own', async () => {
  const { sealFile, readFile, copyEntry } = createStore();
  await sealFile('a', new Uint8Array([1]));
  await sealFile('b', new Uint8Array([1]));

  await copyEntry('b/0', 'a/0');

  await expect(readFile('a', 1)).rejects.toThrow(CorruptFileError);
});

test('the key of another mailbox opens nothing', async () => {
  const { device, sealFile } = createStore();
  await sealFile('a', new Uint8Array([1]));

  const { readFile } = createStore(device, 2);

  await expect(readFile('a', 1)).rejects.toThrow(CorruptFileError);
});

test('a failed read of an existing file is not taken for corruption', async () => {
  const { device, sealFile, readFile } = createStore();
  await sealFile('a', new Uint8Array([1]));

  jest
    .spyOn(device.files, 'readFile')
    .mockRejectedValue(new StorageError('io'));

  await expect(readFile('a', 1)).rejects.toThrow(StorageError);
});
