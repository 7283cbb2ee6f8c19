import { FakeClock } from '../device/fakeClock';
import type { ServerRequest, ServerResponse } from './httpMessages';
import { TestServer } from './testServer';

/** Puts the fault switches in front of a real backend that listens at `url`. */
export class BackendProxy extends TestServer {
  constructor(url: string) {
    super(url, new FakeClock(Date.now()));
  }

  protected async processRequest({
    url,
    method,
    headers,
    body,
  }: ServerRequest): Promise<ServerResponse> {
    const response = await fetch(url, { method, headers, body: body?.slice() });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: new Uint8Array(await response.arrayBuffer()),
    };
  }
}
