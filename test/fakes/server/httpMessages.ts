import {
  ERROR_STATUS_BY_CODE,
  type ErrorBody,
  type ErrorCode,
} from '@siegelpost/contract';
import type { ZodType } from 'zod';

import type { BinaryResponse } from '../../../src/device/fileTransfer';
import { nodeEncoding } from '../device/nodeCryptography';

const RESOURCE_PATH =
  /^(\/(?:attachments|folders|messages|transfers)\/)([^/]+)/;

export interface RawRequest {
  method: string;
  url: string;
  /** Header names are lower case. */
  headers: Record<string, string>;
  body?: Uint8Array;
}

export interface ServerRequest extends RawRequest {
  /** For example `POST /messages/:id/move`. */
  route: string;
  /** The value of `:id` in `route`, or an empty string. */
  resourceId: string;
  query: Record<string, string | undefined>;
  json: unknown;
}

export type ServerResponse = BinaryResponse;

export type ErrorDetails = Omit<ErrorBody, 'code' | 'message'>;

/** Thrown by a route to respond with an error body. */
export class RouteError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}

export function parseRequest(request: RawRequest): ServerRequest {
  const { method, url, headers, body } = request;
  const { pathname, searchParams } = new URL(url);
  const isJson = headers['content-type']?.startsWith('application/json');
  return {
    ...request,
    route: `${method} ${pathname.replace(RESOURCE_PATH, '$1:id')}`,
    resourceId: RESOURCE_PATH.exec(pathname)?.[2] ?? '',
    query: Object.fromEntries(searchParams),
    json: body && isJson ? JSON.parse(nodeEncoding.decodeUtf8(body)) : null,
  };
}

export function parseInput<Input>(
  schema: ZodType<Input>,
  input: unknown,
): Input {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new RouteError(
    issue?.code.startsWith('invalid_') ? 'malformed_request' : 'invalid_value',
    { field: issue?.path.join('.') },
  );
}

export function createEmptyResponse(status = 204): ServerResponse {
  return { status, headers: {}, body: new Uint8Array() };
}

export function createJsonResponse(
  json: unknown,
  status = 200,
  headers: Record<string, string> = {},
): ServerResponse {
  return {
    status,
    headers: { 'content-type': 'application/json', ...headers },
    body: nodeEncoding.encodeUtf8(JSON.stringify(json)),
  };
}

export function createErrorResponse(
  code: ErrorCode,
  details: ErrorDetails = {},
  headers: Record<string, string> = {},
): ServerResponse {
  const body: ErrorBody = { code, message: code, ...details };
  return createJsonResponse(body, ERROR_STATUS_BY_CODE[code], headers);
}
