import axios, { type AxiosAdapter, AxiosError, CanceledError } from 'axios';
import { mapKeys } from 'es-toolkit';

import { waitUnlessCancelled } from '../../../src/core/state/cancellation';
import type { Clock } from '../../../src/device/clock';
import type { FileTransfer } from '../../../src/device/fileTransfer';
import { registerRetryTimer } from '../../support/waiting';
import type { RawRequest, ServerResponse } from '../server/httpMessages';
import { nodeEncoding } from './nodeCryptography';

type SendRequest = (request: RawRequest) => Promise<ServerResponse>;

function lowerCaseNames(headers: object): Record<string, string> {
  return mapKeys(headers as Record<string, string>, (_value, name) =>
    name.toLowerCase(),
  );
}

/** Times out on `clock`, so a test of a timeout does not wait. */
export function createHttpAdapter(
  sendRequest: SendRequest,
  clock: Clock,
): AxiosAdapter {
  return config =>
    new Promise((resolve, reject) => {
      const rejectWithCode = (code: string): void =>
        reject(new AxiosError(code, code, config));
      const cancelTimeout = clock.startTimer(
        () => rejectWithCode(AxiosError.ETIMEDOUT),
        config.timeout || Infinity,
      );
      const rejectAsCancelled = (): void => reject(new CanceledError());
      config.signal?.addEventListener?.('abort', rejectAsCancelled);
      if (!config.data) {
        config.headers.setContentType(null);
      }
      void sendRequest({
        method: (config.method ?? 'GET').toUpperCase(),
        url: axios.getUri(config),
        headers: lowerCaseNames(config.headers.toJSON(true)),
        body: config.data ? nodeEncoding.encodeUtf8(config.data) : undefined,
      })
        .then(
          ({ status, headers, body }) => {
            const data = nodeEncoding.decodeUtf8(body);
            resolve({ status, statusText: '', headers, data, config });
          },
          () => {
            registerRetryTimer();
            rejectWithCode(AxiosError.ERR_NETWORK);
          },
        )
        .finally(() => {
          cancelTimeout();
          config.signal?.removeEventListener?.('abort', rejectAsCancelled);
        });
    });
}

export function createFileTransfer(sendRequest: SendRequest): FileTransfer {
  return {
    sendRequest: ({ signal, headers, ...request }) =>
      waitUnlessCancelled(
        sendRequest({ ...request, headers: lowerCaseNames(headers) }),
        signal,
      ),
  };
}
