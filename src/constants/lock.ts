import { MINUTE_MS } from './time';

export const APP_PIN_LENGTH = 6;
export const FIRST_LOCKOUT_ATTEMPT_COUNT = 5;
export const FIRST_LOCKOUT_MS = MINUTE_MS;
export const RESET_OFFER_ATTEMPT_COUNT = 10;
export const BACKGROUND_TIMEOUT_MS = 5 * MINUTE_MS;
