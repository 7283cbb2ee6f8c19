import Fastify, { type FastifyInstance } from 'fastify';

import { CONTROL_PATH, type TransferCodeRequest } from '../controlProtocol';
import { sendCourtMail } from '../samples/sendCourtMail';
import type { DevBackend } from './devBackend';
import { TEST_LOGINS } from './testLogins';

/** The routes behind the camera stand-in and the preview's panel. */
export function buildControlServer(
  getBackend: () => DevBackend | Promise<DevBackend>,
): FastifyInstance {
  const server = Fastify({ forceCloseConnections: true });

  server.get(`${CONTROL_PATH}/logins`, () => Object.values(TEST_LOGINS));

  server.post<{ Body: TransferCodeRequest }>(
    `${CONTROL_PATH}/codes`,
    async ({ body }, reply) => {
      const { mailboxes } = await getBackend();
      const mailbox = Object.values(mailboxes).find(
        ({ safeId }) => safeId === body.safeId,
      );
      if (!mailbox) {
        return reply.callNotFound();
      }
      return { text: await mailbox.createTransferCode(body) };
    },
  );

  server.post(`${CONTROL_PATH}/court-mail`, async () =>
    sendCourtMail(await getBackend()),
  );

  return server;
}
