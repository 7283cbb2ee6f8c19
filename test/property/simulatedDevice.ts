import type { DevMailbox } from '../../dev/backend/devMailbox';
import { selectAppPhase, startApp } from '../../src/reducers/accounts';
import {
  scanTransferCode,
  submitCertificatePin,
} from '../../src/reducers/enrolment';
import {
  selectIsLocked,
  setUpPin,
  unlockWithPin,
} from '../../src/reducers/lock';
import { selectMail } from '../../src/reducers/mail';
import { selectOutbox } from '../../src/reducers/outbox';
import { clearCache } from '../../src/reducers/settings';
import { type AppStore, createStore } from '../../src/reducers/store';
import { FakeDevice } from '../fakes/device/fakeDevice';
import { APP_PIN } from '../support/testStore';
import type { FaultyLink } from './faultyLink';

/** More than a history can schedule disk faults. */
const MAX_START_ATTEMPTS = 50;

export type CommandOutcome = 'succeeded' | 'failed' | 'crashed';

/** The app's real store and core on a fake phone. */
export class SimulatedDevice {
  readonly phone: FakeDevice;
  store: AppStore;
  accountId = '';

  constructor(readonly link: FaultyLink) {
    this.phone = new FakeDevice(link);
    this.store = createStore(this.phone.services);
  }

  getMail() {
    return selectMail(this.store.getState(), this.accountId);
  }

  getOutbox() {
    return selectOutbox(this.store.getState(), this.accountId);
  }

  /** Leaves the device offline, with an empty cache. */
  async enrolMailbox(mailbox: DevMailbox) {
    const { dispatch } = this.store;
    await dispatch(startApp());
    await dispatch(scanTransferCode(await mailbox.createTransferCode()));
    this.accountId = await dispatch(
      submitCertificatePin(mailbox.certificatePin),
    );
    await dispatch(setUpPin(APP_PIN));
    this.phone.network.setConnected(false);
    await dispatch(clearCache());
  }

  /** Much faster than opening the certificate file for every history. */
  async copyEnrolment({ accountId, phone }: SimulatedDevice) {
    const { keyValueStore, secureStore } = this.phone;
    phone.keyValueStore.rows.forEach((row, key) =>
      keyValueStore.rows.set(key, row),
    );
    phone.secureStore.items.forEach((item, key) =>
      secureStore.items.set(key, item),
    );
    this.accountId = accountId;
    await this.restartApp();
  }

  getOutcome(command: Promise<unknown>): Promise<CommandOutcome> {
    return Promise.race([
      command.then(
        () => 'succeeded' as const,
        () => 'failed' as const,
      ),
      this.phone.process.exited.then(() => 'crashed' as const),
    ]);
  }

  /** Starts again until no disk fault hits the start or the unlock. */
  async restartApp() {
    for (let attempt = 0; attempt < MAX_START_ATTEMPTS; attempt++) {
      const { dispatch, getState } = (this.store = createStore(
        this.phone.restartApp(),
      ));
      await this.getOutcome(
        dispatch(startApp()).then(() => dispatch(unlockWithPin(APP_PIN))),
      );
      const isOpen =
        selectAppPhase(getState()) === 'mail' && !selectIsLocked(getState());
      if (isOpen && !this.phone.process.hasExited()) {
        return;
      }
    }
    throw new Error(
      `The app does not open: phase=${selectAppPhase(this.store.getState())}`,
    );
  }
}
