import type { FastifyInstance, InjectOptions } from 'fastify';

import { FakeClock } from '../device/fakeClock';
import type { ServerRequest, ServerResponse } from './httpMessages';
import { TestServer } from './testServer';

/** Puts the fault switches in front of the real backend, without sockets. */
export class InProcessBackend extends TestServer {
  readonly requestsInProgress = new Set<Promise<unknown>>();

  constructor(private readonly app: FastifyInstance) {
    super('http://backend.test', new FakeClock(Date.now()));
  }

  protected async processRequest({
    method,
    url,
    headers,
    body,
  }: ServerRequest): Promise<ServerResponse> {
    const injection = this.app
      .inject({
        method: method as InjectOptions['method'],
        url,
        headers,
        body: body && Buffer.from(body),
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
