import { sortBy } from 'es-toolkit';

import { MINUTE_MS } from '../../src/constants/time';
import type { DevBackend } from '../backend/devBackend';
import { ACCIDENT_CASE } from './cases/accident';
import { APPEAL_CASE } from './cases/appeal';
import { BUILDING_PERMIT_CASE } from './cases/buildingPermit';
import { CONSTRUCTION_CASE } from './cases/construction';
import { CONVEYANCE_CASE } from './cases/conveyance';
import { DISMISSAL_CASE } from './cases/dismissal';
import { INHERITANCE_CASE } from './cases/inheritance';
import { INSOLVENCY_CASE } from './cases/insolvency';
import { TENANCY_CASE } from './cases/tenancy';
import { deliverSampleMessage } from './deliverSampleMessage';
import type { ScheduledMessage } from './sampleCase';
import { getWorkday } from './sampleDates';

const SAMPLE_CASES = [
  CONSTRUCTION_CASE,
  APPEAL_CASE,
  DISMISSAL_CASE,
  TENANCY_CASE,
  CONVEYANCE_CASE,
  ACCIDENT_CASE,
  INHERITANCE_CASE,
  INSOLVENCY_CASE,
  BUILDING_PERMIT_CASE,
];

/** Ignores daylight saving time: summer mail is one hour later than `time`. */
function getPlannedTime({ workday, time }: ScheduledMessage): number {
  return Date.parse(`${getWorkday(workday)}T${time}:27+01:00`);
}

/** Sends the sample mail through the backend's routes, with its clock set back. */
export async function seedSampleMail(backend: DevBackend): Promise<void> {
  const deliveries = sortBy(
    SAMPLE_CASES.flatMap(sampleCase =>
      sampleCase.messages.map(message => ({ sampleCase, message })),
    ),
    [({ message }) => getPlannedTime(message)],
  );
  for (const [index, { sampleCase, message }] of deliveries.entries()) {
    // Early in the morning, today's planned times are still in the future.
    const latestTime = Date.now() - (deliveries.length - index) * MINUTE_MS;
    backend.clock.set(new Date(Math.min(getPlannedTime(message), latestTime)));
    await deliverSampleMessage(backend, sampleCase, message);
  }
  backend.clock.reset();
}
