import { sessionRequestSchema } from '@siegelpost/contract';

import {
  createEmptyResponse,
  createJsonResponse,
  parseInput,
  RouteError,
} from '../httpMessages';
import type { PublicCall, Routes } from './route';

export const publicRoutes: Routes<PublicCall> = {
  'GET /health': () => createJsonResponse({}),

  'POST /session/challenge': ({ server }) =>
    createJsonResponse({ challenge: server.sessions.createChallenge() }),

  'POST /session': ({ server, request }) => {
    const { safeId, proof } = parseInput(sessionRequestSchema, request.json);
    const mailbox = server.mailboxes.get(safeId);
    const session = server.sessions.openSession(mailbox, proof);
    return createJsonResponse({ ...session, limits: server.limits });
  },

  'DELETE /session': ({ server, request }) => {
    server.sessions.closeSession(request);
    return createEmptyResponse();
  },

  'GET /transfers/:id': ({ server, request }) => {
    const ciphertext = server.transfers.get(request.resourceId);
    if (!server.transfers.delete(request.resourceId)) {
      throw new RouteError('not_found');
    }
    return createJsonResponse({ ciphertext });
  },
};
