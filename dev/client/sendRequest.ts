export interface RequestOptions {
  /** Bytes are sent as application/octet-stream, anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface TestResponse<Body = unknown> {
  status: number;
  headers: Record<string, string>;
  /** The parsed JSON; undefined for other responses. */
  body: Body;
  bytes: Buffer;
}

function encodeBody(body: unknown): Pick<RequestInit, 'body'> & RequestOptions {
  if (body === undefined) {
    return {};
  }
  return ArrayBuffer.isView(body)
    ? {
        body: body as Uint8Array<ArrayBuffer>,
        headers: { 'content-type': 'application/octet-stream' },
      }
    : {
        body: JSON.stringify(body),
        headers: { 'content-type': 'application/json' },
      };
}

export async function sendRequest<Body = unknown>(
  method: string,
  url: string,
  options: RequestOptions = {},
): Promise<TestResponse<Body>> {
  const { body, headers } = encodeBody(options.body);
  const response = await fetch(url, {
    method,
    body,
    headers: { ...headers, ...options.headers },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.includes('/json');
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: (isJson ? JSON.parse(bytes.toString()) : undefined) as Body,
    bytes,
  };
}

export function getSuccessBody<Body>(response: TestResponse<Body>): Body {
  if (response.status >= 400) {
    throw new Error(
      `Request failed: status=${response.status}, body=${response.bytes.toString()}`,
    );
  }
  return response.body;
}
