import type { ZodType } from 'zod';

import type {
  BinaryHttpRequest,
  HttpClient,
  HttpRequest,
  HttpResponse,
} from './httpClient';
import type { MailboxSession } from './mailboxSession';
import { getAuthorizationHeaders } from './publicApi';

function addToken<Request extends HttpRequest<unknown>>(
  request: Request,
  token: string,
): Request {
  return {
    ...request,
    headers: { ...request.headers, ...getAuthorizationHeaders(token) },
  };
}

/** `HttpClient` for one mailbox. Calls also reject with `AuthenticationError`. */
export class AuthenticatedClient {
  constructor(
    private readonly http: HttpClient,
    private readonly session: MailboxSession,
  ) {}

  sendRequest(request: HttpRequest<object>): Promise<HttpResponse<string>> {
    return this.session.runAuthenticated(
      token => this.http.sendRequest(addToken(request, token)),
      request.signal,
    );
  }

  sendBinaryRequest(
    request: BinaryHttpRequest,
  ): Promise<HttpResponse<Uint8Array>> {
    return this.session.runAuthenticated(
      token => this.http.sendBinaryRequest(addToken(request, token)),
      request.signal,
    );
  }

  async fetchJson<Result>(
    request: HttpRequest<object>,
    schema: ZodType<Result>,
  ): Promise<Result> {
    const response = await this.sendRequest(request);
    return this.parseJson(response.body, schema);
  }

  parseJson<Result>(text: string, schema: ZodType<Result>): Result {
    return this.http.parseJson(text, schema);
  }
}
