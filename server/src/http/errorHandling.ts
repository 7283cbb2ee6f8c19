import type { Socket } from 'node:net';

import { ERROR_STATUS_BY_CODE } from '@siegelpost/contract';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';

import { isDatabaseUnavailable } from '../database/pool';
import { ApiError, type ApiErrorBody } from './apiError';

/** The zod issue codes of a value that is well-formed but breaks a rule. */
const RULE_ISSUE_CODES = ['custom', 'too_small', 'too_big'];

function describeIssues(issues: FastifySchemaValidationError[]): ApiErrorBody {
  const shapeIssue = issues.find(
    issue => !RULE_ISSUE_CODES.includes(issue.keyword),
  );
  const issue = shapeIssue ?? issues[0];
  const field = issue?.instancePath.slice(1).replaceAll('/', '.') || undefined;
  return {
    code: shapeIssue ? 'malformed_request' : 'invalid_value',
    message: `${field ?? 'request'}: ${issue?.message}`,
    field,
  };
}

function describeError(
  error: FastifyError,
  request: FastifyRequest,
): ApiErrorBody {
  if (error instanceof ApiError) {
    return error.body;
  }
  if (error.validation) {
    return describeIssues(error.validation);
  }
  if (error.statusCode === 413) {
    const message = `The request body exceeds ${request.routeOptions.bodyLimit} bytes`;
    return { code: 'too_large', message };
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return { code: 'malformed_request', message: error.message };
  }
  if (isDatabaseUnavailable(error)) {
    return { code: 'unavailable', message: 'The database is unavailable' };
  }
  return { code: 'internal_error', message: 'Internal server error' };
}

/** Responds to any error with the contract's error body. */
export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = describeError(error, request);
  const status = ERROR_STATUS_BY_CODE[body.code];
  if (status >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  void reply
    .status(status)
    .type('application/json; charset=utf-8')
    // Routing errors occur before the hook that sets this header.
    .header('cache-control', 'no-store')
    .send(body);
}

/** Responds to input that Node's HTTP parser rejects before Fastify sees it. */
export function sendClientError(
  error: NodeJS.ErrnoException,
  socket: Socket,
): void {
  // A timeout gets no response, so that the client treats it as transient.
  if (socket.writable && error.code?.startsWith('HPE_')) {
    const body = JSON.stringify({
      code: 'malformed_request',
      message: `Invalid HTTP request: ${error.code}`,
    } satisfies ApiErrorBody);
    const head = [
      'HTTP/1.1 400 Bad Request',
      'Content-Type: application/json; charset=utf-8',
      `Content-Length: ${body.length}`,
      'Cache-Control: no-store',
      'Connection: close',
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}
