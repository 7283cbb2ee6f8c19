import type { FastifyInstance, InjectOptions } from 'fastify';

import { FakeClock } from '../fakes/device/fakeClock';
import type {
  ServerRequest,
  ServerResponse,
} from '../fakes/server/httpMessages';
import { TestServer } from '../fakes/server/testServer';
import { FAULT_TARGETS, type NetworkFault } from './historyEvents';

export interface LinkOptions {
  /** Simulates a client without idempotency keys. */
  omitsIdempotencyKey?: boolean;
}

/** One device's connection to the real backend, without sockets. */
export class FaultyLink extends TestServer {
  readonly requestsInProgress = new Set<Promise<unknown>>();
  private readonly faultRemovers: (() => void)[] = [];

  constructor(
    private readonly app: FastifyInstance,
    private readonly options: LinkOptions,
  ) {
    super('http://backend.test', new FakeClock(Date.now()));
  }

  addFault({ type, target, times }: NetworkFault) {
    const routes = FAULT_TARGETS[target];
    const addFault = {
      lostRequest: () => this.dropRequests(routes, { times }),
      lostResponse: () => this.dropResponses(routes, { times }),
      lateRequest: () => this.holdRequests(routes, { times }),
      lateResponse: () => this.holdResponses(routes, { times }),
      serverError: () => this.failRequests(routes, 'unavailable', { times }),
    }[type];
    this.faultRemovers.push(addFault());
  }

  /** Late requests reach the backend now, even if their client gave up. */
  removeFaults() {
    this.faultRemovers.splice(0).forEach(removeFault => removeFault());
  }

  protected async processRequest(
    request: ServerRequest,
  ): Promise<ServerResponse> {
    const headers = { ...request.headers };
    if (this.options.omitsIdempotencyKey) {
      delete headers['idempotency-key'];
    }
    const injection = this.app
      .inject({
        method: request.method as InjectOptions['method'],
        url: request.url,
        headers,
        body: request.body && Buffer.from(request.body),
      })
      .finally(() => this.requestsInProgress.delete(injection));
    this.requestsInProgress.add(injection);
    const response = await injection;
    return {
      status: response.statusCode,
      headers: response.headers as Record<string, string>,
      body: response.rawPayload,
    };
  }
}
