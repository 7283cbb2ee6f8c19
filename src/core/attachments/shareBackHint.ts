import type { KeyValueStore } from '../../device/keyValueStore';

const HINT_KEY = 'attachments/v1/isShareBackHintShown';

/** Resolves with true the first time only. A storage error hides the hint. */
export async function claimShareBackHint(
  keyValueStore: KeyValueStore,
): Promise<boolean> {
  try {
    const rows = await keyValueStore.getMany([HINT_KEY]);
    if (rows[HINT_KEY]) {
      return false;
    }
    await keyValueStore.setMany({ [HINT_KEY]: 'true' });
    return true;
  } catch {
    return false;
  }
}
