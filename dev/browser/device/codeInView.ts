import { createObservableValue } from '../observableValue';

/** The text of the QR code in front of the camera, until it is scanned. */
export const codeInView = createObservableValue<string | null>(null);
