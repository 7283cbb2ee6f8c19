import { noop, sumBy, uniq } from 'es-toolkit';

import {
  removeAccount,
  resetApp,
  selectAccounts,
  selectAppPhase,
  selectLostAccountCount,
} from '../../../src/reducers/accounts';
import { selectSession } from '../../../src/reducers/connection';
import {
  scanTransferCode,
  submitCertificatePin,
} from '../../../src/reducers/enrolment';
import {
  changePin,
  selectIsLocked,
  setUpPin,
  unlockWithPin,
} from '../../../src/reducers/lock';
import { selectDraftCount } from '../../../src/reducers/outbox';
import type { AppStore } from '../../../src/reducers/store';
import type { FakeDevice } from '../../fakes/device/fakeDevice';
import type { WriteFault } from '../../fakes/device/fakeDisk';
import type { FakeMailbox } from '../../fakes/server/fakeMailbox';
import {
  listSecureItems,
  replaceLawyerCertificate,
  storeDraft,
} from '../../support/accountSteps';
import {
  CERTIFICATE_PIN,
  createTransferCode,
} from '../../support/testCertificates';
import { createFakes, type Fakes } from '../../support/testContext';
import {
  APP_PIN,
  createUnlockedStore,
  getAccountId,
  startStore,
} from '../../support/testStore';
import { flushPromises } from '../../support/waiting';

const NEW_PIN = '975310';
const TEST_TIMEOUT_MS = 120_000;

type MailboxName = 'lawyer' | 'firm';

interface Scenario {
  name: string;
  /** Enrolled beforehand, each with one draft. */
  mailboxNames: MailboxName[];
  applyChange: (store: AppStore, fakes: Fakes) => Promise<unknown>;
  /** Every state that a restart may find: phase, account count and draft count. */
  expectedStates: string[];
}

async function addMailbox(
  store: AppStore,
  { server }: Fakes,
  mailbox: FakeMailbox,
) {
  await store.dispatch(
    scanTransferCode(await createTransferCode(server, mailbox)),
  );
  await store.dispatch(submitCertificatePin(CERTIFICATE_PIN));
}

function removeLawyer(store: AppStore, { server }: Fakes) {
  return store.dispatch(removeAccount(getAccountId(store, server.lawyer)));
}

const SCENARIOS: Scenario[] = [
  {
    name: 'the first setup',
    mailboxNames: [],
    applyChange: async (store, fakes) => {
      await addMailbox(store, fakes, fakes.server.lawyer);
      await store.dispatch(setUpPin(APP_PIN));
    },
    expectedStates: [
      'onboarding accounts=0 drafts=0',
      'pinSetup accounts=1 drafts=0',
      'mail accounts=1 drafts=0',
    ],
  },
  {
    name: 'adding a second mailbox',
    mailboxNames: ['lawyer'],
    applyChange: (store, fakes) => addMailbox(store, fakes, fakes.server.firm),
    expectedStates: ['mail accounts=1 drafts=1', 'mail accounts=2 drafts=1'],
  },
  {
    name: 'replacing a certificate',
    mailboxNames: ['lawyer'],
    applyChange: (store, { server }) => replaceLawyerCertificate(store, server),
    expectedStates: ['mail accounts=1 drafts=1'],
  },
  {
    name: 'changing the PIN',
    mailboxNames: ['lawyer'],
    applyChange: store => store.dispatch(changePin(APP_PIN, NEW_PIN)),
    expectedStates: ['mail accounts=1 drafts=1'],
  },
  {
    name: 'removing one of two mailboxes',
    mailboxNames: ['lawyer', 'firm'],
    applyChange: removeLawyer,
    expectedStates: ['mail accounts=2 drafts=2', 'mail accounts=1 drafts=1'],
  },
  {
    name: 'removing the last mailbox',
    mailboxNames: ['lawyer'],
    applyChange: removeLawyer,
    expectedStates: [
      'mail accounts=1 drafts=1',
      'onboarding accounts=0 drafts=0',
    ],
  },
  {
    name: 'the full reset',
    mailboxNames: ['lawyer'],
    applyChange: store => store.dispatch(resetApp()),
    expectedStates: [
      'mail accounts=1 drafts=1',
      'onboarding accounts=0 drafts=0',
    ],
  },
];

/** As on iOS, a write deletes the item and then adds it, with a fault point between. */
function splitSecureStoreWrites(device: FakeDevice) {
  const { secureStore } = device;
  const addItem = secureStore.set.bind(secureStore);
  jest.spyOn(secureStore, 'set').mockImplementation(async (key, value) => {
    await secureStore.remove(key);
    if (!device.process.hasExited()) {
      await addItem(key, value);
    }
  });
}

/** Resolves with null if the change ended before write number `writeIndex`. */
async function interruptChange(
  scenario: Scenario,
  fault: WriteFault,
  writeIndex: number,
) {
  const fakes = createFakes();
  const { device, server } = fakes;
  const store = await createUnlockedStore(
    fakes,
    scenario.mailboxNames.map(name => server[name]),
  );
  for (const { id } of selectAccounts(store.getState())) {
    await storeDraft(store, id, 'Berufung');
  }
  splitSecureStoreWrites(device);
  const faultWriteCount = device.disk.writeCount + writeIndex;
  device.disk.scheduleFault(fault, writeIndex);
  await Promise.race([
    scenario.applyChange(store, fakes).catch(noop),
    device.process.exited,
  ]);
  await flushPromises();
  return device.disk.writeCount > faultWriteCount ? device : null;
}

async function restartWithEitherPin(device: FakeDevice) {
  const store = await startStore(device);
  for (const pin of [APP_PIN, NEW_PIN]) {
    if (selectIsLocked(store.getState())) {
      await store.dispatch(unlockWithPin(pin));
    }
  }
  await flushPromises();
  return store;
}

/** Every account can unlock and log in, and nothing else is stored. */
function expectConsistentStorage(store: AppStore, device: FakeDevice) {
  const state = store.getState();
  const accountIds = selectAccounts(state).map(({ id }) => id);
  const storedIds = uniq(
    device.dumpStorage().match(/(?<=mailbox\/)[\w-]{36}/g) ?? [],
  );

  expect(selectIsLocked(state)).toBe(false);
  expect(selectLostAccountCount(state)).toBe(0);
  expect(accountIds.filter(id => selectSession(state, id).failure)).toEqual([]);
  expect(listSecureItems(device, 'dataKey/')).toHaveLength(accountIds.length);
  expect(listSecureItems(device, 'certificate/')).toHaveLength(
    accountIds.length,
  );
  expect(storedIds.sort()).toEqual(accountIds.sort());
}

function describeState(store: AppStore) {
  const state = store.getState();
  const accounts = selectAccounts(state);
  const draftCount = sumBy(accounts, ({ id }) => selectDraftCount(state, id));
  return `${selectAppPhase(state)} accounts=${accounts.length} drafts=${draftCount}`;
}

describe.each<WriteFault>(['crash_before', 'error'])(
  'with the fault %s at any write',
  fault => {
    test.each(SCENARIOS)(
      '$name takes effect wholly or not at all',
      async scenario => {
        const foundStates = new Set<string>();

        for (let writeIndex = 0; ; writeIndex++) {
          const device = await interruptChange(scenario, fault, writeIndex);
          if (!device) {
            break;
          }
          const store = await restartWithEitherPin(device);
          expectConsistentStorage(store, device);
          foundStates.add(describeState(store));
        }

        expect(foundStates).toEqual(new Set(scenario.expectedStates));
      },
      TEST_TIMEOUT_MS,
    );
  },
);
