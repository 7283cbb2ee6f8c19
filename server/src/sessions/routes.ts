import {
  challengeRequestSchema,
  challengeSchema,
  sessionRequestSchema,
  sessionSchema,
} from '@siegelpost/contract';

import { noContentSchema, type RoutePlugin } from '../http/routePlugin';
import { createChallenge, createSession, deleteSession } from './login';

const tags = ['Sessions'];

export const loginRoutes: RoutePlugin = async (
  app,
  { context, rateLimits },
) => {
  const config = { rateLimit: { max: rateLimits.loginsPerMinute } };

  app.post(
    '/session/challenge',
    {
      config,
      schema: {
        operationId: 'createChallenge',
        summary: 'Get a single-use challenge to sign',
        tags,
        body: challengeRequestSchema,
        response: { 200: challengeSchema },
      },
    },
    async ({ body }) => ({
      challenge: await createChallenge(context, body.safeId),
    }),
  );

  app.post(
    '/session',
    {
      config,
      schema: {
        operationId: 'createSession',
        summary: 'Log in with a signed challenge',
        tags,
        body: sessionRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => createSession(context, body.safeId, body.proof),
  );
};

export const logoutRoutes: RoutePlugin = async (app, { context }) => {
  app.delete(
    '/session',
    {
      schema: {
        operationId: 'deleteSession',
        summary: 'Log out',
        tags,
        response: { 204: noContentSchema },
      },
    },
    async ({ session }, reply) => {
      await deleteSession(context, session.tokenHash);
      return reply.status(204).send(null);
    },
  );
};
