import { CancelledError } from '../../../src/core/state/cancellation';
import { CorruptRecordError } from '../../../src/core/vault/vault';
import { createFakes, createTestContext } from '../../support/testContext';

const LARGE_RECORD = { text: 'ä'.repeat(1_200_000) };

function createVault() {
  const { device, server } = createFakes();
  const reopenVault = () => {
    device.restartApp();
    return createTestContext(device, server.lawyer).vault;
  };
  return {
    device,
    rows: device.keyValueStore.rows,
    vault: reopenVault(),
    reopenVault,
  };
}

test('a record of several megabytes is stored in rows under 1 MB', async () => {
  const { reopenVault, rows, vault } = createVault();
  await vault.write({ draft: LARGE_RECORD });

  expect(Math.max(...[...rows.values()].map(row => row.length))).toBeLessThan(
    1_000_000,
  );
  expect(await reopenVault().read('draft')).toEqual(LARGE_RECORD);
});

test('a record that shrinks leaves no rows behind', async () => {
  const { reopenVault, rows, vault } = createVault();
  await vault.write({ draft: LARGE_RECORD });

  await reopenVault().write({ draft: { text: '' } });

  expect(rows.size).toBe(1);
});

test('a write and a deletion take effect together across a crash', async () => {
  const { device, reopenVault, vault } = createVault();
  await vault.write({ old: { value: 1 } });
  device.disk.scheduleFault('crash_after');
  void vault.write({ old: null, new: { value: 2 } });
  await device.process.exited;

  const reopened = reopenVault();

  expect([await reopened.read('old'), await reopened.read('new')]).toEqual([
    null,
    { value: 2 },
  ]);
});

test('a record can be deleted on a full disk', async () => {
  const { device, rows, vault } = createVault();
  await vault.write({ draft: LARGE_RECORD });
  device.disk.isFull = true;

  await vault.write({ draft: null });

  expect(rows.size).toBe(0);
});

test('a row copied to another key does not open', async () => {
  const { rows, vault } = createVault();
  await vault.write({ first: { value: 1 }, second: { value: 2 } });
  const [firstKey, secondKey] = rows.keys();
  rows.set(secondKey!, rows.get(firstKey!)!);

  await expect(vault.read('second')).rejects.toThrow(CorruptRecordError);
});

test('a record with a missing part does not open', async () => {
  const { rows, vault } = createVault();
  await vault.write({ draft: LARGE_RECORD });
  rows.delete([...rows.keys()].at(-1)!);

  await expect(vault.read('draft')).rejects.toThrow(CorruptRecordError);
});

test('a closed vault refuses writes', async () => {
  const { vault } = createVault();
  await vault.close();

  await expect(vault.write({ draft: {} })).rejects.toThrow(CancelledError);
});

test('a corrupt record does not affect those that are read with it', async () => {
  const { rows, vault } = createVault();
  await vault.write({ corrupt: { value: 1 }, intact: { value: 2 } });
  rows.set(
    [...rows.keys()].find(key => key.endsWith('corrupt'))!,
    '1:1:AAAA',
  );

  expect(await vault.readMany(['corrupt', 'absent', 'intact'])).toEqual([
    expect.any(CorruptRecordError),
    null,
    { value: 2 },
  ]);
});
