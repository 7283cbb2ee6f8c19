import { createCoreThunk } from './thunks';

export const scanTransferCode = createCoreThunk(
  ({ enrolment }, text: string, replacedAccountId?: string) =>
    enrolment.scanCode(text, replacedAccountId),
);

export const getEnrolmentTarget = createCoreThunk(({ enrolment }) =>
  enrolment.getTarget(),
);

export const submitCertificatePin = createCoreThunk(
  ({ enrolment }, pin: string) => enrolment.submitPin(pin),
);

export const discardTransfer = createCoreThunk(({ enrolment }) =>
  enrolment.discardTransfer(),
);
