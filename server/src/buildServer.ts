import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import {
  fastify,
  type FastifyInstance,
  type FastifyPluginAsync,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { attachmentRoutes } from './attachments/routes';
import { changeRoutes } from './changes/routes';
import type { ServerContext } from './context';
import { directoryRoutes } from './directory/routes';
import { MINUTE_MS } from './durations';
import { folderRoutes } from './folders/routes';
import { healthRoutes } from './health/routes';
import { ApiError } from './http/apiError';
import { sendClientError, sendError } from './http/errorHandling';
import {
  createLoggerOptions,
  type LogStream,
  RouteLogController,
} from './http/logging';
import { registerOpenApi } from './http/openApi';
import {
  DEFAULT_RATE_LIMITS,
  type RateLimits,
  registerRateLimits,
} from './http/rateLimits';
import type { RoutePlugin } from './http/routePlugin';
import { actionRoutes } from './messageActions/routes';
import { messageRoutes } from './messages/routes';
import { sendRoutes } from './sending/routes';
import { requireSession } from './sessions/authentication';
import { loginRoutes, logoutRoutes } from './sessions/routes';
import { transferPageRoutes } from './transferPage/routes';
import { transferRoutes } from './transfers/routes';

/** Sends, uploads and transfers set limits of their own. */
const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;

export interface ServerOptions {
  rateLimits?: RateLimits;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustProxy?: string[];
  /** Receives JSON lines. Without it, nothing is logged. */
  logStream?: LogStream;
}

const pageRoutes: FastifyPluginAsync = async app => {
  // The page sets a Content-Security-Policy of its own.
  await app.register(helmet, { contentSecurityPolicy: false });
  await app.register(transferPageRoutes);
};

const publicRoutes: RoutePlugin = async (app, options) => {
  await app.register(healthRoutes, options);
  await app.register(loginRoutes, options);
  await app.register(transferRoutes, options);
};

const authenticatedRoutes: RoutePlugin = async (app, options) => {
  requireSession(app, options.context);
  await app.register(logoutRoutes, options);
  await app.register(folderRoutes, options);
  await app.register(messageRoutes, options);
  await app.register(sendRoutes, options);
  await app.register(actionRoutes, options);
  await app.register(changeRoutes, options);
  await app.register(attachmentRoutes, options);
  await app.register(directoryRoutes, options);
};

/** The caller owns `context` and closes it after the server. */
export async function buildServer(
  context: ServerContext,
  {
    rateLimits = DEFAULT_RATE_LIMITS,
    trustProxy,
    logStream,
  }: ServerOptions = {},
): Promise<FastifyInstance> {
  const app = fastify({
    trustProxy,
    logger: logStream && createLoggerOptions(logStream),
    logController: new RouteLogController(),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    connectionTimeout: 2 * MINUTE_MS,
    requestTimeout: 10 * MINUTE_MS,
    // An implicit HEAD route would consume a transfer.
    exposeHeadRoutes: false,
    // Fastify's own 503 lacks the contract's error body.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendClientError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches this method and path');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      // The app derives "today" for dates of receipt from this header.
      date: context.getCurrentTime().toUTCString(),
    });
    done();
  });

  await app.register(compress, { globalDecompression: false });
  await registerRateLimits(app, rateLimits);
  await registerOpenApi(app);
  await app.register(pageRoutes);
  await app.register(publicRoutes, { context, rateLimits });
  await app.register(authenticatedRoutes, { context, rateLimits });
  return app;
}
