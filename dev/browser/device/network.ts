import axios, { type AxiosAdapter, AxiosError } from 'axios';

import type { FileTransfer } from '../../../src/device/fileTransfer';
import type { Network } from '../../../src/device/network';
import { createObservableValue } from '../observableValue';
import { systemSettings } from '../systemSettings';

function hasConnection(): boolean {
  return navigator.onLine && !systemSettings.get().isOffline;
}

const connection = createObservableValue(hasConnection());
const updateConnection = (): void => connection.set(hasConnection());
systemSettings.subscribe(updateConnection);
window.addEventListener('online', updateConnection);
window.addEventListener('offline', updateConnection);

export const network: Network = {
  isConnected: connection.get,
  subscribe: connection.subscribe,
};

function throwIfOffline(): void {
  if (!network.isConnected()) {
    throw new AxiosError('The device is offline', AxiosError.ERR_NETWORK);
  }
}

/** A response that arrives after the device went offline is lost. */
async function sendIfOnline<Response>(
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  throwIfOffline();
  const response = await sendRequest();
  throwIfOffline();
  return response;
}

export const httpAdapter: AxiosAdapter = config =>
  sendIfOnline(() => axios.getAdapter('xhr')(config));

export const fileTransfer: FileTransfer = {
  sendRequest: ({ url, body, ...options }) =>
    sendIfOnline(async () => {
      const response = await fetch(url, { ...options, body: body?.slice() });
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: new Uint8Array(await response.arrayBuffer()),
      };
    }),
};
