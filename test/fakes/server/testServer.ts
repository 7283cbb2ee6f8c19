import type { ErrorCode } from '@siegelpost/contract';
import { noop } from 'es-toolkit';

import type { FakeClock } from '../device/fakeClock';
import {
  createErrorResponse,
  type ErrorDetails,
  parseRequest,
  type RawRequest,
  type ServerRequest,
  type ServerResponse,
} from './httpMessages';

const ACTION_ROUTE = /^POST \/messages\/:id\/(move|trash|read|ack)/;

/** A string or a pattern is compared with `ServerRequest.route`. */
type RequestMatcher = string | RegExp | ((request: ServerRequest) => boolean);

/** Rejecting breaks the connection. */
type Interceptor = (
  request: ServerRequest,
  processRequest: () => Promise<ServerResponse>,
) => Promise<ServerResponse>;

interface FaultOptions {
  /** How many requests the fault applies to; by default all. */
  times?: number;
}

interface FailureOptions extends FaultOptions {
  details?: ErrorDetails;
  headers?: Record<string, string>;
}

interface Fault {
  matcher: RequestMatcher;
  interceptor: Interceptor;
  remainingCount: number;
}

type RemoveFault = () => void;

function matchesRequest(matcher: RequestMatcher, request: ServerRequest) {
  if (typeof matcher === 'function') {
    return matcher(request);
  }
  return typeof matcher === 'string'
    ? matcher === request.route
    : matcher.test(request.route);
}

function breakConnection(): Promise<never> {
  return Promise.reject(new Error('The connection was reset'));
}

/** The request log and the fault switches in front of a backend. */
export abstract class TestServer {
  readonly requests: ServerRequest[] = [];
  /** Requests wait this long on `clock` before they are processed. */
  delayMs = 0;
  /** The server is unreachable, although the device reports a connection. */
  isOffline = false;
  /** Every request gets 401, logins included. */
  isUnauthorized = false;
  /** Every message action gets 409. */
  isConflicting = false;
  private readonly faults = new Set<Fault>();

  constructor(
    readonly url: string,
    readonly clock: FakeClock,
  ) {}

  getRequests(matcher: RequestMatcher): ServerRequest[] {
    return this.requests.filter(request => matchesRequest(matcher, request));
  }

  /** Of several matching faults, the oldest applies. */
  interceptRequests(
    matcher: RequestMatcher,
    interceptor: Interceptor,
    { times = Infinity }: FaultOptions = {},
  ): RemoveFault {
    const fault = { matcher, interceptor, remainingCount: times };
    this.faults.add(fault);
    return () => {
      this.faults.delete(fault);
    };
  }

  /** Responds with the status and body of `code`, without processing. */
  failRequests(
    matcher: RequestMatcher,
    code: ErrorCode,
    { details, headers, times }: FailureOptions = {},
  ): RemoveFault {
    return this.interceptRequests(
      matcher,
      async () => createErrorResponse(code, details, headers),
      { times },
    );
  }

  dropRequests(matcher: RequestMatcher, options?: FaultOptions): RemoveFault {
    return this.interceptRequests(matcher, breakConnection, options);
  }

  /** Processes the request, then breaks the connection. */
  dropResponses(matcher: RequestMatcher, options?: FaultOptions): RemoveFault {
    return this.interceptRequests(
      matcher,
      (_request, processRequest) => processRequest().then(breakConnection),
      options,
    );
  }

  /** Requests are processed only once the returned function is called. */
  holdRequests(matcher: RequestMatcher, options?: FaultOptions): RemoveFault {
    return this.holdUntilReleased(matcher, 'request', options);
  }

  /** Responses are sent only once the returned function is called. */
  holdResponses(matcher: RequestMatcher, options?: FaultOptions): RemoveFault {
    return this.holdUntilReleased(matcher, 'response', options);
  }

  async receiveRequest(rawRequest: RawRequest): Promise<ServerResponse> {
    if (this.isOffline) {
      return breakConnection();
    }
    const request = parseRequest(rawRequest);
    this.requests.push(request);
    const fault = [...this.faults].find(
      ({ matcher, remainingCount }) =>
        remainingCount > 0 && matchesRequest(matcher, request),
    );
    if (!fault) {
      return this.applySwitches(request);
    }
    fault.remainingCount--;
    return fault.interceptor(request, () => this.applySwitches(request));
  }

  protected abstract processRequest(
    request: ServerRequest,
  ): Promise<ServerResponse>;

  private async applySwitches(request: ServerRequest): Promise<ServerResponse> {
    if (this.delayMs > 0) {
      await new Promise<void>(resolve =>
        this.clock.startTimer(resolve, this.delayMs),
      );
    }
    if (this.isUnauthorized) {
      return createErrorResponse('unauthorized');
    }
    if (this.isConflicting && ACTION_ROUTE.test(request.route)) {
      return createErrorResponse('message_missing');
    }
    return this.processRequest(request);
  }

  private holdUntilReleased(
    matcher: RequestMatcher,
    stage: 'request' | 'response',
    options?: FaultOptions,
  ): RemoveFault {
    let release: () => void = noop;
    const released = new Promise<void>(resolve => (release = resolve));
    const removeFault = this.interceptRequests(
      matcher,
      (_request, processRequest) =>
        stage === 'request'
          ? released.then(processRequest)
          : processRequest().finally(() => released),
      options,
    );
    return () => {
      removeFault();
      release();
    };
  }
}
