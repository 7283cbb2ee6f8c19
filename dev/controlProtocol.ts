export const LOCAL_HOST = '127.0.0.1';

/** The localStorage key of the simulated device's settings. */
export const SYSTEM_SETTINGS_KEY = 'preview/v1/systemSettings';

/** Path prefix under which the preview's origin proxies the backend. */
export const BACKEND_PATH = '/api';

/** Path prefix of the routes that serve the camera stand-in and the panel. */
export const CONTROL_PATH = '/control';

export interface TestLogin {
  safeId: string;
  name: string;
  description: string;
  certificatePin: string;
}

export interface TransferCodeRequest {
  safeId: string;
  isExpired: boolean;
}
