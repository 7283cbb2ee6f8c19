import type { ProxyOptions } from 'vite';

import { BACKEND_PATH, CONTROL_PATH } from '../controlProtocol';

/** One origin for everything, or the browser would hide the `Date` header. */
export function createProxyConfig(
  backendUrl: string,
  controlUrl: string,
): Record<string, ProxyOptions> {
  return {
    [`${BACKEND_PATH}/`]: {
      target: backendUrl,
      rewrite: url => url.slice(BACKEND_PATH.length),
    },
    [`${CONTROL_PATH}/`]: { target: controlUrl },
  };
}
