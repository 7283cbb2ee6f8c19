import { DAY_MS, SECOND_MS } from '../../src/constants/time';
import { refreshMailbox } from '../../src/reducers/mail';
import { clearCache } from '../../src/reducers/settings';
import { flushPromises } from '../support/waiting';
import { type Environment, resetEnvironment } from './environment';
import { FaultyLink, type LinkOptions } from './faultyLink';
import type { HistoryStep } from './historyEvents';
import { SimulatedDevice } from './simulatedDevice';
import { UserActions } from './userActions';

/** Shorter than the request timeout, so that recovery causes no timeouts. */
const RECOVERY_STEP_MS = 16 * SECOND_MS;
/** Two sync intervals: one to replay, one for the other device to catch up. */
const RECOVERY_STEP_COUNT = 4;

/** Two devices of one lawyer, a court, and the backend between them. */
export class Simulation {
  readonly devices: SimulatedDevice[];
  readonly user: UserActions;
  private incomingCount = 0;

  constructor(
    readonly environment: Environment,
    linkOptions: LinkOptions,
  ) {
    const { backend, court } = environment;
    this.user = new UserActions(court.safeId);
    this.devices = [0, 1].map(
      () => new SimulatedDevice(new FaultyLink(backend.app, linkOptions)),
    );
  }

  /** Starts with two open receipts that both devices have synced. */
  async start() {
    await resetEnvironment(this.environment);
    await this.sendCourtMail({ requestAck: true, hasFile: false });
    await this.sendCourtMail({ requestAck: true, hasFile: false });
    for (const device of this.devices) {
      await device.copyEnrolment(this.environment.enrolledDevice);
    }
    await this.waitUntilIdle();
  }

  async applyStep({ deviceIndex, fault, event }: HistoryStep) {
    await this.restartCrashedApps();
    const device = this.devices[deviceIndex]!;
    const { accountId, link, phone, store } = device;
    if (fault?.type === 'diskFault') {
      phone.disk.scheduleFault(fault.effect, fault.skippedWriteCount);
    } else if (fault) {
      link.addFault(fault);
    }
    switch (event.type) {
      case 'releaseLateCalls':
        return link.removeFaults();
      case 'incomingMail':
        return this.sendCourtMail(event);
      case 'wait':
        return phone.clock.advance(event.seconds * SECOND_MS);
      case 'nextDay':
        return this.advanceToNextDay();
      case 'toggleNetwork':
        return phone.network.setConnected(!phone.network.isConnected());
      case 'refresh':
        return void store.dispatch(refreshMailbox(accountId));
      case 'clearCache':
        void device.getOutcome(store.dispatch(clearCache()));
        return flushPromises();
      case 'restart':
        return device.restartApp();
      default:
        return this.user.applyEvent(device, event);
    }
  }

  /** Resolves once every device waits for a timer or a held call. */
  async waitUntilIdle() {
    let requests: Promise<unknown>[] = [];
    do {
      await Promise.all(requests);
      await this.restartCrashedApps();
      requests = this.devices.flatMap(({ link }) => [
        ...link.requestsInProgress,
      ]);
    } while (requests.length > 0);
  }

  /** Ends all faults and lets time pass, without any tap or restart. */
  async recoverFromFaults() {
    for (const { link, phone } of this.devices) {
      phone.disk.clearFaults();
      phone.network.setConnected(true);
      link.removeFaults();
    }
    await this.waitUntilIdle();
    for (let step = 0; step < RECOVERY_STEP_COUNT; step++) {
      await Promise.all(
        this.devices.map(({ phone }) => phone.clock.advance(RECOVERY_STEP_MS)),
      );
      await this.waitUntilIdle();
    }
  }

  private async restartCrashedApps() {
    await flushPromises();
    const crashed = this.devices.find(({ phone }) => phone.process.hasExited());
    if (crashed) {
      await crashed.restartApp();
      await this.restartCrashedApps();
    }
  }

  /** Expires all sessions and unsent uploads. */
  private async advanceToNextDay() {
    const { backend, court, lawyer } = this.environment;
    backend.clock.advance(DAY_MS);
    this.devices.forEach(({ phone }) => phone.clock.suspend(DAY_MS));
    await Promise.all([lawyer.signIn(), court.signIn()]);
  }

  private async sendCourtMail({
    requestAck,
    hasFile,
  }: {
    requestAck: boolean;
    hasFile: boolean;
  }) {
    const { court, lawyer } = this.environment;
    const subject = `Incoming ${this.incomingCount++}`;
    const attachments = hasFile
      ? [await court.uploadFile(Buffer.from(subject))]
      : [];
    await court.sendMessage([lawyer], {
      subject,
      requestAck,
      attachments,
    });
  }
}
