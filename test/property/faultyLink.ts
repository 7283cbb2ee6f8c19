import { omit } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';

import {
  createErrorResponse,
  type ServerRequest,
} from '../fakes/server/httpMessages';
import { InProcessBackend } from '../fakes/server/inProcessBackend';
import { FAULT_TARGETS, type NetworkFault } from './historyEvents';

export interface LinkOptions {
  /** Simulates a client without idempotency keys. */
  omitsIdempotencyKey?: boolean;
}

/** One device's connection to the backend. */
export class FaultyLink extends InProcessBackend {
  private readonly faultRemovers: (() => void)[] = [];

  constructor(
    app: FastifyInstance,
    private readonly options: LinkOptions,
  ) {
    super(app);
  }

  addFault({ type, target, times }: NetworkFault) {
    const routes = FAULT_TARGETS[target];
    const addFault = {
      lostRequest: () => this.dropRequests(routes, { times }),
      lostResponse: () => this.dropResponses(routes, { times }),
      lateRequest: () => this.holdRequests(routes, { times }),
      lateResponse: () => this.holdResponses(routes, { times }),
      serverError: () => this.failRequests(routes, 'unavailable', { times }),
      // The phone's HTTP stack repeats a request that was already processed.
      refusedRepeat: () =>
        this.interceptRequests(
          routes,
          (_request, processRequest) =>
            processRequest().then(() => createErrorResponse('rate_limited')),
          { times },
        ),
    }[type];
    this.faultRemovers.push(addFault());
  }

  /** Late requests reach the backend now, even if their client gave up. */
  removeFaults() {
    this.faultRemovers.splice(0).forEach(removeFault => removeFault());
  }

  protected override processRequest(request: ServerRequest) {
    const omittedHeaders = this.options.omitsIdempotencyKey
      ? ['idempotency-key']
      : [];
    return super.processRequest({
      ...request,
      headers: omit(request.headers, omittedHeaders),
    });
  }
}
