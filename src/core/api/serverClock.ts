import { noop } from 'es-toolkit';

import { MINUTE_MS } from '../../constants/time';
import type { Services } from '../../device/services';

const OFFSET_KEY = 'serverClock/v1/offsetMs';

/** The device's clock, corrected by the backend's last `Date` header. */
export class ServerClock {
  private offsetMs = 0;
  private storedOffsetMs = 0;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'keyValueStore'>,
  ) {}

  async load(): Promise<void> {
    const rows = await this.services.keyValueStore.getMany([OFFSET_KEY]);
    this.storedOffsetMs = Number(rows[OFFSET_KEY]) || 0;
    this.offsetMs = this.storedOffsetMs;
  }

  getTime(): number {
    return this.services.clock.getWallTime() + this.offsetMs;
  }

  recordDateHeader(dateHeader: string | undefined): void {
    const serverTime = Date.parse(dateHeader ?? '');
    if (Number.isNaN(serverTime)) {
      return;
    }
    this.offsetMs = serverTime - this.services.clock.getWallTime();
    if (Math.abs(this.offsetMs - this.storedOffsetMs) > MINUTE_MS) {
      this.storedOffsetMs = this.offsetMs;
      // Best effort: the first response after a restart sets the offset again.
      this.services.keyValueStore
        .setMany({ [OFFSET_KEY]: String(this.offsetMs) })
        .catch(noop);
    }
  }
}
