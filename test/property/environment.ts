import type { MessagePage } from '@siegelpost/contract';

import { DevMailbox } from '../../dev/backend/devMailbox';
import type { TestMailbox } from '../../dev/client/testMailbox';
import { startTestBackend } from '../../server/test/support/testBackend';
import { CERTIFICATE_PIN } from '../support/testCertificates';
import { FaultyLink } from './faultyLink';
import { SimulatedDevice } from './simulatedDevice';

/** What all histories share. */
export type Environment = Awaited<ReturnType<typeof createEnvironment>>;

export async function createEnvironment() {
  const backend = await startTestBackend();
  const court = await backend.createMailbox({ kind: 'court' });
  const { safeId, credentials } = await backend.createMailbox();
  const login = { safeId, name: 'Lawyer', certificatePin: CERTIFICATE_PIN };
  const lawyer = new DevMailbox(backend.url, login, credentials);
  const enrolledDevice = new SimulatedDevice(new FaultyLink(backend.app, {}));
  await enrolledDevice.enrolMailbox(lawyer);
  return { backend, court, lawyer, enrolledDevice };
}

export async function listAllMessages(mailbox: TestMailbox) {
  const pages = await Promise.all(
    (await mailbox.listFolders()).map(({ id }) =>
      mailbox.fetchJson<MessagePage>(
        'GET',
        `/messages?folder=${id}&limit=1000`,
      ),
    ),
  );
  return pages.flatMap(page => page.messages);
}

export async function resetEnvironment({
  backend,
  court,
  lawyer,
}: Environment) {
  backend.clock.reset();
  for (const mailbox of [court, lawyer]) {
    await mailbox.signIn();
    for (const { id } of await listAllMessages(mailbox)) {
      await mailbox.deleteMessage(id);
    }
  }
}
