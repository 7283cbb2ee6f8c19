import {
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

import { isDatabaseUnavailable } from '../database/pool';

export interface LogStream {
  write(line: string): void;
}

/** Omits the message, which can quote a search text or mail content. */
function serializeError(error: FastifyError): {
  type: string;
  code: string;
  message: string;
  stack: string;
} {
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  return {
    type: error.constructor.name,
    code: error.code,
    message: isDatabaseUnavailable(error) ? error.message : '[redacted]',
    stack: frames.join('\n'),
  };
}

export function createLoggerOptions(
  stream: LogStream,
): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      err: serializeError,
      req: request => ({ method: request.method }),
    },
  };
}

/** Logs route patterns, since a URL can hold a search text or a transfer id. */
export class RouteLogController extends LogController {
  override incomingRequest(): void {
    // `requestCompleted` logs the only line of a request.
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      address: request.ip,
      err: error ?? undefined,
    };
    request.log.info(fields, 'Request completed');
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({ err: error }, 'Response was already sent');
  }
}
