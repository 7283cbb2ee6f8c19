import { errorBodySchema } from '@siegelpost/contract';
import axios, { AxiosError, type AxiosInstance, isAxiosError } from 'axios';
import axiosRetry from 'axios-retry';
import { attempt } from 'es-toolkit';
import type { ZodType } from 'zod';

import { SECOND_MS } from '../../constants/time';
import type { Services } from '../../device/services';
import { throwIfCancelled } from '../state/cancellation';
import type { Connectivity } from './connectivity';
import { ApiError, NetworkError } from './errors';
import type { ServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const READ_RETRY_COUNT = 2;

export interface HttpRequest<Body> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  body?: Body;
  signal?: AbortSignal;
}

export type BinaryHttpRequest = HttpRequest<Uint8Array> & {
  method: 'GET' | 'POST';
};

export interface HttpResponse<Body> {
  status: number;
  headers: Record<string, string | undefined>;
  body: Body;
}

type HttpServices = Pick<
  Services,
  'clock' | 'config' | 'encoding' | 'fileTransfer' | 'httpAdapter'
>;

function isTimeoutError(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
}

function isRetryableRead(error: AxiosError): boolean {
  return (
    error.config?.method === 'get' &&
    error.code !== AxiosError.ERR_CANCELED &&
    !isTimeoutError(error)
  );
}

/**
 * The only path to the backend. Every call rejects with `NetworkError`,
 * `ApiError` or `CancelledError`, and updates connectivity and server time.
 */
export class HttpClient {
  private readonly axiosInstance: AxiosInstance;

  constructor(
    private readonly services: HttpServices,
    private readonly connectivity: Connectivity,
    private readonly serverClock: ServerClock,
  ) {
    this.axiosInstance = axios.create({
      adapter: services.httpAdapter,
      baseURL: services.config.backendUrl,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      responseType: 'text',
      validateStatus: () => true,
    });
    axiosRetry(this.axiosInstance, {
      retries: READ_RETRY_COUNT,
      retryCondition: isRetryableRead,
    });
  }

  async sendRequest(
    request: HttpRequest<object>,
  ): Promise<HttpResponse<string>> {
    const startTime = this.services.clock.getWallTime();
    const { status, headers, data } = await this.axiosInstance
      .request<string>({
        method: request.method,
        url: request.path,
        params: request.query,
        headers: request.headers,
        data: request.body,
        signal: request.signal,
      })
      .catch((error: unknown) => {
        throwIfCancelled(request.signal);
        throw this.recordFailure(
          isTimeoutError(error) ? 'timeout' : 'unreachable',
        );
      });
    const response = {
      status,
      headers: headers as HttpResponse<string>['headers'],
      body: data,
    };
    this.checkResponse(response, startTime, () => data);
    return response;
  }

  async sendBinaryRequest(
    request: BinaryHttpRequest,
  ): Promise<HttpResponse<Uint8Array>> {
    throwIfCancelled(request.signal);
    const { clock, encoding, fileTransfer } = this.services;
    const startTime = clock.getWallTime();
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const cancelTimeout = clock.startTimer(abortRequest, REQUEST_TIMEOUT_MS);
    request.signal?.addEventListener('abort', abortRequest);

    const response = await fileTransfer
      .sendRequest({
        method: request.method,
        url: this.axiosInstance.getUri({
          url: request.path,
          params: request.query,
        }),
        headers: request.headers ?? {},
        body: request.body,
        signal: controller.signal,
      })
      .catch(() => {
        throwIfCancelled(request.signal);
        throw this.recordFailure(
          controller.signal.aborted ? 'timeout' : 'unreachable',
        );
      })
      .finally(() => {
        cancelTimeout();
        request.signal?.removeEventListener('abort', abortRequest);
      });
    this.checkResponse(response, startTime, () =>
      encoding.decodeUtf8(response.body),
    );
    return response;
  }

  async fetchJson<Result>(
    request: HttpRequest<object>,
    schema: ZodType<Result>,
  ): Promise<Result> {
    const response = await this.sendRequest(request);
    return this.parseJson(response.body, schema);
  }

  parseJson<Result>(text: string, schema: ZodType<Result>): Result {
    const [, json] = attempt((): unknown => JSON.parse(text));
    const result = schema.safeParse(json);
    if (!result.success) {
      throw this.recordFailure('invalid_response');
    }
    return result.data;
  }

  private checkResponse(
    { status, headers }: HttpResponse<unknown>,
    startTime: number,
    getBodyText: () => string,
  ): void {
    // The API never responds with HTML, but a captive portal does.
    if (headers['content-type']?.startsWith('text/html')) {
      throw this.recordFailure('invalid_response');
    }
    const errorBody =
      status >= 400 ? this.parseJson(getBodyText(), errorBodySchema) : null;
    this.connectivity.recordResponse();
    // A response that waited while the app was suspended has a stale date.
    if (this.services.clock.getWallTime() - startTime <= REQUEST_TIMEOUT_MS) {
      this.serverClock.recordDateHeader(headers.date);
    }
    if (errorBody) {
      const retryAfterMs = (Number(headers['retry-after']) || 0) * SECOND_MS;
      throw new ApiError(status, errorBody, retryAfterMs);
    }
  }

  private recordFailure(kind: NetworkError['kind']): NetworkError {
    this.connectivity.recordFailure();
    return new NetworkError(kind);
  }
}
